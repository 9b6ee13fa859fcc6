import type { TradingMode } from '@/api/types';
import { formatCount } from '@/lib/format-count';
import { formatNumber } from '@/lib/format-number';

export const positionsText = {
  title: 'Positions',
  detailTitle: 'Position',
  unrealizedPl: 'Unrealised P/L',
  realizedPl: 'Realised P/L',
  holding: (qty: number, price: string) => `${formatNumber(qty)} at ${price}`,

  empty: {
    title: 'No open positions',
    message: 'A trade you approve appears here with its stop as soon as it fills.',
    action: 'Review proposals',
  },

  otherMode: {
    openCount: (count: number, mode: TradingMode) =>
      `${formatCount(count, `${mode} position`)} open`,
    hint: 'View without switching mode',
    back: (mode: TradingMode) => `Back to ${mode} positions`,
  },

  summary: {
    allProtected: (count: number) =>
      count === 1
        ? 'Your position has a working stop'
        : `All ${count} positions have a working stop`,
    someProtected: (protectedCount: number, count: number) =>
      `${protectedCount} of ${formatCount(count, 'stop')} confirmed`,
    inProgress: 'An order is in progress at your brokerage',
    needsAttention: (count: number) =>
      `${formatCount(count, 'position needs', 'positions need')} your attention`,
    checkSymbols: (symbols: string[]) => `Open ${symbols.join(', ')} for details`,
    checked: (age: string) => `Checked with your brokerage ${age}`,
  },

  badge: {
    pending: 'Placing stop',
    closing: 'Selling',
    unprotected: 'No stop',
    unmonitored: 'Read-only',
    queued: 'Sale queued',
    alert: 'Needs attention',
  },

  protection: {
    working: 'Stop is working at your brokerage',
    workingDetail: (price: string) => `Sells if the price falls to ${price}`,
    raised: (price: string, time: string) => `Raised from ${price} · ${time}`,
    raising: (price: string) => `Raising it to ${price}`,
    pending: 'Placing the stop',
    pendingDetail: 'Waiting for your brokerage to confirm it',
    unprotected: 'No working stop',
    unprotectedDetail: 'Sayso is placing it again',
    closing: 'Selling at the market price',
    closingDetail: 'Waiting for the fill',
    queued: 'Sells at the next open',
    queuedDetail: (time: string) => `The market opens ${time}. Your stop stays until then.`,
    unmonitored: 'Brokerage not connected',
    unmonitoredDetail:
      'Your shares and stops remain there. Sayso can’t check or change them until you reconnect.',
    reconnect: 'Reconnect brokerage',
  },

  sinceEntry: 'since entry',
  chartRange: 'Chart range',
  ranges: { '1h': '1H', '1d': '1D', '1w': '1W', since_entry: 'Since entry' },
  chartFailed: 'Couldn’t load the chart.',
  shares: 'Shares',
  sharesSold: 'Shares sold',
  marketValue: 'Market value',
  atStop: 'At stop',
  averageEntry: 'Average entry',
  exitPrice: 'Exit price',
  lastStop: 'Last stop',
  opened: 'Opened',
  closed: 'Closed',
  released: 'Managed until',
  viewProposal: 'Why this was proposed',

  protectiveExit: {
    title: 'Protective exit',
    subtitle: 'Raises the stop as the price rises',
    locked: 'Raises the stop as the price rises. Needs Trader Pro.',
    failed: 'Couldn’t change the protective exit',
  },

  raiseStop: {
    title: 'Raise stop',
    marketClosed: 'Available while the market is open',
    sheetTitle: (symbol: string) => `Raise the stop on ${symbol}`,
    currentStop: 'Current stop',
    currentPrice: 'Current price',
    field: 'New stop price',
    hint: 'A stop only moves up, so you can’t lower it again.',
    required: 'Enter the new stop price.',
  },

  release: {
    title: 'Stop managing',
    subtitle: 'Handle the shares yourself',
    confirmTitle: (symbol: string) => `Stop managing ${symbol}?`,
    consequence:
      'Nothing is sold. The shares and any working stop stay at your brokerage, and Sayso no longer watches, replaces or raises that stop. You can’t undo this.',
  },

  close: {
    action: 'Close Position',
    confirmTitle: (qty: number, symbol: string) => `Sell ${formatNumber(qty)} ${symbol}?`,
    consequence:
      'This cancels the stop and sells at the market price, which can differ from the one shown.',
    queuedConsequence: (time: string) =>
      `The market is closed. Your stop stays in place, and the shares are sold at the market price when it opens ${time}. You can cancel until then.`,
    estimatedPl: 'Estimated P/L',
    confirm: 'Sell now',
    confirmQueued: 'Sell at the open',
    cancel: 'Cancel sale',
    cancelFailed: 'Couldn’t cancel the sale',
  },

  exitReasons: {
    stop_triggered: 'Stop triggered',
    closed_by_user: 'Closed by you',
    stop_not_attached: 'Sold because the stop couldn’t be attached',
    price_below_stop: 'Sold because the price was already below the stop',
    sold_elsewhere: 'Sold outside Sayso',
    released: 'The shares are at your brokerage, for you to manage',
  },
  closedTitle: 'Position closed',
  releasedTitle: 'No longer managed',
};
