import { Pressable, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, SectionState, Sheet, Text } from '@/components';
import { seasonText, storyText } from '@/i18n/season';
import { useDaySummary } from '@/query/activity';
import { usePreferencesStore } from '@/stores/preferences-store';
import { opacities, radii, spacing, useTheme } from '@/theme';
import { storyPalettes, type StoryStyle } from '@/theme/reward-tokens';

import { StoryCard } from './StoryCard';
import { useStoryStyle } from './use-story-style';

type Props = { visible: boolean; tiers: Schemas['SeasonTier'][]; onDismiss: () => void };

const STORY_STYLES = Object.keys(storyPalettes) as StoryStyle[];
const PREVIEW_WIDTH = 126;
const SKELETON_HEIGHT = 540;

export function StoryStyleSheet({ visible, tiers, onDismiss }: Props) {
  const { colors } = useTheme();
  const summaryQuery = useDaySummary({ enabled: visible });
  const selectedStyle = useStoryStyle();
  const setStoryStyle = usePreferencesStore((state) => state.setStoryStyle);

  function renderOption(storyStyle: StoryStyle, summary: Schemas['DaySummary']) {
    const name = storyText.styleNames[storyStyle];
    const lockedTier = tiers.find((tier) => tier.storyStyle === storyStyle && !tier.isUnlocked);
    const isSelected = storyStyle === selectedStyle;
    return (
      <Pressable
        key={storyStyle}
        role="radio"
        aria-checked={isSelected}
        aria-label={lockedTier ? seasonText.tierLabel(name, lockedTier.xp, false) : name}
        disabled={lockedTier !== undefined}
        onPress={() => setStoryStyle(storyStyle)}
        style={({ pressed }) => [styles.option, pressed && styles.pressed]}
      >
        <View style={[styles.outline, { borderColor: isSelected ? colors.accent : colors.border }]}>
          <View aria-hidden style={styles.preview}>
            <StoryCard summary={summary} storyStyle={storyStyle} width={PREVIEW_WIDTH} />
          </View>
        </View>
        <View style={styles.caption}>
          {lockedTier && <Icon name="lock" size="sm" />}
          {isSelected && <Icon name="check" size="sm" color="accent" />}
          <Text variant="label" weight="medium" color={lockedTier ? 'textSecondary' : 'text'}>
            {lockedTier ? `${name} · ${seasonText.xp(lockedTier.xp)}` : name}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title={storyText.styleTitle}>
      <Text color="textSecondary">{storyText.styleHint}</Text>
      <SectionState
        query={summaryQuery}
        skeletonHeight={SKELETON_HEIGHT}
        errorMessage={storyText.previewsUnavailable}
      >
        {(summary) => (
          <View role="radiogroup" style={styles.options}>
            {STORY_STYLES.map((storyStyle) => renderOption(storyStyle, summary))}
          </View>
        )}
      </SectionState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  option: { width: '50%', alignItems: 'center', gap: spacing.sm },
  outline: { padding: spacing.xxs, borderWidth: spacing.xxs, borderRadius: radii.card },
  preview: { borderRadius: radii.banner, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
});
