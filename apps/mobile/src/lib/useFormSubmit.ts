import { useRef, useState } from 'react';
import type { Form } from './useForm';

export interface FormSubmitOptions<Output> {
  form: Pick<Form<never, Output>, 'validateValues' | 'isDirty'>;
  /** Resolves with `false` to keep the form open with its values. */
  onSave: (output: Output) => Promise<boolean>;
  onSaved: () => void;
}

interface FormSubmit {
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

/** Saves at most once: the lock is released only by a failure, so a double tap cannot add a record twice. */
export function useFormSubmit<Output>({ form, onSave, onSaved }: FormSubmitOptions<Output>): FormSubmit {
  const isLockedRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) return;
    const output = form.validateValues();
    if (output === undefined) return;

    isLockedRef.current = true;
    setIsSaving(true);
    if (await onSave(output)) {
      onSaved();
    } else {
      isLockedRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, submitForm };
}
