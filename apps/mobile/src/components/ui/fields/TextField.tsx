import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ hint, ...inputProps }: InputProps & FieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={inputProps.error} hint={hint}>
      <Input {...inputProps} />
    </Field>
  );
}
