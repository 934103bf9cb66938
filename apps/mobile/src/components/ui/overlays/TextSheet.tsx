import type { TextFormSchema } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { useForm } from '../../../lib/useForm';
import { TextField } from '../fields/TextField';
import { FormSheet } from './FormSheet';

interface TextSheetProps {
  title: string;
  fieldLabel: string;
  schema: TextFormSchema;
  initialText?: string;
  multiline?: boolean;
  renderBelowField?: (text: string) => ReactNode;
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

export function TextSheet({
  fieldLabel,
  schema,
  initialText = '',
  multiline,
  renderBelowField,
  onSave,
  ...sheetProps
}: TextSheetProps): ReactNode {
  const form = useForm(schema, { text: initialText });
  return (
    <FormSheet {...sheetProps} form={form} onSave={({ text }) => onSave(text)}>
      <TextField label={fieldLabel} multiline={multiline} {...form.bindText('text')} />
      {renderBelowField?.(form.values.text)}
    </FormSheet>
  );
}
