import type { LocalDate } from '@print-studio/journal';
import type { Snapshot } from '@print-studio/storage';
import type { ReactNode } from 'react';
import { formatCount, joinDetails } from '../../lib/formatText';
import { formatDateTime } from '../../lib/formatTime';
import { IconButton, ListRow, RowGroup, Section, useConfirm } from '../ui';

interface SnapshotListProps {
  snapshots: readonly Snapshot[];
  today: LocalDate;
  onRestore: (snapshot: Snapshot) => void;
  onDelete: (snapshot: Snapshot) => void;
}

export function SnapshotList({ snapshots, today, onRestore, onDelete }: SnapshotListProps): ReactNode {
  const confirm = useConfirm();
  if (snapshots.length === 0) return null;

  async function confirmRestore(snapshot: Snapshot): Promise<void> {
    const message = `Its ${formatCount(snapshot.projectCount, 'project')} will replace what you have now, which is kept here in its place.`;
    if (await confirm({ title: 'Bring this journal back?', message, confirmLabel: 'Bring back' }))
      onRestore(snapshot);
  }

  async function confirmDelete(snapshot: Snapshot): Promise<void> {
    const message = `Its ${formatCount(snapshot.projectCount, 'project')} can't be brought back afterwards.`;
    if (
      await confirm({
        title: 'Delete this replaced journal?',
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    )
      onDelete(snapshot);
  }

  return (
    <Section title="Replaced journals">
      <RowGroup>
        {snapshots.map((snapshot) => (
          <ListRow
            key={snapshot.fileName}
            icon="history"
            label="Bring back"
            detail={joinDetails(
              formatCount(snapshot.projectCount, 'project'),
              formatDateTime(snapshot.replacedAt, today),
            )}
            accessory={
              <IconButton
                icon="delete"
                label="Delete replaced journal"
                onPress={() => confirmDelete(snapshot)}
              />
            }
            onPress={() => confirmRestore(snapshot)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
