import type { CalendarEvent, LocalDate } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatClockTime, formatLongDate } from '../../lib/formatTime';
import { METHOD_LABELS } from '../../lib/labels';
import { openNewProject } from '../../lib/navigation';
import { DueProjectCard, ProjectCard } from '../projects';
import { Button, HintText, PagedList, Section } from '../ui';

interface DayEventsProps {
  date: LocalDate;
  today: LocalDate;
  events: readonly CalendarEvent[];
}

export function DayEvents({ date, today, events }: DayEventsProps): ReactNode {
  function renderEvent(event: CalendarEvent): ReactNode {
    const { id, project } = event;
    if (event.kind === 'overdue') return <DueProjectCard key={id} project={project} today={today} />;
    const caption =
      event.kind === 'dryingEnd' ? `Dry at ${formatClockTime(event.endsAt)}` : METHOD_LABELS[project.method];
    return <ProjectCard key={id} project={project} caption={caption} />;
  }

  return (
    <Section title={formatLongDate(date, today)}>
      <PagedList key={date} items={events} initialCount={4} renderItem={renderEvent} />
      {events.length === 0 && <HintText>Nothing planned for this day.</HintText>}
      <Button
        variant="outline"
        icon="add"
        label="New project on this day"
        onPress={() => openNewProject(date)}
      />
    </Section>
  );
}
