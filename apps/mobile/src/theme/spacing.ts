export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 6, input: 8, card: 12, hero: 16, sheet: 24, pill: 999 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 48 } as const;

export const sizes = {
  chip: 36,
  touchTarget: 44,
  control: 48,
  button: 52,
  row: 56,
  dialogWidth: 340,
  contentWidth: 640,
} as const;
