import { formatCount } from '@/lib/format-count';
import { formatNumber } from '@/lib/format-number';

export const signalsText = {
  title: 'Signals',
  detailTitle: 'Proposal',
  stackPosition: (count: number) => `1 of ${count}`,

  approve: 'Approve',
  skip: 'Skip',
  releaseToApprove: 'Release to approve',
  releaseToReview: 'Release to review',
  releaseToSkip: 'Release to skip',
  connectToApprove: 'Connect to approve',

  buyShares: (qty: number) => `Buy ${formatCount(qty, 'share')}`,
  buySymbol: (qty: number, symbol: string) => `Buy ${formatNumber(qty)} ${symbol}`,
  approximateCost: (cost: string) => `about ${cost}`,
  sampleAccount: 'Sized for a $100,000 sample account',
  timeLeft: (countdown: string) => `${countdown} left to decide`,
  details: 'Details',

  entry: 'Entry',
  currentPrice: (price: string) => `now ${price}`,
  stop: 'Stop',
  stopDistance: (percent: string) => `${percent} below`,
  lossAtStop: 'Loss at stop',
  ofEquity: (percent: string) => `${percent} of equity`,
  estimatedCost: 'Estimated cost',
  buyingPowerAfter: 'Buying power after',

  why: 'Why?',
  whyTitle: 'Why this was proposed',
  factorDirection: { for: 'In favour', against: 'Against' },
  factorStrength: 'Influence on the score',
  confidence: 'Confidence',
  confidenceMeaning:
    'Confidence is the estimated chance that this trade avoids its stop and is ahead after five trading days, costs included. Values near 50% are normal.',
  riskNotice: 'A stop can fill below its price. Not financial advice.',

  size: {
    shares: 'Shares',
    stepperLabel: 'shares',
    maximum: (qty: number) => `Up to ${formatNumber(qty)}`,
    presets: 'Share of the proposed size',
    fullSize: 'Full',
    openRisk: 'Open risk after approval',
    openRiskMeaning: 'Your loss if every stop is hit',
    updateFailed: 'Couldn’t update the figures for this size.',
  },

  record: {
    title: 'Track record of this setup',
    summary: (winCount: number, sampleSize: number) =>
      `${formatNumber(winCount)} of ${formatNumber(sampleSize)} ended ahead · hypothetical`,
    tooShort: (sampleSize: number) =>
      `Not enough history · ${formatCount(sampleSize, 'result')} so far`,
  },

  liveConfirmation: (qty: number, symbol: string, entry: string, stop: string) =>
    `Buy ${formatNumber(qty)} ${symbol} at ~${entry}, stop ${stop}?`,
  liveConsequence:
    'This sends a market order to your brokerage, with the stop attached. A stop can fill below its price.',

  brokerage: {
    connect: 'Connect brokerage',
    connectReason: 'Needed to approve trades',
    reconnect: 'Reconnect brokerage',
    reconnectReason: 'Sayso’s access expired',
  },

  outcome: {
    sending: 'Sending to your brokerage',
    sent: 'Order sent',
    awaitingFill: 'Waiting for the fill',
    checking: 'Checking with your brokerage',
    checkingDetail: 'It hasn’t confirmed the order yet. Sayso never sends one twice.',
    filled: 'Filled',
    bought: (symbol: string) => `Bought ${symbol}`,
    boughtDetail: 'Follow it and its stop in Positions.',
    filledDetail: 'Your brokerage bought the shares.',
    skipped: 'Skipped',
    expired: 'Expired',
    rejected: 'Rejected',
    noOrder: 'No order was sent.',
    notSent: (symbol: string) => `No order sent for ${symbol}`,
    orderRejected: (symbol: string) => `${symbol} order rejected`,
    failed: {
      approve: (symbol: string) => `Couldn’t approve ${symbol}`,
      skip: (symbol: string) => `Couldn’t skip ${symbol}`,
    },
    unanswered: (symbol: string) => `No answer about ${symbol}`,
    unansweredDetail:
      'We can’t tell yet whether your approval arrived. Approving again never buys twice.',
  },

  viewPosition: 'View position',
  backToSignals: 'Back to Signals',
  checkAgain: 'Check again',
  checkAgainHint: 'If the setup still holds, you get a new proposal at the current price.',
  expiredToday: 'Expired today',

  empty: {
    title: 'No proposals right now.',
    message: 'The engine checks every minute while the market is open.',
    closedTitle: 'Market closed.',
    nextOpen: (time: string) => `It opens ${time}.`,
    stopsRemain: 'Your stops stay in place at your brokerage.',
    lastScan: (time: string, symbolCount: number) =>
      `Last scan ${time} · ${formatCount(symbolCount, 'symbol')} checked`,
    quotaUsage: (usedCount: number, limit: number) =>
      `${usedCount} of ${limit} free proposals used today`,
    reviewTrades: 'Review your trades',
    openLimits: 'Review limits',
    openPlans: 'See plans',
    openSettings: 'Open Settings',
  },
};
