import type { LoadFailure, LoadOptions } from '@print-studio/storage';
import type { ReactNode } from 'react';
import type { BackupActions } from '../../stores';
import { Button } from '../ui';
import { ProblemScreen } from './ProblemScreen';
import { useImportFlow } from './useImportFlow';

interface RecoveryScreenProps {
  failure: LoadFailure;
  actions: BackupActions;
  onLoad: (options?: LoadOptions) => void;
}

const FAILURE_TEXTS: Record<LoadFailure, { title: string; message: string }> = {
  damaged: {
    title: 'Your journal is damaged',
    message:
      'Neither it nor its previous copy can be opened. Nothing has been overwritten. Export the raw file to keep what is in it, or import a backup.',
  },
  newerVersion: {
    title: 'Update the app',
    message:
      'This journal was saved by a newer version of Print Studio Journal. Nothing has been overwritten.',
  },
  ioError: {
    title: "Your journal couldn't be read",
    message: 'Nothing has been overwritten. Check that the phone has free space, then try again.',
  },
};

export function RecoveryScreen({ failure, actions, onLoad }: RecoveryScreenProps): ReactNode {
  const importFlow = useImportFlow(actions);
  return (
    <ProblemScreen {...FAILURE_TEXTS[failure]} onRetry={onLoad} onExportRawFile={actions.exportRawFile}>
      {failure === 'ioError' && (
        <Button
          variant="outline"
          icon="history"
          label="Open previous copy"
          onPress={() => onLoad({ treatMainFileAsDamaged: true })}
        />
      )}
      <Button variant="outline" icon="import" label="Import backup" onPress={importFlow.runAction} />
    </ProblemScreen>
  );
}
