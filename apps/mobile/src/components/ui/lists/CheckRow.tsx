import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, layout, radii, spacing, surfaces } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { RowText, type RowTextProps } from './RowText';

interface CheckRowProps extends RowTextProps {
  isChecked: boolean;
  /** The state follows from other data. `detail` should say why. */
  isReadOnly?: boolean;
  /** Tells apart rows that share a label, such as one per layer. */
  accessibilityHint?: string;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({
  label,
  detail,
  isChecked,
  isReadOnly,
  accessibilityHint,
  onChange,
}: CheckRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-checked={isChecked}
      disabled={isReadOnly}
      onPress={() => onChange(!isChecked)}
      style={[surfaces.listRow, isReadOnly && styles.readOnly]}
    >
      <View style={[layout.centered, joinStyles(styles, 'box', isChecked && 'checkedBox')]}>
        {isChecked && <Icon name="check" size="sm" color="textInverse" />}
      </View>
      <RowText label={label} detail={detail} color={isChecked ? 'textSecondary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    margin: spacing.xs,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.tag,
  },
  checkedBox: { borderColor: colors.done, backgroundColor: colors.done },
  readOnly: { opacity: 1 },
});
