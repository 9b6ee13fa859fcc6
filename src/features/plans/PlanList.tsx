import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner, Button, Text } from '@/components';
import { LegalLinks } from '@/features/auth/LegalLinks';
import { commonText } from '@/i18n/common';
import { plansText } from '@/i18n/plans';
import { useStoreProducts } from '@/query/plans';
import { useCanReachServer } from '@/query/use-can-reach-server';
import { useServices } from '@/services/services-context';

import { LiveSetupRow } from './LiveSetupRow';
import {
  describeCurrentPlan,
  describePaymentProblem,
  describePurchaseBlock,
  isAwaitingPayment,
  listPlanFeatures,
} from './plan-descriptions';
import { PlanCard } from './PlanCard';
import { useRestorePurchases } from './use-restore-purchases';
import { useSubscribe } from './use-subscribe';

type Props = { overview: Schemas['PlanOverview'] };

const SUGGESTED_PLAN = 'trader';

export function PlanList({ overview }: Props) {
  const { currentPlan, entitlement, offers } = overview;
  const { billing } = useServices();
  const canReachServer = useCanReachServer();
  const products = useStoreProducts(offers.map((offer) => offer.productId));
  const subscribe = useSubscribe(overview);
  const restore = useRestorePurchases();

  const paymentProblem = describePaymentProblem(overview);
  const purchaseBlock = describePurchaseBlock(overview, billing.store);
  const prices = new Map(products.data?.map((item) => [item.productId, item.displayPrice]));
  const hasMissingPrice = !products.isPending && prices.size < offers.length;
  const canCallStore = canReachServer && !subscribe.isPending && !restore.isPending;
  const highlightedPlan = currentPlan === 'none' ? SUGGESTED_PLAN : currentPlan;
  const manageAction = {
    label: plansText.manage,
    onPress: () => void billing.openSubscriptionSettings(),
  };

  function getStatusLabel(plan: Schemas['Plan']) {
    if (plan === currentPlan) return plansText.currentPlan;
    const isNextPlan = entitlement?.status === 'active' && entitlement.renewalPlan === plan;
    return isNextPlan ? plansText.startsAtRenewal : null;
  }

  return (
    <>
      <Text variant="label" color="textSecondary">
        {describeCurrentPlan(overview)}
      </Text>
      {paymentProblem !== null && <Banner message={paymentProblem} action={manageAction} />}
      {purchaseBlock !== null && <Banner tone="neutral" icon="info" message={purchaseBlock} />}
      {!overview.liveTradingAvailable && <Banner message={plansText.liveTradingUnavailable} />}
      {hasMissingPrice && purchaseBlock === null && (
        <Banner
          tone="loss"
          message={plansText.pricesUnavailable}
          action={{ label: commonText.retry, onPress: () => void products.refetch() }}
        />
      )}
      <LiveSetupRow />
      {offers.map((offer, index) => (
        <PlanCard
          key={offer.plan}
          plan={offer.plan}
          features={listPlanFeatures(offer, offers[index - 1])}
          displayPrice={prices.get(offer.productId)}
          isPriceLoading={products.isPending}
          statusLabel={getStatusLabel(offer.plan)}
          highlighted={offer.plan === highlightedPlan}
          disabled={!canCallStore || purchaseBlock !== null || isAwaitingPayment(overview)}
          loading={subscribe.isPending && subscribe.variables.plan === offer.plan}
          onSubscribe={() => subscribe.mutate(offer)}
        />
      ))}
      <View>
        <View style={styles.actions}>
          <Button
            label={plansText.restore}
            variant="text"
            disabled={!canCallStore}
            loading={restore.isPending}
            onPress={() => restore.mutate()}
          />
          <Button variant="text" {...manageAction} />
        </View>
        <Text variant="label" color="textSecondary" align="center">
          {plansText.renewalTerms(plansText.storeNames[billing.store])}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
