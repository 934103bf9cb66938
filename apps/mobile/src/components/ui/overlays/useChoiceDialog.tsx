import { useCallback } from 'react';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

export interface ChoiceRequest<Choice extends string> {
  title: string;
  message?: string;
  /** The button labels. The first is the prominent one. */
  choices: readonly Choice[];
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves with the chosen label, or `undefined` when the user cancels. */
type AskChoice = <const Choice extends string>(request: ChoiceRequest<Choice>) => Promise<Choice | undefined>;

export function useChoiceDialog(): AskChoice {
  const showOverlay = useOverlay();

  return useCallback<AskChoice>(
    ({ title, message, choices, cancelLabel = 'Cancel', isDestructive }) =>
      new Promise((resolve) => {
        showOverlay((close) => {
          function submitChoice(choice?: (typeof choices)[number]): void {
            close();
            resolve(choice);
          }
          return (
            <Dialog title={title} message={message} onDismiss={() => submitChoice()}>
              {choices.map((choice, index) => (
                <Button
                  key={choice}
                  label={choice}
                  variant={index === 0 ? 'filled' : 'outline'}
                  tone={isDestructive ? 'warning' : 'primary'}
                  onPress={() => submitChoice(choice)}
                />
              ))}
              <Button variant="outline" label={cancelLabel} onPress={submitChoice} />
            </Dialog>
          );
        });
      }),
    [showOverlay],
  );
}
