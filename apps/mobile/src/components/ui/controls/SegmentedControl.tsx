import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, layout, radii, shadows, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import type { ChoiceProps } from './choiceProps';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[layout.centered, joinStyles(styles, 'segment', option === value && 'selected')]}
        >
          <AppText variant="secondaryStrong" color={option === value ? 'text' : 'textSecondary'}>
            {labels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm, borderRadius: radii.card - spacing.xxs },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
