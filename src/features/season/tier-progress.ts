import type { Schemas } from '@/api/types';

type TierProgress = {
  /** From 0 at the last unlocked tier to 1 at the next. */
  fraction: number;
  nextTier: { number: number; remainingXp: number } | null;
};

export function computeTierProgress({ tiers, ownEntry }: Schemas['SeasonOverview']): TierProgress {
  const nextIndex = tiers.findIndex((tier) => !tier.isUnlocked);
  const nextXp = tiers[nextIndex]?.xp;
  if (nextXp === undefined) return { fraction: 1, nextTier: null };
  const previousXp = tiers[nextIndex - 1]?.xp ?? 0;
  return {
    fraction: (ownEntry.xp - previousXp) / (nextXp - previousXp),
    nextTier: { number: nextIndex + 1, remainingXp: nextXp - ownEntry.xp },
  };
}
