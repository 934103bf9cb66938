import type { TallyTap } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, joinStyles, radii, spacing, tints } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

interface TallyButtonsProps {
  misprintCount: number;
  onTap: (kind: TallyTap['kind']) => void;
}

export function TallyButtons({ misprintCount, onTap }: TallyButtonsProps): ReactNode {
  return (
    <>
      <Touchable onPress={() => onTap('good')} style={joinStyles(styles, 'button', 'good')}>
        <Icon name="check" size="xl" color="textInverse" />
        <AppText variant="milestone" color="textInverse">
          Good
        </AppText>
      </Touchable>
      <Touchable onPress={() => onTap('misprint')} style={joinStyles(styles, 'button', 'misprint')}>
        <Icon name="close" size="lg" color="warning" />
        <AppText variant="page" color="warning">{`Misprint · ${misprintCount}`}</AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
  good: { flex: 2.2, marginTop: spacing.xs, backgroundColor: colors.done },
  misprint: { flex: 1, flexDirection: 'row', gap: spacing.sm, backgroundColor: tints.warning },
});
