import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { openProject } from '../../lib/navigation';
import { useServices } from '../../lib/services';
import { colors } from '../../theme';

export function RootStack(): ReactNode {
  const { reminderScheduler } = useServices();
  const isMotionReduced = useReducedMotion();

  // Subscribed here because a tap can be followed only once the journal and the navigator are ready.
  useEffect(() => reminderScheduler.subscribeToTaps(openProject), [reminderScheduler]);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      <Stack.Screen name="(tabs)" />
      {/* A tap that slides sideways must count, and not swipe the screen away. */}
      <Stack.Screen name="projects/[id]/press" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
