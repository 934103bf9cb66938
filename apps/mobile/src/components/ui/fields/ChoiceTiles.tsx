import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, joinStyles, layout, sizes, spacing, surfaces, tints } from '../../../theme';
import type { ChoiceProps } from '../controls/choiceProps';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { IconName } from '../display/svgIcons';
import { Field } from './Field';

interface ChoiceTilesProps<Value extends IconName> extends ChoiceProps<Value> {
  /** With 2 columns the icon is beside the label; with more it is above. */
  columnCount: 2 | 3 | 4;
}

export function ChoiceTiles<Value extends IconName>({
  label,
  options,
  labels,
  value,
  onChange,
  columnCount,
}: ChoiceTilesProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // Wide enough that one more tile, with its gap, does not fit in the row.
  const flexBasis = `${100 / (fittingColumnCount + 1)}%` as const;

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map((option) => {
          const color = option === value ? 'primary' : 'text';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={labels[option]}
              aria-checked={option === value}
              onPress={() => onChange(option)}
              style={[
                surfaces.card,
                joinStyles(styles, 'tile', columnCount === 2 && 'horizontal', option === value && 'selected'),
                { flexBasis },
              ]}
            >
              <Icon name={option} color={color} />
              <AppText
                variant={columnCount === 2 ? 'secondaryStrong' : 'captionStrong'}
                color={color}
                style={layout.shrink}
              >
                {labels[option]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  horizontal: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // The shadow doubles the border without moving the content.
  selected: {
    borderColor: colors.primary,
    backgroundColor: tints.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
});
