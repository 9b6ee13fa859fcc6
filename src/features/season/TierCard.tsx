import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, IconCircle, ProgressBar, SplitRow, Text } from '@/components';
import { seasonText } from '@/i18n/season';
import { opacities, spacing } from '@/theme';

import { Medal } from './Medal';
import { StoryStyleSheet } from './StoryStyleSheet';
import { computeTierProgress } from './tier-progress';

type Props = { season: Schemas['SeasonOverview'] };

const MEDAL_SIZE = 36;
const MIN_TIER_WIDTH = 72;

function TierIcon({ tier }: { tier: Schemas['SeasonTier'] }) {
  if (!tier.isUnlocked) return <IconCircle icon="lock" />;
  if (tier.badge) return <Medal badge={tier.badge} size={MEDAL_SIZE} />;
  return <IconCircle icon="image" tone="accent" />;
}

export function TierCard({ season }: Props) {
  const { fontScale } = useWindowDimensions();
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const { fraction, nextTier } = computeTierProgress(season);

  return (
    <Card>
      <SplitRow>
        <Text variant="title" tabular testID="season-xp">
          {seasonText.xp(season.ownEntry.xp)}
        </Text>
        <Text variant="label" color="textSecondary">
          {nextTier
            ? seasonText.xpToTier(nextTier.remainingXp, nextTier.number)
            : seasonText.allTiersUnlocked}
        </Text>
      </SplitRow>
      <ProgressBar progress={fraction} label={seasonText.tierProgress} />
      <View style={styles.tiers}>
        {season.tiers.map((tier) => (
          <Pressable
            key={tier.xp}
            role={tier.storyStyle ? 'button' : undefined}
            aria-label={seasonText.tierLabel(tier.reward, tier.xp, tier.isUnlocked)}
            onPress={tier.storyStyle && (() => setIsChoosingStyle(true))}
            style={({ pressed }) => [
              styles.tier,
              { minWidth: MIN_TIER_WIDTH * fontScale },
              pressed && tier.storyStyle && styles.pressed,
            ]}
          >
            <TierIcon tier={tier} />
            <Text variant="label" weight="semibold" style={styles.tierXp}>
              {seasonText.xp(tier.xp)}
            </Text>
            <Text variant="label" color="textSecondary" align="center">
              {tier.reward}
            </Text>
          </Pressable>
        ))}
      </View>
      <StoryStyleSheet
        visible={isChoosingStyle}
        tiers={season.tiers}
        onDismiss={() => setIsChoosingStyle(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tier: { flexGrow: 1, width: '33%', alignItems: 'center' },
  tierXp: { marginTop: spacing.xs },
  pressed: { opacity: opacities.pressed },
});
