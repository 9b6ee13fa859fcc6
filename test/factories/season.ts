import type { Schemas } from '@/api/types';

type TaskKind = Schemas['DailyTaskKind'];

const TIERS = [
  { xp: 100, reward: 'Bronze badge', badge: 'bronze', storyStyle: null },
  { xp: 250, reward: 'Dusk story card', badge: null, storyStyle: 'dusk' },
  { xp: 500, reward: 'Silver badge', badge: 'silver', storyStyle: null },
  { xp: 750, reward: 'Frost story card', badge: null, storyStyle: 'frost' },
  { xp: 1500, reward: 'Gold badge', badge: 'gold', storyStyle: null },
  { xp: 2500, reward: 'Midnight story card', badge: null, storyStyle: 'midnight' },
] as const;

const TASK_KINDS: TaskKind[] = ['open_app', 'review_signal', 'check_positions', 'share_day'];
const OWN_ENTRY = { rank: 68, displayName: 'maya', xp: 640, badge: 'silver' } as const;

export function createSeason(xp: number = OWN_ENTRY.xp): Schemas['SeasonOverview'] {
  return {
    id: '2027-Q1',
    name: 'Winter Season',
    startsAt: '2027-01-01T05:00:00Z',
    endsAt: '2027-04-01T04:00:00Z',
    lastDay: '2027-03-31',
    tiers: TIERS.map((tier) => ({ ...tier, isUnlocked: xp >= tier.xp })),
    ownEntry: { ...OWN_ENTRY, xp },
  };
}

export function createLeaderboard(): Schemas['Leaderboard'] {
  return {
    seasonId: '2027-Q1',
    entries: [
      { rank: 1, displayName: 'quietriver', xp: 1585, badge: 'gold' },
      { rank: 2, displayName: 'north_star', xp: 1520, badge: 'gold' },
      { rank: 3, displayName: 'Maximiliana Wickham', xp: 1377, badge: 'silver' },
      { rank: 4, displayName: 'bluejay', xp: 1290, badge: 'silver' },
      { rank: 5, displayName: 'Zoë', xp: 1204, badge: 'silver' },
      { rank: 6, displayName: 'maple42', xp: 1150, badge: 'silver' },
    ],
    ownEntry: OWN_ENTRY,
  };
}

export function createDailyProgress(doneKinds: TaskKind[] = []): Schemas['DailyProgressResponse'] {
  const tasks = TASK_KINDS.map((kind) => {
    const target = kind === 'review_signal' ? 3 : 1;
    const done = doneKinds.includes(kind);
    return { kind, target, progress: done ? target : target - 1, xpReward: 10, done };
  });
  return { date: '2027-01-12', tasks, xpEarned: 22 };
}

export function createDaySummary(): Schemas['DaySummary'] {
  return {
    date: '2027-01-12',
    mode: 'paper',
    approvedCount: 4,
    skippedCount: 7,
    completedTaskCount: 3,
    taskCount: 4,
    xpEarned: 87,
    seasonName: 'Winter Season',
    ownEntry: OWN_ENTRY,
  };
}

export function createSeasonRoutes() {
  return {
    'GET /season': createSeason(),
    'GET /leaderboard': createLeaderboard(),
    'GET /daily-tasks': createDailyProgress(['open_app']),
    'GET /day-summary': createDaySummary(),
    'POST /activity': createDailyProgress(),
  };
}
