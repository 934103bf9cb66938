import { colors } from './colors';

/** Two overprinted ink discs under a registration cross. The app icons are rendered from this too. */
export const APP_MARK = {
  viewBox: '0 0 100 100',
  discs: [
    { d: 'M4 50a32 32 0 1 0 64 0a32 32 0 1 0-64 0Z', fill: '#D9532C' },
    { d: 'M32 50a32 32 0 1 0 64 0a32 32 0 1 0-64 0Z', fill: '#2E8C8C' },
    { d: 'M50 21.225a32 32 0 0 1 0 57.55a32 32 0 0 1 0-57.55Z', fill: colors.text },
  ],
  cross: {
    d: 'M43 50a7 7 0 1 0 14 0a7 7 0 1 0-14 0M50 37.5v25M37.5 50h25',
    stroke: colors.card,
    strokeWidth: 2.4,
  },
} as const;
