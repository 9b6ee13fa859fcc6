import { formatCount } from '@/lib/format-count';

export const plansText = {
  title: 'Plans',
  planNames: { none: 'Free', signals: 'Signals', trader: 'Trader', traderPro: 'Trader Pro' },
  storeNames: { app_store: 'the App Store', play_store: 'Google Play' },

  freeStatus: (signalAllowance: string) => `You’re on Free: paper trading and ${signalAllowance}.`,
  currentStatus: (plan: string) => `You’re on ${plan}.`,
  renewsOn: (date: string) => `It renews on ${date}.`,
  endsOn: (date: string) => `It ends on ${date}.`,
  changesOn: (plan: string, date: string) => `It changes to ${plan} on ${date}.`,

  signalAllowance: (limit: number | null) =>
    limit === null ? 'Unlimited signals' : `${formatCount(limit, 'signal')} a day`,
  paperTrading: 'Paper trading',
  includesPlan: (plan: string) => `Everything in ${plan}`,
  features: {
    liveTrading: 'Live trading in your own account',
    trailing: 'Trailing protective exits',
    historyExport: 'Full history export',
  },
  perMonth: ' / month',
  subscribe: 'Subscribe',
  subscribeTo: (plan: string) => `Subscribe to ${plan}`,
  currentPlan: 'Current plan',
  startsAtRenewal: 'Starts at your next renewal',
  liveSetup: { title: 'Set up live trading', subtitle: 'Included in your plan' },

  restore: 'Restore Purchases',
  manage: 'Manage',
  renewalTerms: (store: string) =>
    `Plans renew monthly until cancelled, and are billed by ${store}. Cancel under Manage at least 24 hours before renewal. Paper trading stays free without a plan.`,

  gracePeriod: (date: string) => `Your last payment failed. Fix it by ${date} to keep your plan.`,
  onHold: (plan: string) => `${plan} is paused until the store receives a payment.`,
  awaitingPayment: 'Your plan starts once the store confirms the payment.',
  otherStore: (store: string) =>
    `You subscribed through ${store}. Change or cancel your plan there.`,
  storeUnavailable: 'Subscriptions aren’t available right now.',
  liveTradingUnavailable: 'Live trading isn’t available yet on any plan.',
  pricesUnavailable: 'Couldn’t load prices from the store.',

  purchaseFailed: 'The purchase didn’t go through, and your plan hasn’t changed. Try again.',
  unconfirmedPurchase:
    'We couldn’t confirm your purchase yet. Tap Restore Purchases to try again; you won’t be charged twice.',
  restored: (plan: string) => `${plan} restored.`,
  nothingToRestore: 'This store account has no active subscription.',
  restoreFailed: 'Couldn’t restore your purchases. Try again.',
};
