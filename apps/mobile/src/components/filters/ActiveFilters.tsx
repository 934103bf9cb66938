import {
  EMPTY_FILTER,
  listFilterCriteria,
  removeFilterCriterion,
  type ProjectFilter,
  type ProjectQuery,
  type Tag,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/formatText';
import { Button, Chip, ChipRow, HintText, SplitRow } from '../ui';
import { getCriterionLabel } from './criterionLabel';

interface ActiveFiltersProps {
  query: ProjectQuery;
  tags: readonly Tag[];
  matchCount: number;
  collectionAction: ReactNode;
  onChangeFilter: (filter: ProjectFilter) => void;
}

export function ActiveFilters({
  query: { filter, today },
  tags,
  matchCount,
  collectionAction,
  onChangeFilter,
}: ActiveFiltersProps): ReactNode {
  const criteria = listFilterCriteria(filter);
  return (
    <View>
      <ChipRow>
        {criteria.map((criterion) => {
          const label = getCriterionLabel(criterion, tags, today);
          return (
            <Chip
              key={`${criterion.field}:${criterion.value}`}
              icon="close"
              label={label}
              accessibleName={`Remove filter ${label}`}
              onPress={() => onChangeFilter(removeFilterCriterion(filter, criterion))}
            />
          );
        })}
        {criteria.length > 0 && (
          <Button variant="text" label="Clear filters" onPress={() => onChangeFilter(EMPTY_FILTER)} />
        )}
      </ChipRow>
      <SplitRow minContentWidth={80} trailing={collectionAction}>
        <HintText aria-live="polite">{formatCount(matchCount, 'project')}</HintText>
      </SplitRow>
    </View>
  );
}
