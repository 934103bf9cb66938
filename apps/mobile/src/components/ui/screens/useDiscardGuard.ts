import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { DISCARD_CONFIRMATION, useConfirm } from '../overlays/useConfirm';

/**
 * While `isDirty`, asks before the screen is removed by Back, a swipe or Android's back button.
 * Returns a function that runs `navigate` without asking.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isBypassedRef.current || (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isBypassedRef.current = true;
    // A slow save can finish after the user has left; navigating then would remove another screen.
    if (navigation.isFocused()) navigate();
  };
}
