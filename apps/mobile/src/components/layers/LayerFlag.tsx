import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { HintText, Icon } from '../ui';

interface LayerFlagProps {
  isSet: boolean;
  label: string;
  unsetLabel: string;
}

export function LayerFlag({ isSet, label, unsetLabel }: LayerFlagProps): ReactNode {
  return (
    <View style={styles.flag}>
      <Icon name={isSet ? 'check' : 'planned'} size="xs" color={isSet ? 'done' : 'textSecondary'} />
      <HintText isSmall>{isSet ? label : unsetLabel}</HintText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
