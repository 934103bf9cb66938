import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from './AppText';

interface HintTextProps extends TextProps {
  isSmall?: boolean;
  isCentered?: boolean;
}

/** Supporting text in the secondary colour. */
export function HintText({ isSmall, ...textProps }: HintTextProps): ReactNode {
  return <AppText variant={isSmall ? 'caption' : 'secondary'} color="textSecondary" {...textProps} />;
}
