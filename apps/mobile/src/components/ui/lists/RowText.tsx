import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, type ColorName } from '../../../theme';
import { AppText } from '../display/AppText';
import { HintText } from '../display/HintText';

export interface RowTextProps {
  label: string;
  detail?: string;
}

export function RowText({ label, detail, color }: RowTextProps & { color?: ColorName }): ReactNode {
  return (
    <View style={layout.fill}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
      {detail ? <HintText>{detail}</HintText> : null}
    </View>
  );
}
