import type { Schemas } from '@/api/types';
import { plansText } from '@/i18n/plans';
import { formatLongDate } from '@/lib/format-time';

type PlanOffer = Schemas['PlanOffer'];
type PlanOverview = Schemas['PlanOverview'];

const OPTIONAL_FEATURES = ['liveTrading', 'trailing', 'historyExport'] as const;

/** Lists what offer adds to lowerOffer, from the capabilities that the server enforces. */
export function listPlanFeatures(offer: PlanOffer, lowerOffer: PlanOffer | undefined): string[] {
  const baseFeatures = lowerOffer
    ? [plansText.includesPlan(plansText.planNames[lowerOffer.plan])]
    : [plansText.signalAllowance(offer.capabilities.dailySignalLimit), plansText.paperTrading];
  const addedFeatures = OPTIONAL_FEATURES.filter(
    (feature) => offer.capabilities[feature] && !lowerOffer?.capabilities[feature],
  );
  return [...baseFeatures, ...addedFeatures.map((feature) => plansText.features[feature])];
}

export function describeRenewal(entitlement: Schemas['EntitlementResponse']): string {
  const { plan, renewalPlan, expiresAt } = entitlement;
  const date = formatLongDate(expiresAt);
  if (renewalPlan === null) return plansText.endsOn(date);
  if (renewalPlan === plan) return plansText.renewsOn(date);
  return plansText.changesOn(plansText.planNames[renewalPlan], date);
}

export function describeCurrentPlan(overview: PlanOverview): string {
  const { currentPlan, entitlement, freeCapabilities } = overview;
  if (currentPlan === 'none') {
    return plansText.freeStatus(plansText.signalAllowance(freeCapabilities.dailySignalLimit));
  }
  const status = plansText.currentStatus(plansText.planNames[currentPlan]);
  return entitlement?.status === 'active' ? `${status} ${describeRenewal(entitlement)}` : status;
}

export function describePaymentProblem({ entitlement }: PlanOverview): string | null {
  if (entitlement?.status === 'grace_period') {
    return plansText.gracePeriod(formatLongDate(entitlement.expiresAt));
  }
  if (entitlement?.status === 'on_hold') {
    return plansText.onHold(plansText.planNames[entitlement.plan]);
  }
  return entitlement?.status === 'pending' ? plansText.awaitingPayment : null;
}

/** The store may yet charge for such a subscription, so a second one could be billed beside it. */
export function isAwaitingPayment({ entitlement }: PlanOverview): boolean {
  if (entitlement?.status === 'on_hold') return entitlement.renewalPlan !== null;
  return entitlement?.status === 'pending';
}

/** Returns why nothing can be bought from deviceStore, or null if it can. */
export function describePurchaseBlock(
  { entitlement, unavailableStores }: PlanOverview,
  deviceStore: Schemas['Store'],
): string | null {
  if (unavailableStores.includes(deviceStore)) return plansText.storeUnavailable;
  // One store cannot replace the other's subscription, so the user would pay for both.
  if (entitlement?.renewalPlan && entitlement.store !== deviceStore) {
    return plansText.otherStore(plansText.storeNames[entitlement.store]);
  }
  return null;
}
