import { LIMITS, stepDayCount, updateSettings, type Settings } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatCount } from '../../lib/formatText';
import type { SaveJournalChange } from '../../lib/saveChange';
import { useServices } from '../../lib/services';
import { ListRow, RowGroup, StepperRow, SwitchRow } from '../ui';

interface RoutineSettingsProps {
  settings: Settings;
  onChange: SaveJournalChange;
}

export function RoutineSettings({ settings, onChange }: RoutineSettingsProps): ReactNode {
  const { DateTimeInput } = useServices();
  const leadDays = settings.reminderLeadDays;

  function saveSettings(changes: Partial<Settings>): void {
    void onChange((journal) => updateSettings(journal, changes));
  }

  return (
    <RowGroup>
      <StepperRow
        icon="calendar"
        tone="dueSoon"
        label="Lead time"
        detail={leadDays === 0 ? 'On the print day' : `${formatCount(leadDays, 'day')} before printing`}
        value={leadDays}
        min={0}
        max={LIMITS.reminderLeadDays}
        onStep={(delta) => onChange((journal) => stepDayCount(journal, 'reminderLeadDays', delta))}
      />
      <ListRow
        icon="clock"
        tone="dueSoon"
        label="Time of day"
        accessory={
          <DateTimeInput
            mode="time"
            label="Time of day"
            value={settings.reminderTime}
            onChange={(reminderTime) => saveSettings({ reminderTime })}
          />
        }
      />
      <SwitchRow
        icon="warning"
        tone="warning"
        label="Overdue alerts"
        detail="The day after a missed print date"
        isOn={settings.overdueAlerts}
        onChange={(overdueAlerts) => saveSettings({ overdueAlerts })}
      />
      <SwitchRow
        icon="drying"
        tone="drying"
        label="Drying alerts"
        detail="When a drying window ends"
        isOn={settings.dryingAlerts}
        onChange={(dryingAlerts) => saveSettings({ dryingAlerts })}
      />
    </RowGroup>
  );
}
