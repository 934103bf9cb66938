export const colors = {
  page: '#F7F0E3',
  card: '#FFFCF6',
  sunken: '#EEE4D2',
  border: '#E2D5BF',
  outline: '#8F7F6B',
  text: '#2B211A',
  textSecondary: '#675849',
  textInverse: '#FFFCF6',
  scrim: 'rgba(43, 33, 26, 0.6)',
  swatchEdge: 'rgba(43, 33, 26, 0.2)',

  primary: '#B23A1B',
  drying: '#1C6468',
  dueSoon: '#7D5300',
  warning: '#A3183F',
  done: '#3B6527',
  neutral: '#675849',
} as const;

export type ColorName = keyof typeof colors;

/** The background that goes with each semantic colour. */
export const tints = {
  primary: '#FBE3D7',
  drying: '#DCEEEB',
  dueSoon: '#FBEBC2',
  warning: '#FBDFE4',
  done: '#E3EED5',
  neutral: colors.sunken,
} as const satisfies Partial<Record<ColorName, string>>;

export type Tone = keyof typeof tints;
