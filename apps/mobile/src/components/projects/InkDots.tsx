import type { Layer } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme';

interface InkDotsProps {
  layers: readonly Layer[];
}

const MAX_DOT_COUNT = 4;
const RADIUS = 7;
const STEP = 10;

/** A project's first inks, overlapping as if overprinted. */
export function InkDots({ layers }: InkDotsProps): ReactNode {
  const inkColors = [...new Set(layers.filter((layer) => !layer.noInk).map((layer) => layer.colorHex))].slice(
    0,
    MAX_DOT_COUNT,
  );
  if (inkColors.length === 0) return null;

  return (
    <View aria-hidden>
      <Svg width={2 * RADIUS + STEP * (inkColors.length - 1)} height={2 * RADIUS}>
        {inkColors.map((colorHex, index) => (
          <Circle
            key={colorHex}
            cx={RADIUS + STEP * index}
            cy={RADIUS}
            r={RADIUS - 0.25}
            fill={colorHex}
            fillOpacity={0.88}
            stroke={colors.swatchEdge}
            strokeWidth={0.5}
          />
        ))}
      </Svg>
    </View>
  );
}
