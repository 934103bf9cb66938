import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold };

const serif = { fontFamily: 'Fraunces_600SemiBold' };
const regular = { fontFamily: 'Inter_400Regular' };
const strong = { fontFamily: 'Inter_600SemiBold' };

export const typography = {
  tally: { ...serif, fontSize: 104, lineHeight: 116 },
  milestone: { ...serif, fontSize: 40, lineHeight: 50 },
  display: { ...serif, fontSize: 32, lineHeight: 40 },
  page: { ...serif, fontSize: 28, lineHeight: 36 },
  title: { ...serif, fontSize: 24, lineHeight: 30 },
  section: { ...serif, fontSize: 18, lineHeight: 24 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...strong, fontSize: 16, lineHeight: 22 },
  secondary: { ...regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { ...strong, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { ...strong, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
