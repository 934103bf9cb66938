import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { HintText } from './HintText';
import { Icon } from './Icon';
import type { IconName } from './svgIcons';

interface SectionProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  count?: number;
}

export function Section({ title, icon, tone, count, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={[layout.stack, styles.section]}>
      <View style={layout.tightRow}>
        {icon && <Icon name={icon} color={tone} />}
        <AppText role="heading" variant="section" style={layout.shrink}>
          {title}
        </AppText>
        {count !== undefined && <HintText>{count}</HintText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
