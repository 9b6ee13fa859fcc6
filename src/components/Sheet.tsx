import { type ReactNode, useEffect, useState } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { commonText } from '@/i18n/common';
import { durations, springs, timings } from '@/motion';
import { radii, spacing, useTheme } from '@/theme';

import { DialogPanel, type DialogProps } from './DialogPanel';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  visible: boolean;
  /** Called after a drag down, a press on the scrim or Android back. */
  onDismiss: () => void;
  title?: string;
  /** Shown above the title. */
  badge?: ReactNode;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set while the sheet holds unsaved input: a dismissal must then be confirmed. */
  discardPrompt?: Pick<DialogProps, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'>;
  testID?: string;
};

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Unmounts as soon as `visible` is false, because iOS cannot present a modal while one closes. */
export function Sheet({ visible, ...sheetProps }: Props) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onDismiss,
  title,
  badge,
  children,
  footer,
  discardPrompt,
  testID,
}: Omit<Props, 'visible'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    translateY.set(withTiming(0, timings.standard));
  }, [translateY]);

  function finishDismissal() {
    onDismiss();
    // Visible only if the owner keeps the sheet open, for example during a request.
    translateY.set(withDelay(durations.standard, withTiming(0, timings.standard)));
  }

  function startDismissal() {
    translateY.set(
      withTiming(windowHeight, timings.fast, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDismissal);
      }),
    );
  }

  function requestDismissal() {
    if (!discardPrompt) return startDismissal();
    Keyboard.dismiss();
    translateY.set(withSpring(0, springs.reset));
    setIsConfirmingDiscard(true);
  }

  const cancelDiscard = () => setIsConfirmingDiscard(false);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate((event) => translateY.set(Math.max(0, event.translationY)))
    .onEnd((event, isSuccessful) => {
      const isPastThreshold =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isSuccessful && isPastThreshold) scheduleOnRN(requestDismissal);
      else translateY.set(withSpring(0, springs.reset));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - translateY.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, translateY.get()) }],
  }));

  return (
    <Overlay onRequestClose={isConfirmingDiscard ? cancelDiscard : requestDismissal}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <Pressable
        role="button"
        aria-label={commonText.close}
        aria-hidden={isConfirmingDiscard}
        onPress={requestDismissal}
        style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
      />
      <Animated.View
        testID={testID}
        aria-hidden={isConfirmingDiscard}
        onAccessibilityEscape={requestDismissal}
        style={[
          styles.panel,
          { backgroundColor: colors.panel, paddingBottom: insets.bottom + spacing.lg },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {badge}
            {title !== undefined && (
              <Text variant="title" role="heading">
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {discardPrompt && isConfirmingDiscard && (
        <DialogPanel
          {...discardPrompt}
          destructive
          onConfirm={onDismiss}
          onCancel={cancelDiscard}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dismissArea: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 36,
    height: spacing.xs,
    alignSelf: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.full,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
