import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';
import { colors, durationsMs, layout, type TextVariant, type Tone } from '../../theme';
import { AppText, HintText } from '../ui';

interface ProgressRingProps {
  printedCount: number;
  target: number;
  tone: Tone;
}

const RADIUS = 52;
const STROKE_WIDTH = 10;

function getFittingVariant(text: string): TextVariant {
  if (text.length <= 6) return 'section';
  return text.length <= 8 ? 'bodyStrong' : 'captionStrong';
}

// Memoised because the library rebuilds its animated props on every render.
export const ProgressRing = memo(function ProgressRing({
  printedCount,
  target,
  tone,
}: ProgressRingProps): ReactNode {
  const text = `${printedCount}/${target}`;
  const arcValue = Math.min(printedCount, target);
  // A percentage, because the library keeps using the `maxValue` of its first render.
  const arcPercent = (arcValue / target) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Printed"
      aria-valuemin={0}
      aria-valuemax={target}
      aria-valuenow={arcValue}
      aria-valuetext={`${printedCount} of ${target}`}
    >
      <CircularProgressBase
        value={arcPercent}
        initialValue={arcPercent}
        radius={RADIUS}
        duration={durationsMs.slow}
        activeStrokeColor={colors[tone]}
        activeStrokeWidth={STROKE_WIDTH}
        inActiveStrokeColor={colors.sunken}
        inActiveStrokeWidth={STROKE_WIDTH}
      />
      {/* Not passed as children: the library centres those with a style that React Native has removed. */}
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <AppText variant={getFittingVariant(text)} maxFontSizeMultiplier={1.1}>
          {text}
        </AppText>
        <HintText isSmall maxFontSizeMultiplier={1.1}>
          printed
        </HintText>
      </View>
    </View>
  );
});
