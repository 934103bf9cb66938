import { parseColorHex } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, radii, spacing } from '../../../theme';
import { Swatch } from '../display/Swatch';
import { Touchable } from './Touchable';

interface SwatchPickerProps<Ink> {
  label: string;
  inks: readonly Ink[];
  /** May be an incomplete hex code. */
  selectedHex: string;
  onSelect: (ink: Ink) => void;
}

export function SwatchPicker<Ink extends { name: string; colorHex: string }>({
  label,
  inks,
  selectedHex,
  onSelect,
}: SwatchPickerProps<Ink>): ReactNode {
  const selectedColorHex = parseColorHex(selectedHex);
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {inks.map((ink) => (
        <Touchable
          key={ink.colorHex}
          role="radio"
          aria-label={ink.name}
          aria-checked={ink.colorHex === selectedColorHex}
          onPress={() => onSelect(ink)}
          style={joinStyles(styles, 'ring', ink.colorHex === selectedColorHex && 'selected')}
        >
          <Swatch ink={ink} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  ring: { padding: spacing.xxs, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  selected: { borderColor: colors.text },
});
