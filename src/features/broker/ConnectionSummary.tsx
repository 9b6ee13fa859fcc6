import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button, Card, IconCircle, KeyFigure, Screen, Text } from '@/components';
import { brokerText } from '@/i18n/broker';
import { commonText } from '@/i18n/common';
import { formatMoney } from '@/lib/format-number';
import { spacing } from '@/theme';

type Props = { connection: Schemas['BrokerageAccount']; onContinue: () => void };

export function ConnectionSummary({ connection, onContinue }: Props) {
  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label={commonText.continue} onPress={onContinue} />}
    >
      <View style={styles.result}>
        <IconCircle icon="check" tone="gain" size="xl" />
        <Text variant="headline" role="heading" align="center">
          {brokerText.connectedTitle}
        </Text>
        <Text color="textSecondary" align="center">
          {brokerText.connectedMessage[connection.mode]}
        </Text>
      </View>
      <Card>
        <KeyFigure
          label={brokerText.equity}
          mode={connection.mode}
          amount={connection.equity}
          caption={brokerText.buyingPower(formatMoney(connection.buyingPower))}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  result: { alignItems: 'center', gap: spacing.md },
});
