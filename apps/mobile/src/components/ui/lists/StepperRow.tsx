import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { SplitRow } from '../display/SplitRow';
import type { ListRowProps } from './ListRow';
import { RowText } from './RowText';

interface StepperRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'label' | 'detail'> {
  value: number;
  min: number;
  max: number;
  onStep: (delta: number) => void;
}

export function StepperRow({
  icon,
  tone,
  label,
  detail,
  value,
  min,
  max,
  onStep,
}: StepperRowProps): ReactNode {
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        variant="outline"
        icon="subtract"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onStep(-1)}
      />
      <AppText variant="section" aria-live="polite" isCentered style={styles.value}>
        {value}
      </AppText>
      <IconButton
        variant="outline"
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onStep(1)}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      <SplitRow minContentWidth={170} trailing={stepper}>
        <View style={layout.row}>
          <IconTile icon={icon} tone={tone} size="row" />
          <RowText label={label} detail={detail} />
        </View>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: sizes.chip },
});
