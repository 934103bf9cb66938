import { LIMITS, stepDayCount } from '@print-studio/journal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BackupSection, SnapshotList } from '../../src/components/backup';
import { AboutSection, DryingDefaults } from '../../src/components/settings';
import { ListRow, RowGroup, StackScreen, StepperRow } from '../../src/components/ui';
import { formatCount } from '../../src/lib/formatText';
import { useBackupActions, useJournal, useJournalActions, useSnapshots, useToday } from '../../src/stores';

export default function SettingsRoute(): ReactNode {
  const journal = useJournal((wholeJournal) => wholeJournal);
  const today = useToday();
  const { saveChange } = useJournalActions();
  const backupActions = useBackupActions();
  const { snapshots, refreshSnapshots } = useSnapshots();
  const { dueSoonDays, dryingDefaults } = journal.settings;

  return (
    <StackScreen title="Settings" parentHref="/">
      <RowGroup>
        <ListRow
          icon="alerts"
          tone="primary"
          label="Routines"
          detail="Reminders and alerts"
          onPress={() => router.navigate('/settings/routines')}
        />
        <ListRow
          icon="tags"
          tone="primary"
          label="Tags"
          detail="Rename, merge or delete"
          onPress={() => router.navigate('/settings/tags')}
        />
        <StepperRow
          icon="clock"
          tone="dueSoon"
          label="Due-soon window"
          detail={`${formatCount(dueSoonDays, 'day')} ahead`}
          value={dueSoonDays}
          min={1}
          max={LIMITS.dueSoonDays}
          onStep={(delta) => saveChange((current) => stepDayCount(current, 'dueSoonDays', delta))}
        />
      </RowGroup>
      <DryingDefaults minutesByMethod={dryingDefaults} onChange={saveChange} />
      <BackupSection journal={journal} actions={backupActions} />
      <SnapshotList
        snapshots={snapshots}
        today={today}
        onRestore={backupActions.restoreSnapshot}
        onDelete={(snapshot) => backupActions.deleteSnapshot(snapshot).then(refreshSnapshots)}
      />
      <AboutSection />
    </StackScreen>
  );
}
