import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { commonText } from '@/i18n/common';
import { storyText } from '@/i18n/season';
import { formatNumber } from '@/lib/format-number';
import {
  storyLayout,
  type StoryPalette,
  storyPalettes,
  type StoryStyle,
} from '@/theme/reward-tokens';

import { formatCalendarDate } from './format-calendar-date';
import { Medal } from './Medal';
import {
  DecisionTile,
  StoryBackdrop,
  StoryContext,
  StoryMark,
  StoryStat,
  StoryText,
} from './story-parts';

type Props = { summary: Schemas['DaySummary']; storyStyle: StoryStyle; width: number };

/** The Share Day image, laid out at any width. */
export function StoryCard({ summary, storyStyle, width }: Props) {
  const { ownEntry } = summary;
  const palette = storyPalettes[storyStyle];
  const scale = width / storyLayout.width;
  const styles = createStyles(palette, scale);

  return (
    <StoryContext value={{ palette, scale }}>
      <View style={styles.card} testID={`story-${storyStyle}`}>
        <StoryBackdrop />
        <View style={styles.spreadRow}>
          <View style={styles.row}>
            <View style={styles.logo}>
              <StoryMark shape="check" size={48} color="onHighlight" />
            </View>
            <StoryText variant="title">{storyText.appName}</StoryText>
          </View>
          <View style={styles.modeBadge}>
            <StoryText variant="label">{commonText.modeBadge[summary.mode]}</StoryText>
          </View>
        </View>

        <View style={styles.introduction}>
          <View style={styles.row}>
            <StoryText variant="label" color="textSecondary" numberOfLines={1}>
              {formatCalendarDate(summary.date, { weekday: 'long' })} · {ownEntry.displayName}
            </StoryText>
            {ownEntry.badge && <Medal badge={ownEntry.badge} size={46 * scale} />}
          </View>
          <StoryText variant="headline">
            {storyText.headline(summary.approvedCount + summary.skippedCount)}
          </StoryText>
        </View>

        <View style={styles.tiles}>
          <DecisionTile decision="skipped" count={summary.skippedCount} />
          <DecisionTile decision="approved" count={summary.approvedCount} />
        </View>

        <View style={styles.spreadRow}>
          <StoryStat value={`+${summary.xpEarned}`} label={storyText.xpToday} />
          <StoryStat
            value={`${summary.completedTaskCount}/${summary.taskCount}`}
            label={storyText.dailyTasks}
          />
          <StoryStat value={`#${formatNumber(ownEntry.rank)}`} label={summary.seasonName} />
        </View>

        <StoryText variant="footnote" color="textSecondary">
          {storyText.disclosure}
        </StoryText>
      </View>
    </StoryContext>
  );
}

function createStyles(palette: StoryPalette, scale: number) {
  return StyleSheet.create({
    card: {
      width: storyLayout.width * scale,
      height: storyLayout.height * scale,
      paddingTop: storyLayout.topMargin * scale,
      paddingBottom: storyLayout.bottomMargin * scale,
      paddingHorizontal: storyLayout.sideMargin * scale,
      justifyContent: 'space-between',
      overflow: 'hidden',
      backgroundColor: palette.background,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 20 * scale },
    spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    logo: {
      padding: 12 * scale,
      borderRadius: storyLayout.badgeRadius * scale,
      backgroundColor: palette.highlight,
    },
    modeBadge: {
      paddingHorizontal: 24 * scale,
      paddingVertical: 10 * scale,
      borderRadius: storyLayout.badgeRadius * scale,
      backgroundColor: palette.surface,
    },
    introduction: { gap: 12 * scale },
    tiles: { flexDirection: 'row', justifyContent: 'center', marginVertical: 24 * scale },
  });
}
