import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '@/theme';

import { useRefreshControl } from './use-refresh-control';

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Set to false when a child scrolls, such as a FlashList. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
};

const SCROLL_THROTTLE_MS = 16;

export function Screen({
  children,
  header,
  footer,
  onRefresh,
  scrollable = true,
  contentStyle,
  testID,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const headerBorderColor = header && isScrolled ? colors.border : colors.background;
  const scrollsUnderFooter = contentHeight - viewportHeight > styles.scrollContent.paddingBottom;
  const footerBorderColor = scrollsUnderFooter ? colors.border : colors.background;

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scrollable ? (
          <ScrollView
            testID="screen-scroll-view"
            refreshControl={refreshControl}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            style={[styles.scrollView, { borderColor: headerBorderColor }]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: footerBorderColor }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollView: { marginTop: -sizes.border, borderTopWidth: sizes.border },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: {
    borderTopWidth: sizes.border,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
