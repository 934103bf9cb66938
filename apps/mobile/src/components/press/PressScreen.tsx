import {
  findById,
  getCurrentLayer,
  getLayerCounts,
  listOpenWindows,
  type Project,
} from '@print-studio/journal';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SaveProjectChange } from '../../lib/saveChange';
import { layout, spacing } from '../../theme';
import { Countdown, StartDryingSheet } from '../drying';
import { Button, ScreenFrame, useOverlay } from '../ui';
import { PressHeader } from './PressHeader';
import { TallyButtons } from './TallyButtons';
import { TallyFigure } from './TallyFigure';
import { useTally } from './useTally';

interface PressScreenProps {
  project: Project;
  defaultDryingMinutes: number;
  now: number;
  onChange: SaveProjectChange;
  onFinish: () => void;
}

/** Nothing here scrolls, so a tap that slides a little still counts. */
export function PressScreen({
  project,
  defaultDryingMinutes,
  now,
  onChange,
  onFinish,
}: PressScreenProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Chosen once: the layer must not advance by itself when its pass reaches the target.
  const [layerId, setLayerId] = useState(() => getCurrentLayer(project)?.id);
  const { canUndo, addTap, undoLastTap } = useTally(project, onChange);
  const showOverlay = useOverlay();
  const openWindow = listOpenWindows([project], now).at(-1);

  function openDryingSheet(): void {
    showOverlay((close) => (
      <StartDryingSheet
        layers={project.layers}
        initialLayerId={layerId}
        initialMinutes={defaultDryingMinutes}
        onChange={onChange}
        onClose={close}
      />
    ));
  }

  const footer = (
    <>
      <Button
        variant="outline"
        icon="drying"
        label="Start drying"
        onPress={openDryingSheet}
        style={layout.grow}
      />
      <Button variant="outline" icon="check" label="Finish" onPress={onFinish} style={layout.grow} />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <PressHeader
        project={project}
        layer={findById(project.layers, layerId)}
        canUndo={canUndo}
        onSelectLayer={setLayerId}
        onUndo={undoLastTap}
      />
      <View style={styles.content}>
        <TallyFigure project={project} layerId={layerId} />
        <TallyButtons
          misprintCount={getLayerCounts(project, layerId).misprint}
          onTap={(kind) => addTap({ layerId, kind })}
        />
        {openWindow && (
          <View style={layout.centered}>
            <Countdown {...openWindow} now={now} />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
