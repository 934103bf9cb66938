import { durationFormSchema, toDurationFormValues } from '@print-studio/journal';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from '../../lib/useForm';
import { DurationField, FormSheet } from '../ui';

interface DurationSheetProps {
  title: string;
  fieldLabel?: string;
  initialMinutes: number;
  onSave: (minutes: number) => Promise<boolean>;
  onClose: () => void;
}

export function DurationSheet({
  fieldLabel = 'Drying time',
  initialMinutes,
  children,
  ...sheetProps
}: PropsWithChildren<DurationSheetProps>): ReactNode {
  const form = useForm(durationFormSchema, toDurationFormValues(initialMinutes));
  return (
    <FormSheet {...sheetProps} form={form}>
      {children}
      <DurationField
        label={fieldLabel}
        value={form.values}
        onChange={form.setValues}
        {...form.bindError('amount')}
      />
    </FormSheet>
  );
}
