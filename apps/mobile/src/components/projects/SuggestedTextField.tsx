import { filterSuggestions } from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { TextFieldBinding } from '../../lib/useForm';
import { Chip, ChipRow, Field, Input } from '../ui';

interface SuggestedTextFieldProps extends TextFieldBinding {
  label: string;
  placeholder: string;
  usedValues: readonly string[];
}

const MAX_SUGGESTION_COUNT = 3;

export function SuggestedTextField({ usedValues, ...inputProps }: SuggestedTextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={inputProps.error}>
      <Input {...inputProps} />
      <ChipRow>
        {filterSuggestions(usedValues, inputProps.value, MAX_SUGGESTION_COUNT).map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => inputProps.onChangeText(suggestion)} />
        ))}
      </ChipRow>
    </Field>
  );
}
