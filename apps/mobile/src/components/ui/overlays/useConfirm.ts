import { useChoiceDialog, type ChoiceRequest } from './useChoiceDialog';

export interface Confirmation extends Omit<ChoiceRequest<string>, 'choices'> {
  confirmLabel: string;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const askChoice = useChoiceDialog();
  return async ({ confirmLabel, ...request }) =>
    (await askChoice({ ...request, choices: [confirmLabel] })) !== undefined;
}
