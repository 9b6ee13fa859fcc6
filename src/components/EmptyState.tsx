import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; variant?: 'primary' | 'secondary' };
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, action, children }: Props) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <View style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" compact style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { paddingHorizontal: spacing.xl },
});
