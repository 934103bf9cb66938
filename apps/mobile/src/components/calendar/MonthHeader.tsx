import { addMonths, type LocalDate } from '@print-studio/journal';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { AppText, IconButton } from '../ui';

interface MonthHeaderProps {
  selectedDate: LocalDate;
  /** 0 is Sunday. */
  firstWeekday: number;
  onSelectDate: (date: LocalDate) => void;
}

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

export function MonthHeader({ selectedDate, firstWeekday, onSelectDate }: MonthHeaderProps): ReactNode {
  const initials = [...WEEKDAY_INITIALS.slice(firstWeekday), ...WEEKDAY_INITIALS.slice(0, firstWeekday)];
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="back"
          label="Previous month"
          onPress={() => onSelectDate(addMonths(selectedDate, -1))}
        />
        <AppText role="heading" variant="section" isCentered style={layout.fill}>
          {dayjs(selectedDate).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="forward"
          label="Next month"
          onPress={() => onSelectDate(addMonths(selectedDate, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {initials.map((initial, index) => (
          <AppText key={index} variant="captionStrong" color="textSecondary" isCentered style={layout.fill}>
            {initial}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
});
