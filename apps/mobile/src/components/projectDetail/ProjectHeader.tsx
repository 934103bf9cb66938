import {
  countPassesDone,
  getCurrentSpareSheetCount,
  getPrintedCount,
  getTargetPieceCount,
  listOpenWindows,
  toLocalDate,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../lib/formatText';
import { formatShortDate } from '../../lib/formatTime';
import { FORMAT_LABELS, METHOD_LABELS } from '../../lib/labels';
import { layout, radii, spacing } from '../../theme';
import { Countdown } from '../drying';
import { STATUS_TONES, StatusBadge } from '../projects';
import { AppText, Card, HintText, Icon, ProgressBar, SplitRow } from '../ui';
import { ProgressRing } from './ProgressRing';

interface ProjectHeaderProps {
  project: Project;
  now: number;
}

const MAX_TITLE_LENGTH_BESIDE_RING = 28;

function getProgressCaption(project: Project): string {
  const layerCount = project.layers.length;
  const spareCount = getCurrentSpareSheetCount(project);
  const pieceCount = getTargetPieceCount(project);
  return joinDetails(
    layerCount > 0 &&
      `${countPassesDone(project)} of ${layerCount} ${layerCount === 1 ? 'pass' : 'passes'} done`,
    spareCount !== undefined && spareCount >= 0 && formatCount(spareCount, 'spare sheet'),
    pieceCount !== undefined &&
      `${formatCount(pieceCount, 'piece')} on ${formatCount(project.targetEdition, 'sheet')}`,
  );
}

export function ProjectHeader({ project, now }: ProjectHeaderProps): ReactNode {
  const today = toLocalDate(now);
  const [openWindow] = listOpenWindows([project], now);
  const printedCount = getPrintedCount(project);
  const tone = STATUS_TONES[project.status];
  const hasLongTitle = project.title.length > MAX_TITLE_LENGTH_BESIDE_RING;
  const caption = getProgressCaption(project);

  return (
    <Card style={styles.card}>
      {hasLongTitle && (
        <AppText role="heading" variant="section">
          {project.title}
        </AppText>
      )}
      <SplitRow
        minContentWidth={130}
        trailing={<ProgressRing printedCount={printedCount} target={project.targetEdition} tone={tone} />}
      >
        <StatusBadge status={project.status} />
        {!hasLongTitle && (
          <AppText role="heading" variant="title" style={styles.title}>
            {project.title}
          </AppText>
        )}
        <HintText>
          {joinDetails(
            FORMAT_LABELS[project.format],
            METHOD_LABELS[project.method],
            project.printDate && formatShortDate(project.printDate, today),
          )}
        </HintText>
        {project.paperStock ? <HintText>{project.paperStock}</HintText> : null}
      </SplitRow>
      <ProgressBar fraction={printedCount / project.targetEdition} tone={tone} />
      {caption ? <HintText isSmall>{caption}</HintText> : null}
      {openWindow && (
        <View style={layout.tightRow}>
          <Icon name="drying" size="sm" color="drying" />
          <View style={layout.fill}>
            <Countdown {...openWindow} now={now} />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.hero },
  title: { marginTop: spacing.xs },
});
