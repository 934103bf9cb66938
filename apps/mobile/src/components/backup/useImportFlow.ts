import { formatInteger, hasRecords, type Journal } from '@print-studio/journal';
import { formatCount } from '../../lib/formatText';
import { useExclusiveAction, type ExclusiveAction } from '../../lib/useExclusiveAction';
import type { BackupActions } from '../../stores';
import { useChoiceDialog, useConfirm } from '../ui';

function describeReplacement(currentJournal: Journal | undefined, backup: Journal): string {
  if (!currentJournal) {
    return `The backup has ${formatCount(backup.projects.length, 'project')}. The journal that couldn't be opened is set aside, so export its raw file first if you want a copy.`;
  }
  const { projects, inkMixes } = currentJournal;
  const change = `Your ${formatCount(projects.length, 'project')} will be replaced by ${formatInteger(backup.projects.length)}, and your ${formatCount(inkMixes.length, 'recipe')} by ${formatInteger(backup.inkMixes.length)}. Tags, collections and settings are replaced too.`;
  return hasRecords(currentJournal) ? `${change} You can bring this journal back from Settings.` : change;
}

/** Picks a file, then explains its refusal or asks before replacing. `currentJournal` is absent during recovery. */
export function useImportFlow(actions: BackupActions, currentJournal?: Journal): ExclusiveAction {
  const askChoice = useChoiceDialog();
  const confirm = useConfirm();

  return useExclusiveAction(async () => {
    const result = await actions.pickBackup();
    if (!result) return;
    if (!result.isValid) {
      await askChoice({
        title: 'Nothing was imported',
        message: result.message,
        choices: [],
        cancelLabel: 'OK',
      });
      return;
    }
    const message = describeReplacement(currentJournal, result.journal);
    if (
      await confirm({
        title: 'Import this backup?',
        message,
        confirmLabel: 'Replace journal',
        isDestructive: true,
      })
    ) {
      await actions.replaceJournal(result.journal);
    }
  });
}
