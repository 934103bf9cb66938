import type { Layer, Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLayerLabel } from '../../lib/labels';
import { layout, surfaces } from '../../theme';
import { AppText, IconButton, Swatch } from '../ui';

interface LayerOrderRowProps {
  project: Project;
  layer: Layer;
  onMove: (toIndex: number) => void;
}

export function LayerOrderRow({ project, layer, onMove }: LayerOrderRowProps): ReactNode {
  const index = project.layers.indexOf(layer);
  return (
    <View style={[surfaces.card, surfaces.listRow]}>
      <Swatch ink={layer} size="small" />
      <AppText variant="bodyStrong" numberOfLines={2} style={layout.fill}>
        {getLayerLabel(project, layer)}
      </AppText>
      <IconButton
        variant="outline"
        icon="moveUp"
        label={`Move ${layer.name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="outline"
        icon="moveDown"
        label={`Move ${layer.name} down`}
        disabled={index === project.layers.length - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
