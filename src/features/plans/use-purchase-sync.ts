import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useVerifyPurchase } from '@/query/plans';
import { useCanReachServer } from '@/query/use-can-reach-server';
import { useServices } from '@/services/services-context';

/**
 * Submits purchases that the server may not have: an interrupted verification, a delayed payment,
 * a resubscription in the store's own app. A failure is silent, and repeats at the next foreground.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const canReachServer = useCanReachServer();
  const { mutate: submitPurchase, mutateAsync: verifyPurchase } = useVerifyPurchase();
  const verifiedPurchaseIdRef = useRef<string>(null);

  const { mutate: syncCurrentPurchase } = useMutation({
    async mutationFn() {
      const purchase = await billing.currentEntitlement();
      if (!purchase || purchase.id === verifiedPurchaseIdRef.current) return;
      await verifyPurchase(purchase);
      if (!purchase.isPending) verifiedPurchaseIdRef.current = purchase.id;
    },
  });

  useEffect(() => {
    if (canReachServer) syncCurrentPurchase();
  }, [canReachServer, syncCurrentPurchase]);

  useEffect(() => billing.onPurchaseUpdate(submitPurchase), [billing, submitPurchase]);
}
