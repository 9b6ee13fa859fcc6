import type { Schemas } from '@/api/types';

import { createUser } from './account';

type Entitlement = Schemas['EntitlementResponse'];
type PlanOverview = Schemas['PlanOverview'];

function createOffer(plan: Schemas['Plan'], productId: string) {
  return { plan, productId, capabilities: createUser({ plan }).capabilities };
}

export function createPlanOverview(overrides: Partial<PlanOverview> = {}): PlanOverview {
  return {
    currentPlan: 'none',
    entitlement: null,
    freeCapabilities: createUser().capabilities,
    offers: [
      createOffer('signals', 'sayso.signals.monthly'),
      createOffer('trader', 'sayso.trader.monthly'),
      createOffer('traderPro', 'sayso.trader_pro.monthly'),
    ],
    unavailableStores: [],
    liveTradingAvailable: true,
    accountToken: 'user-1',
    ...overrides,
  };
}

export function createTraderOverview(overrides: Partial<Entitlement> = {}): PlanOverview {
  return createPlanOverview({
    currentPlan: 'trader',
    entitlement: {
      plan: 'trader',
      productId: 'sayso.trader.monthly',
      source: 'store',
      store: 'app_store',
      status: 'active',
      expiresAt: '2027-02-11T15:30:00Z',
      renewalPlan: 'trader',
      ...overrides,
    },
  });
}
