import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Checkbox, Logo, Screen, Text } from '@/components';
import { disclosureText } from '@/i18n/onboarding';
import { usePreferencesStore } from '@/stores/preferences-store';
import { spacing } from '@/theme';

import { DisclosureList } from './DisclosureList';

export function DisclosureScreen() {
  const acceptDisclosure = usePreferencesStore((state) => state.acceptDisclosure);
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen contentStyle={styles.content}>
      <Logo />
      <Text variant="headline" role="heading">
        {disclosureText.title}
      </Text>
      <Text color="textSecondary">{disclosureText.subtitle}</Text>
      <DisclosureList />
      {/* Not a footer: on a small screen, reaching the box scrolls the whole text into view. */}
      <View style={styles.acknowledgement}>
        <Checkbox
          label={disclosureText.acknowledge}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        <Button
          label={disclosureText.continue}
          disabled={!isAcknowledged}
          onPress={acceptDisclosure}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  acknowledgement: { gap: spacing.sm, marginTop: 'auto' },
});
