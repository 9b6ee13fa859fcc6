import { useSeason } from '@/query/activity';
import { usePreferencesStore } from '@/stores/preferences-store';
import type { StoryStyle } from '@/theme/reward-tokens';

/** The style that the user chose, while it is unlocked. Otherwise the highest unlocked one. */
export function useStoryStyle(): StoryStyle {
  const preferredStyle = usePreferencesStore((state) => state.storyStyle);
  const tiers = useSeason().data?.tiers ?? [];
  if (preferredStyle === 'classic') return 'classic';
  const unlockedStyles = tiers.flatMap((tier) => (tier.isUnlocked && tier.storyStyle) || []);
  return (
    unlockedStyles.find((style) => style === preferredStyle) ?? unlockedStyles.at(-1) ?? 'classic'
  );
}
