import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../theme';
import { AppText } from '../display/AppText';
import { HintText } from '../display/HintText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={layout.tightStack}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? <HintText isSmall>{hint}</HintText> : null}
    </View>
  );
}
