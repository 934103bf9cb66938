import { estimateSheets, formatInteger, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/formatText';
import { layout } from '../../theme';
import { AppText, HintText, TintedCard } from '../ui';

interface SheetEstimateCardProps {
  /** The project with the form's plan applied, or `undefined` while the form is invalid. */
  plannedProject: Project | undefined;
}

export function SheetEstimateCard({ plannedProject }: SheetEstimateCardProps): ReactNode {
  const estimate = plannedProject && estimateSheets(plannedProject);
  const totalText = estimate ? formatInteger(estimate.sheetsToCut) : '—';

  return (
    <TintedCard tone="primary">
      <View accessible role="group" aria-label={`Sheets to cut: ${totalText}`} style={layout.row}>
        <AppText variant="milestone" color="primary">
          {totalText}
        </AppText>
        <AppText variant="bodyStrong" style={layout.fill}>
          sheets to cut
        </AppText>
      </View>
      <HintText>
        {estimate
          ? `${formatCount(estimate.keepers, 'keeper')} + ${formatInteger(estimate.lossSheets)} for loss + ${formatInteger(estimate.setupSheets)} for set-up`
          : 'One of the figures below needs another look.'}
      </HintText>
    </TintedCard>
  );
}
