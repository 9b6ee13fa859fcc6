import { formatCount } from '@/lib/format-count';

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  loading: 'Loading',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  increase: (label: string) => `Increase ${label}`,
  decrease: (label: string) => `Decrease ${label}`,

  modeBadge: { paper: 'PAPER', live: 'LIVE' },
  realMoneyBadge: 'LIVE · REAL MONEY',

  offline: 'Offline',
  lastUpdated: (time: string) => `last updated ${time}`,
  brokerageUnreachable: 'can’t reach your brokerage',
  loadErrorTitle: 'Couldn’t load this',
  loadErrorMessage: 'Check your connection and try again.',

  priceChart: (symbol: string) => `${symbol} price chart`,
  chartUnavailable: 'No prices to chart yet',
  entryLevel: (price: string) => `Entry ${price}`,
  stopLevel: (price: string) => `Stop ${price}`,

  today: 'Today',
  yesterday: 'Yesterday',
  todayAt: (time: string) => `today at ${time}`,
  tomorrowAt: (time: string) => `tomorrow at ${time}`,
  weekdayAt: (weekday: string, time: string) => `${weekday} at ${time}`,
  justNow: 'just now',
  secondsAgo: (count: number) => `${count}\u00A0s\u00A0ago`,
  minutesAgo: (count: number) => `${count}\u00A0min\u00A0ago`,
  hoursAgo: (count: number) => `${count}\u00A0h\u00A0ago`,
  daysAgo: (count: number) => `${formatCount(count, 'day')} ago`,
};
