import { toEpochMs, toLocalDate, type OpenWindow } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../lib/formatTime';
import { layout } from '../../theme';
import { AppText, Button, Icon, IconButton, TintedCard } from '../ui';
import { Countdown } from './Countdown';

interface OpenWindowCardProps extends OpenWindow {
  now: number;
  onMarkDry: () => void;
  onExtend: () => void;
  onOpenMenu: () => void;
}

export function OpenWindowCard({
  onMarkDry,
  onExtend,
  onOpenMenu,
  ...countdownProps
}: OpenWindowCardProps): ReactNode {
  const startText = formatDateTime(
    toEpochMs(countdownProps.dryingWindow.start),
    toLocalDate(countdownProps.now),
  );
  return (
    <TintedCard tone="drying">
      <View style={layout.row}>
        <Icon name="drying" size="lg" color="drying" />
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{`Started: ${startText}`}</AppText>
          <Countdown {...countdownProps} />
        </View>
        <IconButton icon="more" label="Drying window actions" onPress={onOpenMenu} />
      </View>
      <View style={layout.columns}>
        <Button variant="pill" tone="drying" label="Still tacky" onPress={onExtend} style={layout.fill} />
        <Button variant="pill" tone="drying" label="Mark dry" onPress={onMarkDry} style={layout.fill} />
      </View>
    </TintedCard>
  );
}
