import { toEpochMs, type AlertKind, type LocalDate, type UpcomingReminder } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { joinDetails } from '../../lib/formatText';
import { formatDateTime } from '../../lib/formatTime';
import type { Tone } from '../../theme';
import { HintText, ListRow, RowGroup, Section, type IconName } from '../ui';

interface UpcomingAlertsProps {
  reminders: readonly UpcomingReminder[];
  isPermitted: boolean;
  today: LocalDate;
}

const KIND_STYLES: Record<AlertKind, { label: string; icon: IconName; tone: Tone }> = {
  lead: { label: 'Reminder', icon: 'alerts', tone: 'dueSoon' },
  overdue: { label: 'If overdue', icon: 'warning', tone: 'warning' },
  drying: { label: 'Dry', icon: 'drying', tone: 'drying' },
};

export function UpcomingAlerts({ reminders, isPermitted, today }: UpcomingAlertsProps): ReactNode {
  function renderReminder({
    notificationId,
    projectTitle,
    fireAt,
    kind = 'lead',
  }: UpcomingReminder): ReactNode {
    const { label, icon, tone } = KIND_STYLES[kind];
    return (
      <ListRow
        key={notificationId}
        icon={icon}
        tone={tone}
        label={projectTitle}
        detail={joinDetails(label, formatDateTime(toEpochMs(fireAt), today))}
      />
    );
  }

  const emptyText = isPermitted
    ? 'Nothing is booked. Give a project a print date, or start drying.'
    : 'No alert can arrive until notifications are allowed.';
  return (
    <Section title="Next alerts">
      {isPermitted && reminders.length > 0 ? (
        <RowGroup>{reminders.map(renderReminder)}</RowGroup>
      ) : (
        <HintText>{emptyText}</HintText>
      )}
    </Section>
  );
}
