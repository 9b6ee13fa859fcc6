import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { showToast, type Toast } from '@/components';
import { plansText } from '@/i18n/plans';
import { useVerifyPurchase } from '@/query/plans';
import { useServices } from '@/services/services-context';

import { describeRenewal } from './plan-descriptions';

type Plan = Schemas['Plan'];
type PlanOverview = Schemas['PlanOverview'];

function describeResult(plan: Plan, { currentPlan, entitlement }: PlanOverview): Toast {
  if (currentPlan === plan) {
    return { kind: 'success', message: plansText.currentStatus(plansText.planNames[plan]) };
  }
  if (entitlement?.status === 'active' && entitlement.renewalPlan === plan) {
    return { kind: 'success', message: describeRenewal(entitlement) };
  }
  return { kind: 'info', message: plansText.awaitingPayment };
}

function describeFailure(error: Error): string {
  if (!(error instanceof ApiError)) return plansText.purchaseFailed;
  // The store has charged by now, so an outage must not read as a failed purchase.
  const isOutage = error.status === null || error.status >= 500;
  return isOutage ? plansText.unconfirmedPurchase : error.message;
}

export function useSubscribe({ accountToken, currentPlan, offers }: PlanOverview) {
  const { billing } = useServices();
  const { mutateAsync: verifyPurchase } = useVerifyPurchase();
  const getPlanLevel = (plan: Plan) => offers.findIndex((offer) => offer.plan === plan);

  return useMutation({
    async mutationFn({ plan, productId }: Schemas['PlanOffer']) {
      const isUpgrade = getPlanLevel(plan) > getPlanLevel(currentPlan);
      const outcome = await billing.purchase(productId, { accountToken, isUpgrade });
      if (outcome.status === 'purchased') {
        showToast(describeResult(plan, await verifyPurchase(outcome.purchase)));
      } else if (outcome.status === 'awaitingApproval') {
        showToast({ kind: 'info', message: plansText.awaitingPayment });
      }
    },
    onError: (error) => showToast({ kind: 'error', message: describeFailure(error) }),
  });
}
