import type { JournalChange, ProjectChange } from '@print-studio/journal';

/** Resolves with `false`, after showing the failure toast, when the change could not be stored. */
export type SaveJournalChange = (change: JournalChange) => Promise<boolean>;

export interface UndoOffer {
  message: string;
  undo: ProjectChange;
}

/** As `SaveJournalChange`, for one project. `undoOffer` is shown as a toast after the save. */
export type SaveProjectChange = (change: ProjectChange, undoOffer?: UndoOffer) => Promise<boolean>;
