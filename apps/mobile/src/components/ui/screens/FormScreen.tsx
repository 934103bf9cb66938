import type { PropsWithChildren, ReactNode } from 'react';
import { useFormSubmit, type FormSubmitOptions } from '../../../lib/useFormSubmit';
import { layout } from '../../../theme';
import { Button } from '../controls/Button';
import { useConfirm, type Confirmation } from '../overlays/useConfirm';
import { StackScreen, type StackScreenProps } from './StackScreen';
import { useDiscardGuard } from './useDiscardGuard';

export interface DestructiveAction {
  label: string;
  confirmation: Confirmation;
  /** May navigate away; unsaved changes are then dropped without a second question. */
  onConfirmed: () => void;
}

export interface FormScreenProps<Output>
  extends FormSubmitOptions<Output>, Pick<StackScreenProps, 'title' | 'parentHref'> {
  destructiveAction?: DestructiveAction;
}

/** A full-screen form with a Save button. It asks before unsaved changes are discarded. */
export function FormScreen<Output>({
  form,
  onSave,
  onSaved,
  destructiveAction,
  children,
  ...screenProps
}: PropsWithChildren<FormScreenProps<Output>>): ReactNode {
  const confirm = useConfirm();
  const bypassGuard = useDiscardGuard(form.isDirty);
  const { isSaving, submitForm } = useFormSubmit({ form, onSave, onSaved: () => bypassGuard(onSaved) });

  async function confirmDestructiveAction({ confirmation, onConfirmed }: DestructiveAction): Promise<void> {
    if (await confirm(confirmation)) bypassGuard(onConfirmed);
  }

  return (
    <StackScreen
      {...screenProps}
      isForm
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} style={layout.grow} />}
    >
      {children}
      {destructiveAction && (
        <Button
          variant="text"
          tone="warning"
          icon="delete"
          label={destructiveAction.label}
          onPress={() => confirmDestructiveAction(destructiveAction)}
        />
      )}
    </StackScreen>
  );
}
