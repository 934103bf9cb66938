/** The swatches offered for every method. */
export const COMMON_INKS = [
  { name: 'Black', colorHex: '#1F1B18' },
  { name: 'White', colorHex: '#FFFFFF' },
  { name: 'Yellow', colorHex: '#F4C542' },
  { name: 'Orange', colorHex: '#EE8434' },
  { name: 'Red', colorHex: '#C8322B' },
  { name: 'Pink', colorHex: '#EC7FA9' },
  { name: 'Violet', colorHex: '#6B4C9A' },
  { name: 'Navy', colorHex: '#22304E' },
  { name: 'Blue', colorHex: '#2F6FB5' },
  { name: 'Teal', colorHex: '#2E8C8C' },
  { name: 'Green', colorHex: '#5B8A3C' },
  { name: 'Brown', colorHex: '#7A5230' },
] as const;

export const DEFAULT_INK_HEX = COMMON_INKS[0].colorHex;
