import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { showToast } from '@/components';
import { plansText } from '@/i18n/plans';
import { useVerifyPurchase } from '@/query/plans';
import { useServices } from '@/services/services-context';

export function useRestorePurchases() {
  const { billing } = useServices();
  const { mutateAsync: verifyPurchase } = useVerifyPurchase();

  return useMutation({
    async mutationFn() {
      const purchase = await billing.restore();
      return purchase ? (await verifyPurchase(purchase)).currentPlan : 'none';
    },
    onSuccess(plan) {
      if (plan === 'none') showToast({ kind: 'info', message: plansText.nothingToRestore });
      else showToast({ kind: 'success', message: plansText.restored(plansText.planNames[plan]) });
    },
    onError(error) {
      const message = error instanceof ApiError ? error.message : plansText.restoreFailed;
      showToast({ kind: 'error', message });
    },
  });
}
