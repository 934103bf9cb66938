import { getLayerNumber, type Layer, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProjectHref, goBack } from '../../lib/navigation';
import { layout, spacing } from '../../theme';
import { LayerChips } from '../layers';
import { AppText, HintText, Icon, IconButton, Sheet, Swatch, Touchable, useOverlay } from '../ui';

interface PressHeaderProps {
  project: Project;
  layer: Layer | undefined;
  canUndo: boolean;
  onSelectLayer: (layerId: string | undefined) => void;
  onUndo: () => void;
}

export function PressHeader({ project, layer, canUndo, onSelectLayer, onUndo }: PressHeaderProps): ReactNode {
  const showOverlay = useOverlay();
  const layerText = layer ? `Layer ${getLayerNumber(project, layer.id)} · ${layer.name}` : 'No layer';
  const title = (
    <AppText variant="bodyStrong" numberOfLines={1} isCentered>
      {project.title}
    </AppText>
  );

  function openLayerSheet(): void {
    showOverlay((close) => (
      <Sheet title="Switch layer" onClose={close}>
        <LayerChips
          layers={project.layers}
          selectedLayerId={layer?.id}
          onSelect={(layerId) => {
            onSelectLayer(layerId);
            close();
          }}
        />
      </Sheet>
    ));
  }

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={() => goBack(getProjectHref(project.id))} />
      {project.layers.length === 0 ? (
        <View style={layout.fill}>{title}</View>
      ) : (
        <Touchable
          aria-label={`Switch layer: ${project.title}, ${layerText}`}
          onPress={openLayerSheet}
          style={layout.fill}
        >
          {title}
          <View style={[layout.tightRow, layout.centered]}>
            {layer && <Swatch ink={layer} size="small" />}
            <HintText numberOfLines={1} style={layout.shrink}>
              {layerText}
            </HintText>
            <Icon name="expand" size="sm" color="textSecondary" />
          </View>
        </Touchable>
      )}
      <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
