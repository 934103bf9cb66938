import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../lib/useAndroidBack';
import { colors, durationsMs, layout, radii, spacing } from '../../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IsInSheetContext } from '../fields/Input';
import { SheetFooter, SheetFooterContext, useSheetFooterHeight } from './SheetFooter';
import { DISCARD_CONFIRMATION, useConfirm } from './useConfirm';

export interface SheetHandle {
  closeSheet: () => void;
}

interface SheetProps {
  ref?: Ref<SheetHandle>;
  title: string;
  /** A stray swipe, a tap outside or Android's back button then asks before closing. */
  hasUnsavedChanges?: boolean;
  /** One button, which stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
}

const CLOSED_INDEX = -1;
const ANIMATION_CONFIG = { duration: durationsMs.normal };

// The library's own handle announces itself as an adjustable control, which it is not here.
function Grabber(): ReactNode {
  return <View style={styles.grabber} />;
}

/**
 * A bottom sheet that opens when it mounts; show it with `useOverlay`. Each opening is a new
 * instance, because the library's modal variant can stay stuck after `dismiss()`.
 */
export function Sheet({
  ref,
  title,
  hasUnsavedChanges,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const footerHeight = useSheetFooterHeight();
  const confirm = useConfirm();
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  const bottomSheetRef = useRef<BottomSheet>(null);

  function closeSheet(): void {
    Keyboard.dismiss();
    bottomSheetRef.current?.forceClose();
    // A timer, because the library skips its own `onClose` when the sheet has not been measured yet.
    setTimeout(onClose, ANIMATION_CONFIG.duration);
  }
  useImperativeHandle(ref, () => ({ closeSheet }));

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirm(DISCARD_CONFIRMATION))) closeSheet();
  }
  useAndroidBack(requestClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={layout.fill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimOpacity]}>
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={layout.fill} />
      </Animated.View>
      <SheetFooterContext value={footer}>
        <BottomSheet
          ref={bottomSheetRef}
          footerComponent={SheetFooter}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={Grabber}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.lg}
          onClose={onClose}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                layout.contentColumn,
                styles.content,
                { paddingBottom: insets.bottom + (footer ? footerHeight + spacing.xs : spacing.lg) },
              ]}
            >
              <View style={layout.row}>
                <AppText role="heading" variant="title" numberOfLines={2} style={layout.fill}>
                  {title}
                </AppText>
                <Button variant="text" label="Cancel" onPress={closeSheet} />
              </View>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetFooterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
