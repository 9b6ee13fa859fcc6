import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Button, Card, Icon, Skeleton, SplitRow, Text } from '@/components';
import { plansText } from '@/i18n/plans';
import { spacing } from '@/theme';

type Props = {
  plan: Schemas['Plan'];
  features: string[];
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  /** Replaces the Subscribe button, for a plan that the user has already chosen. */
  statusLabel: string | null;
  highlighted: boolean;
  disabled: boolean;
  loading: boolean;
  onSubscribe: () => void;
};

const PRICE_SKELETON_WIDTH = 104;

export function PlanCard({
  plan,
  features,
  displayPrice,
  isPriceLoading,
  statusLabel,
  highlighted,
  disabled,
  loading,
  onSubscribe,
}: Props) {
  const planName = plansText.planNames[plan];
  return (
    <Card highlighted={highlighted} testID={`plan-${plan}`} style={styles.card}>
      <SplitRow>
        <Text variant="title" role="heading">
          {planName}
        </Text>
        {isPriceLoading && <Skeleton width={PRICE_SKELETON_WIDTH} />}
        {displayPrice !== undefined && (
          <Text variant="heading">
            {displayPrice}
            <Text variant="label" color="textSecondary">
              {plansText.perMonth}
            </Text>
          </Text>
        )}
      </SplitRow>
      <View style={styles.features}>
        {features.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="check" size="sm" color="accent" />
            <Text style={styles.featureText}>{feature}</Text>
          </View>
        ))}
      </View>
      {statusLabel === null ? (
        <Button
          label={plansText.subscribe}
          accessibilityLabel={plansText.subscribeTo(planName)}
          variant={highlighted ? 'primary' : 'secondary'}
          compact
          disabled={!loading && (disabled || displayPrice === undefined)}
          loading={loading}
          onPress={onSubscribe}
        />
      ) : (
        <Badge label={statusLabel} tone="accent" style={styles.status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  features: { gap: spacing.xxs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  featureText: { flex: 1 },
  status: { alignSelf: 'flex-start' },
});
