import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components';
import { storyText } from '@/i18n/season';
import { useDaySummary, useReportActivity } from '@/query/activity';
import { useServices } from '@/services/services-context';
import { storyLayout } from '@/theme/reward-tokens';

import { StoryCard } from './StoryCard';
import { useStoryStyle } from './use-story-style';

type PendingStory = { summary: Schemas['DaySummary']; onLayout: () => void };

// At this width the capture has the story's exact pixel size on every screen density.
const STORY_WIDTH = storyLayout.width / PixelRatio.get();

/** The caller renders offscreenStory outside any scroll view. It is null except during a share. */
export function useShareDay() {
  const { files } = useServices();
  const storyStyle = useStoryStyle();
  const { refetch: fetchSummary } = useDaySummary({ enabled: false });
  const { mutate: reportActivity } = useReportActivity();
  const storyRef = useRef<View>(null);
  const [story, setStory] = useState<PendingStory | null>(null);

  const mutation = useMutation({
    async mutationFn() {
      const { data: summary } = await fetchSummary({ throwOnError: true });
      if (!summary) return;
      await new Promise<void>((resolve) => setStory({ summary, onLayout: () => resolve() }));
      await files.sharePng(await captureRef(storyRef, { format: 'png' }));
    },
    onSuccess: () => reportActivity('share_day'),
    onError: (error) =>
      showToast({ kind: 'error', message: storyText.shareFailed, detail: getErrorMessage(error) }),
    onSettled: () => setStory(null),
  });

  const offscreenStory = story && (
    <View
      ref={storyRef}
      collapsable={false}
      aria-hidden
      onLayout={story.onLayout}
      testID="offscreen-story"
      style={styles.offscreen}
    >
      <StoryCard summary={story.summary} storyStyle={storyStyle} width={STORY_WIDTH} />
    </View>
  );

  function shareDay() {
    if (!mutation.isPending) mutation.mutate();
  }

  return { shareDay, isSharing: mutation.isPending, offscreenStory };
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -STORY_WIDTH, width: STORY_WIDTH },
});
