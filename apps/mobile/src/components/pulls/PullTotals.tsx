import {
  getLayerCounts,
  getMisprintRate,
  getPrintedCount,
  getTotalCounts,
  type Layer,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatPercent, joinDetails } from '../../lib/formatText';
import { getLayerLabel } from '../../lib/labels';
import { layout } from '../../theme';
import { AppText, Card, HintText, PagedList, SplitRow, StatTiles, Swatch } from '../ui';

interface PullTotalsProps {
  project: Project;
  reprintCount: number;
}

export function PullTotals({ project, reprintCount }: PullTotalsProps): ReactNode {
  const totals = getTotalCounts(project);

  function renderPass(layer: Layer): ReactNode {
    const { good, misprint } = getLayerCounts(project, layer.id);
    return (
      <SplitRow
        key={layer.id}
        trailing={
          <HintText>
            {joinDetails(`${good} good`, misprint > 0 && formatCount(misprint, 'misprint'))}
          </HintText>
        }
      >
        <View style={layout.tightRow}>
          <Swatch ink={layer} size="small" />
          <AppText variant="secondaryStrong" numberOfLines={1} style={layout.fill}>
            {getLayerLabel(project, layer)}
          </AppText>
        </View>
      </SplitRow>
    );
  }

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Good sheets', value: getPrintedCount(project), tone: 'done' },
          { label: 'Misprints', value: totals.misprint, tone: 'warning' },
          { label: 'Misprint rate', value: formatPercent(getMisprintRate(totals), 1), tone: 'neutral' },
          { label: 'Proofs', value: totals.proof, tone: 'neutral' },
          { label: 'Registration tests', value: totals.registrationTest, tone: 'neutral' },
          { label: 'Reprints', value: reprintCount, tone: 'neutral' },
        ]}
      />
      {project.layers.length > 0 && (
        <Card style={layout.stack}>
          <AppText variant="captionStrong" color="textSecondary">
            By pass
          </AppText>
          <PagedList items={project.layers} initialCount={12} renderItem={renderPass} />
        </Card>
      )}
    </>
  );
}
