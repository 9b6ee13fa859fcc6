import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Checkbox, Logo, Screen, Text } from '@/components';
import { disclosureText } from '@/i18n/onboarding';
import { usePreferencesStore } from '@/stores/preferences-store';
import { spacing } from '@/theme';

import { DisclosureList } from './DisclosureList';

export function DisclosureScreen() {
  const acceptDisclosure = usePreferencesStore((state) => state.acceptDisclosure);
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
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
        </>
      }
    >
      <Logo />
      <Text variant="headline" role="heading">
        {disclosureText.title}
      </Text>
      <Text color="textSecondary">{disclosureText.subtitle}</Text>
      <DisclosureList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
