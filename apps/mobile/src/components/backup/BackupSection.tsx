import type { Journal } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { useExclusiveAction } from '../../lib/useExclusiveAction';
import type { BackupActions } from '../../stores';
import { HintText, ListRow, RowGroup, Section } from '../ui';
import { useImportFlow } from './useImportFlow';

interface BackupSectionProps {
  journal: Journal;
  actions: BackupActions;
}

export function BackupSection({ journal, actions }: BackupSectionProps): ReactNode {
  const exportFlow = useExclusiveAction(actions.exportBackup);
  const importFlow = useImportFlow(actions, journal);
  return (
    <Section title="Backup">
      <RowGroup>
        <ListRow
          icon="export"
          tone="done"
          label="Export backup"
          value={exportFlow.isRunning ? 'Working…' : undefined}
          onPress={exportFlow.runAction}
        />
        <ListRow
          icon="import"
          tone="done"
          label="Import backup"
          value={importFlow.isRunning ? 'Working…' : undefined}
          onPress={importFlow.runAction}
        />
      </RowGroup>
      <HintText isSmall>
        This phone holds the only copy of your journal. Export a backup now and then, and keep it somewhere
        else.
      </HintText>
    </Section>
  );
}
