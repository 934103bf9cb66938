import { getPrintedCount, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FORMAT_LABELS } from '../../lib/labels';
import { openProject } from '../../lib/navigation';
import { colors, layout, surfaces } from '../../theme';
import { AppText, HintText, IconTile, ProgressBar, SplitRow, Touchable } from '../ui';
import { InkDots } from './InkDots';
import { STATUS_TONES, StatusBadge } from './StatusBadge';

interface ProjectCardProps {
  project: Project;
  caption: ReactNode;
  /** Replaces the status badge. */
  badge?: ReactNode;
  footer?: ReactNode;
}

export function ProjectCard({ project, caption, badge, footer }: ProjectCardProps): ReactNode {
  const printedCount = getPrintedCount(project);
  return (
    <View style={surfaces.card}>
      <Touchable
        accessibilityHint={FORMAT_LABELS[project.format]}
        onPress={() => openProject(project.id)}
        style={[layout.row, surfaces.padded]}
      >
        <IconTile icon={project.format} />
        <View style={[layout.fill, layout.tightStack]}>
          <SplitRow minContentWidth={100} trailing={badge ?? <StatusBadge status={project.status} />}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {project.title}
            </AppText>
          </SplitRow>
          <SplitRow
            minContentWidth={150}
            trailing={
              <AppText
                variant="secondaryStrong"
                style={layout.alignEnd}
              >{`${printedCount}/${project.targetEdition}`}</AppText>
            }
          >
            <View style={layout.tightRow}>
              <InkDots layers={project.layers} />
              <HintText numberOfLines={3} style={layout.fill}>
                {caption}
              </HintText>
            </View>
          </SplitRow>
          <ProgressBar fraction={printedCount / project.targetEdition} tone={STATUS_TONES[project.status]} />
        </View>
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
});
