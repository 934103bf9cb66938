import { isReadyToComplete, type Project } from '@print-studio/journal';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useStores } from './StoresProvider';

/** Calls `showPrompt` once each time `project` reaches its target, as soon as the screen has focus. */
export function useCompletePrompt(project: Project, showPrompt: () => void): void {
  const { completePromptStore } = useStores();
  const isQueued = useStore(completePromptStore, ({ projectIds }) => projectIds.includes(project.id));
  const isFocused = useIsFocused();

  const consumePrompt = useEffectEvent(() => {
    completePromptStore.getState().dismissPrompt(project.id);
    // An undo in press mode can have taken the count back below the target.
    if (isReadyToComplete(project)) showPrompt();
  });

  useEffect(() => {
    if (isQueued && isFocused) consumePrompt();
  }, [isQueued, isFocused]);
}
