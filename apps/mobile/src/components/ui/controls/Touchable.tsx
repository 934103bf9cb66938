import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { joinStyles, sizes } from '../../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target and feedback while pressed. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      // Wrapped so that a handler with optional parameters never receives the press event.
      onPress={() => onPress()}
      style={({ pressed }) => [
        joinStyles(
          styles,
          'target',
          pressed && 'pressed',
          pressed && !isMotionReduced && 'scaled',
          disabled && 'disabled',
        ),
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
