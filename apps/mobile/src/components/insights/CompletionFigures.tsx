import { formatInteger, type Insights, type LocalDate } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatPercent } from '../../lib/formatText';
import { formatShortDate } from '../../lib/formatTime';
import { spacing } from '../../theme';
import { FigureCard } from './FigureCard';

interface CompletionFiguresProps {
  insights: Insights;
  today: LocalDate;
}

export function CompletionFigures({
  insights: { completion, finishedEditions },
  today,
}: CompletionFiguresProps): ReactNode {
  const { count, latestDate, archivedCount } = finishedEditions;
  return (
    <View style={styles.cards}>
      <FigureCard
        label="Completion rate"
        value={formatPercent(completion.rate)}
        caption={`${formatInteger(completion.completedCount)} of ${formatCount(completion.eligibleCount, 'project')} started or overdue`}
      />
      <FigureCard
        label="Editions finished"
        value={formatInteger(count)}
        caption={
          latestDate
            ? `Marked complete. Latest: ${formatShortDate(latestDate, today)}`
            : 'None marked complete'
        }
        footnote={archivedCount > 0 ? `+${formatInteger(archivedCount)} finished and archived` : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
