export const onboardingText = {
  slides: {
    scan: {
      title: 'Ideas, with reasons',
      body: 'Sayso scans US stocks every minute, proposes trades and shows you why.',
    },
    swipe: {
      title: 'You make every call',
      body: 'Swipe right to approve, left to skip. Nothing is bought without your approval.',
    },
    stop: {
      title: 'A stop on every position',
      body: 'Each order goes to your own brokerage with a stop, which sells if the price falls to it.',
    },
  },
  illustration: {
    symbol: 'ACME',
    setup: 'Breakout',
    reasons: ['Volume 2.4× usual', 'Ahead of the market'],
    order: 'Buy 13 shares',
    timeLeft: '4:12',
    approve: 'Approve',
    entry: 'Entry',
    stop: 'Stop',
    proposal: 'Buy 13 ACME?',
    proposalDetail: 'Proposed, with reasons',
    approval: 'You approved',
    approvalDetail: 'Only then is it ordered',
    stopStatus: 'Stop is working',
    stopLocation: 'At your brokerage',
  },
  progress: (slideNumber: number, slideCount: number) => `Slide ${slideNumber} of ${slideCount}`,
  next: 'Next',
  skip: 'Skip',
  getStarted: 'Get started',
};

export const disclosureText = {
  title: 'Before you start',
  subtitle: 'Sayso proposes trades. You decide on every one.',
  tool: {
    title: 'A software tool',
    subtitle: 'Sayso is not a broker or an adviser, and gives no financial advice.',
  },
  funds: {
    title: 'Your money stays with your brokerage',
    subtitle: 'We never hold funds. Disconnect at any time.',
  },
  risk: {
    title: 'Trading carries risk',
    subtitle: 'You can lose money, including your principal. A stop can fill below its price.',
  },
  acknowledge: 'I understand',
  continue: 'Continue',
};
