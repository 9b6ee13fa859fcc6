export const brokerText = {
  headerTitle: 'Connect brokerage',
  title: 'Connect your brokerage',
  subtitle: 'Orders go to your own Alpaca account. Sayso never holds your money.',
  modeLabel: 'Trading mode',
  modes: {
    paper: { title: 'Paper', subtitle: 'Simulated money · Free' },
    live: { title: 'Live', subtitle: 'Real money · Trader plan' },
  },
  noticeTitle: 'What you’re allowing',
  connect: 'Connect',
  skip: 'Skip',
  optionalConnection: {
    title: 'Disconnect at any time',
    subtitle: 'Without a brokerage you can view proposals, but not approve them.',
  },
  accessDenied: 'Alpaca didn’t grant access, so nothing was connected.',

  liveBlocks: {
    unavailable: 'Live trading isn’t available yet. Paper trading works as usual.',
    plan: 'Live trading needs Trader or Trader Pro.',
    email: 'Verify your email first, so we can alert you if a stop needs attention.',
  },
  seePlans: 'See plans',
  verifyEmail: 'Verify email',
  liveConfirmation: {
    title: 'Trade with real money?',
    message:
      'Each proposal you approve will buy real shares in your brokerage account. You can lose money, and a stop can fill below its price.',
    confirmLabel: 'Use real money',
  },

  connectedTitle: 'Brokerage connected',
  connectedMessage: {
    paper: 'This account uses simulated money. Nothing is bought until you approve it.',
    live: 'This account uses real money. Nothing is bought until you approve and confirm it.',
  },
  equity: 'Account equity',
  buyingPower: (amount: string) => `${amount} buying power`,
};
