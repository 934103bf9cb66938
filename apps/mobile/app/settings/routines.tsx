import { listUpcomingReminders } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PermissionNotice, RoutineSettings, UpcomingAlerts } from '../../src/components/routines';
import { StackScreen } from '../../src/components/ui';
import { useServices } from '../../src/lib/services';
import { useJournal, useJournalActions, useNow, useStores, useToday } from '../../src/stores';

const UPCOMING_ALERT_COUNT = 5;

export default function RoutinesRoute(): ReactNode {
  const journal = useJournal((wholeJournal) => wholeJournal);
  const now = useNow();
  const today = useToday();
  const { permission, areExactAlarmsAllowed, requestPermission } = useStore(useStores().reminderStore);
  const { reminderScheduler } = useServices();
  const { saveChange, showToast } = useJournalActions();

  function showSettingsError(): void {
    showToast({ text: "Settings couldn't be opened from here. Please open them yourself", isError: true });
  }

  return (
    <StackScreen title="Routines" parentHref="/settings">
      {permission && (
        <PermissionNotice
          permission={permission}
          areExactAlarmsAllowed={areExactAlarmsAllowed}
          onRequestPermission={requestPermission}
          onOpenSettings={() => reminderScheduler.openSettings().catch(showSettingsError)}
          onOpenAlarmSettings={() => reminderScheduler.exactAlarms?.openSettings().catch(showSettingsError)}
        />
      )}
      <RoutineSettings settings={journal.settings} onChange={saveChange} />
      <UpcomingAlerts
        reminders={listUpcomingReminders(journal, now, UPCOMING_ALERT_COUNT)}
        isPermitted={permission === 'granted'}
        today={today}
      />
    </StackScreen>
  );
}
