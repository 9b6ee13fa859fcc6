import { formatCount } from '@/lib/format-count';
import { formatNumber } from '@/lib/format-number';

const formatXp = (xp: number) => `${formatNumber(xp)} XP`;

export const seasonText = {
  title: 'Season',
  xp: formatXp,
  earnedXp: (xp: number) => `+${formatXp(xp)}`,
  subtitle: (date: string) => `Ends ${date} · ranked on activity, never on money`,
  standing: (xp: number, rank: number) => `${formatXp(xp)} · Rank ${formatNumber(rank)}`,
  xpToTier: (xp: number, tierNumber: number) => `${formatXp(xp)} to tier ${tierNumber}`,
  allTiersUnlocked: 'Every tier unlocked',
  tierProgress: 'Progress to the next tier',
  tierLabel: (reward: string, xp: number, isUnlocked: boolean) =>
    `${reward}, ${isUnlocked ? 'unlocked' : `unlocks at ${formatXp(xp)}`}`,
  badges: { bronze: 'Bronze badge', silver: 'Silver badge', gold: 'Gold badge' },
  seasonUnavailable: 'Couldn’t load the season.',

  leaderboard: 'Leaderboard',
  you: 'You',
  unranked: '—',
  emptyLeaderboard: {
    title: 'Nobody has XP yet',
    message: 'Review a proposal or finish a daily task to get on the board.',
    action: 'See today’s tasks',
  },
  leaderboardUnavailable: 'Couldn’t load the leaderboard.',
  rules:
    'Approving and skipping earn the same XP, and profit earns none. XP and rewards start again each season.',

  dailyTasks: 'Daily tasks',
  doneCount: (doneCount: number, taskCount: number) => `${doneCount} of ${taskCount} done`,
  taskTitles: {
    open_app: 'Open the app',
    review_signal: 'Review signals',
    check_positions: 'Check your positions',
    share_day: 'Share your day',
  },
  taskDone: 'Done',
  taskProgress: (progress: number, target: number, xp: number) =>
    `${progress}/${target} · +${formatXp(xp)}`,
  tasksUnavailable: 'Couldn’t load today’s tasks.',
};

export const storyText = {
  shareDay: 'Share Day',
  shareFailed: 'Couldn’t share your day',
  appName: 'Sayso',
  headline: (decisionCount: number) =>
    decisionCount === 0
      ? 'Watching the market.\nNo decisions yet.'
      : `${formatCount(decisionCount, 'proposal')}.\nI had the last word.`,
  approved: 'approved',
  skipped: 'skipped',
  xpToday: 'XP today',
  dailyTasks: 'Daily tasks',
  disclosure:
    'Sayso is a software tool, not a broker or adviser, and gives no financial advice. Trading carries risk, including loss of principal.',

  styleTitle: 'Story card',
  styleHint: 'Choose how your Share Day image looks. It never shows money.',
  previewsUnavailable: 'Couldn’t load the previews.',
  styleNames: { classic: 'Classic', dusk: 'Dusk', frost: 'Frost', midnight: 'Midnight' },
};
