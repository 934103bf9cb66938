import type { Layer } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getLayerLabel } from '../../lib/labels';
import { layout } from '../../theme';
import { Chip, Field } from '../ui';

interface LayerChipsProps {
  layers: Layer[];
  /** `undefined` selects "No layer". */
  selectedLayerId: string | undefined;
  onSelect: (layerId: string | undefined) => void;
}

const MAX_UNFOLDED_LAYER_COUNT = 6;
const NEARBY_LAYER_COUNT = 4;

/** A long job starts with the layers around the selected one, so that Save stays on screen. */
function listInitialLayers(layers: readonly Layer[], selectedLayerId: string | undefined): readonly Layer[] {
  if (layers.length <= MAX_UNFOLDED_LAYER_COUNT) return layers;
  const selectedIndex = layers.findIndex((layer) => layer.id === selectedLayerId);
  const startIndex = Math.min(Math.max(0, selectedIndex - 1), layers.length - NEARBY_LAYER_COUNT);
  return layers.slice(startIndex, startIndex + NEARBY_LAYER_COUNT);
}

export function LayerChips({ layers, selectedLayerId, onSelect }: LayerChipsProps): ReactNode {
  const [visibleLayers, setVisibleLayers] = useState(() => listInitialLayers(layers, selectedLayerId));
  if (layers.length === 0) return null;
  const hasRepeatedNames = new Set(layers.map((layer) => layer.name)).size < layers.length;

  return (
    <Field label="Layer">
      <View role="radiogroup" aria-label="Layer" style={layout.wrap}>
        {visibleLayers.map((layer) => (
          <Chip
            key={layer.id}
            role="radio"
            ink={layer}
            label={hasRepeatedNames ? getLayerLabel({ layers }, layer) : layer.name}
            isSelected={layer.id === selectedLayerId}
            onPress={() => onSelect(layer.id)}
          />
        ))}
        <Chip
          role="radio"
          label="No layer"
          isSelected={selectedLayerId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {visibleLayers.length < layers.length && (
          <Chip
            icon="expand"
            label={`All ${layers.length} layers`}
            onPress={() => setVisibleLayers(layers)}
          />
        )}
      </View>
    </Field>
  );
}
