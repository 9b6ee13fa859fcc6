export const limitsText = {
  title: 'Limits',
  introduction: 'Limits hold back new proposals and buys. Your stops and exits never pause.',
  saveFailed: 'Your change wasn’t saved',

  pause: { title: 'Pause proposals', subtitle: 'Until you turn this off' },

  risk: {
    title: 'Risk',
    account: { paper: 'Paper account', live: 'Live account' },
    positions: 'Open positions',
    positionsHint: 'Most held at once',
    positionsUsage: (count: number, limit: number) => `${count} of ${limit} open`,
    dailyLoss: 'Daily loss',
    dailyLossHint: 'Percent of equity',
    dailyLossUsage: (loss: string, limit: string) => `${loss} of ${limit} today`,
    dailyLossEffect:
      'When the day’s realised losses reach the limit, proposals pause until the next trading day.',
  },

  schedule: {
    title: 'Schedule',
    allHours: 'All market hours',
    chosenHours: 'Your hours',
    range: (start: string, end: string) => `${start} to ${end}`,
    timeZone: (city: string) => `${city} time`,
    explanation: (city: string) =>
      `Nothing is proposed outside these hours (${city} time), so nothing expires while you’re away.`,
    sheetTitle: 'When can proposals arrive?',
    presetsLabel: 'Part of the trading day',
    presets: { all: 'All day', early: 'Early', middle: 'Middle', late: 'Late' },
    start: 'From',
    startLabel: 'start time',
    end: 'Until',
    endLabel: 'end time',
  },

  muted: {
    title: 'Muted symbols',
    add: 'Mute a symbol',
    addHint: 'It won’t be proposed to you',
    unmute: (symbol: string) => `Unmute ${symbol}`,
    searchLabel: 'Symbol or company',
    alreadyMuted: 'Muted',
    noMatch: (query: string) => `Sayso doesn’t scan “${query}”, so there is no need to mute it.`,
    moreMatches: (count: number) => `Type to search ${count} more.`,
  },
};
