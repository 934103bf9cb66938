export const shadows = {
  card: '0 1px 2px rgba(43, 33, 26, 0.05)',
  raised: '0 2px 4px rgba(43, 33, 26, 0.1)',
  floating: '0 4px 8px rgba(178, 58, 27, 0.3)',
  overlay: '0 10px 20px rgba(43, 33, 26, 0.25)',
} as const;

export const durationsMs = { normal: 200, slow: 500 } as const;
