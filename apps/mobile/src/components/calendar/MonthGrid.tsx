import { CALENDAR_EVENT_KINDS, getMonthStart } from '@print-studio/journal';
import { useCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors, joinStyles, layout, spacing, surfaces } from '../../theme';
import { HintText } from '../ui';
import { CalendarDay, CalendarStateContext, type CalendarState } from './CalendarDay';
import { EventDot } from './EventDot';
import { EVENT_STYLES } from './eventStyles';
import { MonthHeader } from './MonthHeader';

const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: spacing.xxs };

// Below this width the card extends into the gutters, so that each day stays 44 points wide.
const MIN_WIDTH_WITH_GUTTERS = 360;

// The library's header is one adjustable element that hides its arrows from screen readers.
function NoHeader(): ReactNode {
  return null;
}

export function MonthGrid(state: CalendarState): ReactNode {
  const { width } = useWindowDimensions();
  const [calendar] = useCalendars();
  const firstWeekday = (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;

  return (
    <View style={[surfaces.card, joinStyles(styles, 'card', width < MIN_WIDTH_WITH_GUTTERS && 'narrow')]}>
      <MonthHeader
        selectedDate={state.selectedDate}
        firstWeekday={firstWeekday}
        onSelectDate={state.onSelectDate}
      />
      <CalendarStateContext value={state}>
        <Calendar
          initialDate={getMonthStart(state.selectedDate)}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </CalendarStateContext>
      <View style={[layout.wrap, styles.legend]}>
        {CALENDAR_EVENT_KINDS.map((kind) => (
          <View key={kind} style={layout.tightRow}>
            <EventDot kind={kind} />
            <HintText isSmall>{EVENT_STYLES[kind].label}</HintText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  narrow: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: { justifyContent: 'center', columnGap: spacing.lg, paddingBottom: spacing.sm },
});
