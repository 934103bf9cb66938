import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <View style={layout.tightRow}>
      <Icon name="warning" size="sm" color="warning" />
      <AppText role="alert" aria-live="polite" variant="secondary" color="warning" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
