import { markDry, type OpenWindow } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openProject } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { Countdown } from '../drying';
import { AppText, Button, SplitRow, TintedCard, Touchable } from '../ui';

interface DryingProjectCardProps extends OpenWindow {
  now: number;
  onChange: SaveProjectChange;
}

export function DryingProjectCard({
  project,
  dryingWindow,
  now,
  onChange,
}: DryingProjectCardProps): ReactNode {
  const markDryButton = (
    <Button
      variant="pill"
      tone="drying"
      label="Mark dry"
      accessibilityHint={project.title}
      onPress={() => onChange((current, context) => markDry(current, dryingWindow.id, context))}
    />
  );
  return (
    <TintedCard tone="drying">
      <SplitRow minContentWidth={140} trailing={markDryButton}>
        <Touchable onPress={() => openProject(project.id)} style={styles.summary}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {project.title}
          </AppText>
          <Countdown project={project} dryingWindow={dryingWindow} now={now} />
        </Touchable>
      </SplitRow>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' },
});
