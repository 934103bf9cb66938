import { getMonthEvents, getMonthStart, type LocalDate } from '@print-studio/journal';
import { useMemo, useState, type ReactNode } from 'react';
import { DayEvents, MonthGrid } from '../../src/components/calendar';
import { Chip, ScrollContent, TabScreen } from '../../src/components/ui';
import { useJournal, useToday } from '../../src/stores';

export default function CalendarRoute(): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const today = useToday();
  // While no day is chosen the selection follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const selectedDate = chosenDate ?? today;
  const monthStart = getMonthStart(selectedDate);
  const eventsByDate = useMemo(
    () => getMonthEvents(projects, monthStart, today),
    [projects, monthStart, today],
  );

  return (
    <TabScreen title="Calendar" action={<Chip label="Today" onPress={() => setChosenDate(undefined)} />}>
      <ScrollContent>
        <MonthGrid
          eventsByDate={eventsByDate}
          selectedDate={selectedDate}
          today={today}
          onSelectDate={setChosenDate}
        />
        <DayEvents date={selectedDate} today={today} events={eventsByDate.get(selectedDate) ?? []} />
      </ScrollContent>
    </TabScreen>
  );
}
