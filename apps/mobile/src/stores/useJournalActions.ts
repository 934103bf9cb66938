import { changeProject, type JournalChange, type ProjectChange } from '@print-studio/journal';
import { useMemo } from 'react';
import type { SaveJournalChange, SaveProjectChange, UndoOffer } from '../lib/saveChange';
import type { AppStores } from './appStores';
import { useStores } from './StoresProvider';
import { SAVE_FAILED_TOAST, type ToastMessage } from './toastStore';

interface JournalActions {
  saveChange: SaveJournalChange;
  bindProject: (projectId: string) => SaveProjectChange;
  showToast: (message: ToastMessage) => void;
}

function createJournalActions({ journalStore, toastStore, completePromptStore }: AppStores): JournalActions {
  const { showToast } = toastStore.getState();

  async function saveChange(change: JournalChange): Promise<boolean> {
    const projectsBefore = journalStore.getState().journal.projects;
    try {
      await journalStore.getState().commitChange(change);
    } catch {
      showToast(SAVE_FAILED_TOAST);
      return false;
    }
    completePromptStore.getState().queuePrompts(projectsBefore, journalStore.getState().journal.projects);
    return true;
  }

  function bindProject(projectId: string): SaveProjectChange {
    return async function saveProjectChange(change: ProjectChange, undoOffer?: UndoOffer): Promise<boolean> {
      const isSaved = await saveChange((journal, context) =>
        changeProject(journal, projectId, change, context),
      );
      if (isSaved && undoOffer) {
        showToast({
          text: undoOffer.message,
          onUndo: () => void saveUndo(saveProjectChange, undoOffer.undo),
        });
      }
      return isSaved;
    };
  }

  // A failed undo is offered again, because the toast is the only way to get the record back.
  async function saveUndo(saveProjectChange: SaveProjectChange, undo: ProjectChange): Promise<void> {
    if (await saveProjectChange(undo)) return;
    showToast({ ...SAVE_FAILED_TOAST, onUndo: () => void saveUndo(saveProjectChange, undo) });
  }

  return { saveChange, bindProject, showToast };
}

export function useJournalActions(): JournalActions {
  const stores = useStores();
  return useMemo(() => createJournalActions(stores), [stores]);
}
