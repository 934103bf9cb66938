import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layout, type Tone } from '../../../theme';
import { Button } from '../controls/Button';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import type { IconName } from './svgIcons';
import { TintedCard } from './TintedCard';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, action, children }: PropsWithChildren<BannerProps>): ReactNode {
  return (
    <TintedCard tone={tone}>
      <SplitRow
        minContentWidth={180}
        trailing={action && <Button variant="pill" tone={tone} {...action} style={layout.alignEnd} />}
      >
        <View style={layout.row}>
          <Icon name={icon} size="lg" color={tone} />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color={tone}>
              {children}
            </AppText>
          </View>
        </View>
      </SplitRow>
    </TintedCard>
  );
}
