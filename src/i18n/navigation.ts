export const tabText = {
  today: 'Today',
  positions: 'Positions',
  signals: 'Signals',
  trades: 'Trades',
};
