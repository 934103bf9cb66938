import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../../theme';

interface SlideInProps {
  style?: StyleProp<ViewStyle>;
}

const SLIDE_DISTANCE = 20;

/** `withTiming` jumps to its end value when the system asks for reduced motion. */
export function SlideIn({ style, children }: PropsWithChildren<SlideInProps>): ReactNode {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durationsMs.normal }));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
