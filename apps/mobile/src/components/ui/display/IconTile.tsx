import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, tints, type Tone } from '../../../theme';
import { Icon } from './Icon';
import type { IconName } from './svgIcons';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

const ICON_SIZES = { row: 'sm', card: 'lg', hero: 'xl' } as const;

export function IconTile({ icon, tone = 'neutral', size = 'card' }: IconTileProps): ReactNode {
  return (
    <View style={[layout.centered, styles[size], { backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: 32, height: 32, borderRadius: radii.input },
  card: { width: 48, height: 48, borderRadius: radii.input },
  hero: { width: 88, height: 88, borderRadius: radii.pill },
});
