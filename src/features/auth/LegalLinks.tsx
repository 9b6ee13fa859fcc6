import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { authText } from '@/i18n/auth';
import { useServices } from '@/services/services-context';
import { opacities, sizes, spacing } from '@/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

type Props = { introduction?: string };

export function LegalLinks({ introduction }: Props) {
  const { apiBaseUrl, browser } = useServices();
  return (
    <View style={styles.row}>
      {introduction !== undefined && (
        <Text variant="label" color="textSecondary" align="center">
          {introduction}
        </Text>
      )}
      <View style={styles.links}>
        {DOCUMENTS.map((document) => (
          <Pressable
            key={document}
            role="link"
            onPress={() => void browser.openPage(`${apiBaseUrl}/legal/${document}`)}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            <Text variant="label" weight="medium" color="accent">
              {authText[document]}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  links: { flexDirection: 'row' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  pressed: { opacity: opacities.pressed },
});
