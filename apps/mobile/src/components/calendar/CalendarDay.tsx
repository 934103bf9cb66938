import { CALENDAR_EVENT_KINDS, type EventsByDate, type LocalDate } from '@print-studio/journal';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { formatCount } from '../../lib/formatText';
import { formatLongDate } from '../../lib/formatTime';
import { openNewProject } from '../../lib/navigation';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { colors, joinStyles, radii, spacing, tints } from '../../theme';
import { AppText, Touchable } from '../ui';
import { EventDot } from './EventDot';
import { EVENT_STYLES } from './eventStyles';

export interface CalendarState {
  eventsByDate: EventsByDate;
  selectedDate: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

interface CalendarDayProps {
  date?: DateData;
}

// The library memoises its days and reads the system clock itself, so state reaches them by context.
export const CalendarStateContext = createContext<CalendarState | undefined>(undefined);

export function CalendarDay({ date: dateData }: CalendarDayProps): ReactNode {
  const { eventsByDate, selectedDate, today, onSelectDate } = useRequiredContext(
    CalendarStateContext,
    'CalendarStateContext',
  );
  if (!dateData) return null;

  // Only `dateString` is used: `timestamp` is UTC midnight, which is the day before west of Greenwich.
  const date = dateData.dateString;
  const events = eventsByDate.get(date) ?? [];
  const kindCounts = CALENDAR_EVENT_KINDS.map((kind) => ({
    kind,
    count: events.filter((event) => event.kind === kind).length,
  })).filter(({ count }) => count > 0);
  const eventsText = kindCounts
    .map(({ kind, count }) => formatCount(count, EVENT_STYLES[kind].noun))
    .join(', ');

  const isToday = date === today;
  const isSelected = date === selectedDate;
  const isOverdue = kindCounts.some(({ kind }) => kind === 'overdue');
  const baseColor = isOverdue ? 'warning' : 'text';

  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${formatLongDate(date, today)}: ${eventsText || 'nothing planned'}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelectDate(date)}
      onLongPress={() => openNewProject(date)}
      style={[
        joinStyles(styles, 'day', isOverdue && 'overdue', isToday && 'today'),
        isSelected && { backgroundColor: colors[baseColor] },
      ]}
    >
      <AppText
        variant={isToday || isOverdue ? 'bodyStrong' : 'body'}
        color={isSelected ? 'textInverse' : baseColor}
        maxFontSizeMultiplier={1.5}
      >
        {dateData.day}
      </AppText>
      <View style={styles.dots}>
        {kindCounts.map(({ kind }) => (
          <EventDot key={kind} kind={kind} isOnDark={isSelected} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  overdue: { backgroundColor: tints.warning },
  today: { borderColor: colors.text },
  dots: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: spacing.md },
});
