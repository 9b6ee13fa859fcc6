import { formatCount } from '@/lib/format-count';

export const todayText = {
  title: 'Today',
  settings: 'Settings',

  equity: 'Account equity',
  today: 'today',
  equityChart: 'Account equity through the trading day',

  pendingProposals: (count: number) => `${formatCount(count, 'proposal')} waiting`,
  nextExpiry: (count: number, countdown: string) =>
    `${count === 1 ? 'It' : 'Next one'} expires in ${countdown}`,
  noProposals: 'No proposals waiting',
  scanning: 'The engine checks every minute',
  marketOpens: (time: string) => `The market opens ${time}`,
  proposalsUnavailable: 'Couldn’t load your proposals.',

  trackRecord: { title: 'Track record', subtitle: 'How past proposals turned out' },
};
