import { parseColorHex } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextFieldBinding } from '../../../lib/useForm';
import { layout } from '../../../theme';
import { Swatch } from '../display/Swatch';
import { Field } from './Field';
import { Input } from './Input';

const LABEL = 'Colour hex';

export function ColorField({ hint, ...binding }: TextFieldBinding & { hint?: string }): ReactNode {
  const colorHex = parseColorHex(binding.value);
  return (
    <Field label={LABEL} error={binding.error} hint={hint}>
      <View style={layout.row}>
        <Swatch ink={{ colorHex: colorHex ?? '', noInk: colorHex === undefined }} />
        <Input
          {...binding}
          label={LABEL}
          placeholder="#RRGGBB"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          style={layout.fill}
        />
      </View>
    </Field>
  );
}
