import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useFormSubmit, type FormSubmitOptions } from '../../../lib/useFormSubmit';
import { Button } from '../controls/Button';
import { Sheet, type SheetHandle } from './Sheet';

interface FormSheetProps<Output> extends Omit<FormSubmitOptions<Output>, 'onSaved'> {
  title: string;
  submitLabel?: string;
  onClose: () => void;
}

/** A sheet that closes only once its save has succeeded. */
export function FormSheet<Output>({
  title,
  submitLabel = 'Save',
  form,
  onSave,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps<Output>>): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { isSaving, submitForm } = useFormSubmit({
    form,
    onSave,
    onSaved: () => sheetRef.current?.closeSheet(),
  });
  return (
    <Sheet
      ref={sheetRef}
      title={title}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
