import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, surfaces, type Tone } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { HintText } from '../display/HintText';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import type { IconName } from '../display/svgIcons';
import { RowText, type RowTextProps } from './RowText';

export interface ListRowProps extends RowTextProps {
  icon: IconName;
  tone?: Tone;
  value?: string;
  onPress?: () => void;
  /** Shown outside the pressable area, in place of the chevron. */
  accessory?: ReactNode;
}

export function ListRow({ icon, tone, value, onPress, accessory, ...textProps }: ListRowProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size="row" />
      <RowText {...textProps} />
      {value ? <HintText>{value}</HintText> : null}
      {onPress && accessory === undefined && <Icon name="forward" size="sm" color="textSecondary" />}
    </>
  );
  const rowStyle = [surfaces.listRow, layout.fill];

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={rowStyle}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  accessory: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
