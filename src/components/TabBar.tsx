import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';

import { iconSizes, opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Badge } from './Badge';
import { Text } from './Text';

/** Reads each screen's `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.panel, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        const isFocused = state.index === index;
        const color = isFocused ? 'accent' : 'textSecondary';

        function handlePress() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={handlePress}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            {tabBarIcon?.({ focused: isFocused, color: colors[color], size: iconSizes.lg })}
            <Text variant="badge" weight="medium" color={color} numberOfLines={1}>
              {title}
            </Text>
            {tabBarBadge !== undefined && (
              <Badge label={String(tabBarBadge)} tone="solid" style={styles.badge} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: sizes.border },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  pressed: { opacity: opacities.pressed },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 18,
    alignItems: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
  },
});
