import type { Schemas } from '@/api/types';

export type LiveBlock = 'unavailable' | 'plan' | 'email';

/** Returns the first unmet requirement of Live mode, to guide the user. The server enforces them. */
export function findLiveBlock(user: Schemas['UserRecord']): LiveBlock | null {
  if (!user.liveTradingAvailable) return 'unavailable';
  if (!user.capabilities.liveTrading) return 'plan';
  if (!user.emailVerified) return 'email';
  return null;
}
