import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../../theme';

export interface SwatchInk {
  colorHex: string;
  noInk?: boolean;
}

interface SwatchProps {
  ink: SwatchInk;
  size?: keyof typeof DIAMETERS;
  /** Draws a light edge, so that a dark ink shows on a dark background. */
  isOnDark?: boolean;
}

const DIAMETERS = { small: 16, large: 40 };

export function Swatch({ ink, size = 'large', isOnDark }: SwatchProps): ReactNode {
  const diameter = DIAMETERS[size];
  const edgeColor = ink.noInk ? colors.outline : colors.swatchEdge;
  return (
    <View aria-hidden>
      <Svg width={diameter} height={diameter}>
        <Circle
          cx={diameter / 2}
          cy={diameter / 2}
          r={(diameter - 1) / 2}
          fill={ink.noInk ? 'none' : ink.colorHex}
          stroke={isOnDark ? colors.textInverse : edgeColor}
          strokeDasharray={ink.noInk ? [3, 3] : undefined}
        />
      </Svg>
    </View>
  );
}
