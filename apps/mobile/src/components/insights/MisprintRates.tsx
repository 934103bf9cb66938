import { formatInteger, type MethodMisprintRate } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatCount, formatPercent } from '../../lib/formatText';
import { METHOD_LABELS } from '../../lib/labels';
import { HintText, ListRow, RowGroup, Section } from '../ui';

interface MisprintRatesProps {
  rates: readonly MethodMisprintRate[];
}

export function MisprintRates({ rates }: MisprintRatesProps): ReactNode {
  if (rates.length === 0) return null;
  return (
    <Section title="Misprint rate by method">
      <RowGroup>
        {rates.map(({ method, rate, misprintCount, sheetCount }) => (
          <ListRow
            key={method}
            icon={method}
            label={METHOD_LABELS[method]}
            detail={`${formatInteger(misprintCount)} of ${formatCount(sheetCount, 'impression')}`}
            value={formatPercent(rate, 1)}
          />
        ))}
      </RowGroup>
      <HintText isSmall>Cut about this much spare paper for each pass.</HintText>
    </Section>
  );
}
