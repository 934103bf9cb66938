import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, joinStyles, radii, spacing, surfaces, type Tone } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { IconTile } from '../display/IconTile';
import type { IconName } from '../display/svgIcons';
import { RowText, type RowTextProps } from './RowText';

interface SwitchRowProps extends RowTextProps {
  icon: IconName;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives a thumb a far larger target than the system control. */
export function SwitchRow({ icon, tone, label, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={surfaces.listRow}
    >
      <IconTile icon={icon} tone={tone} size="row" />
      <RowText label={label} detail={detail} />
      <View style={joinStyles(styles, 'track', isOn && 'trackOn')}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
