import type { TradingMode } from '@/api/types';
import { formatCount } from '@/lib/format-count';

const MODE_NAMES = { paper: 'Paper', live: 'Live' };

export const settingsText = {
  title: 'Settings',
  saveFailed: 'That setting wasn’t saved',

  displayName: 'Display name',
  editName: 'Change your name',
  displayNameHint: 'Shown on the leaderboard',
  displayNameRule: '3 to 20 characters, visible to everyone.',
  displayNameSaved: 'Display name saved',
  discardName: {
    title: 'Discard your new name?',
    message: 'It hasn’t been saved yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  emailVerified: 'Email verified',
  verifyEmail: 'Verify your email',
  plan: 'Plan',

  brokerage: 'Brokerage',
  activeMode: (mode: TradingMode) => `${MODE_NAMES[mode]} mode`,
  accountName: (brokerageName: string, suffix: string) => `${brokerageName} ••${suffix}`,
  connected: (equity: string) => `Connected · ${equity}`,
  accessExpired: 'Access expired. Tap to reconnect.',
  notConnected: 'Not connected',
  notConnectedHint: 'Proposals are view\u2011only',
  connect: 'Connect brokerage',

  trading: 'Trading',
  limits: { title: 'Limits', subtitle: 'Pause, daily loss and hours' },
  trackRecord: { title: 'Track record', subtitle: 'How past proposals turned out' },
  protectiveExits: {
    title: 'Protective exits',
    subtitle: 'New positions raise their stop as the price rises',
  },
  protectiveExitsLocked: 'Every plan gets a stop. Trader Pro also raises it as the price rises.',

  notifications: 'Notifications',
  proposals: { title: 'Proposals', subtitle: 'When the engine proposes a trade' },
  tradeAlerts: { title: 'Trade alerts', subtitle: 'Fills, exits and stop warnings' },
  alertsMailed: 'Warnings about a stop are always emailed too.',
  alertsNotMailed: 'Verify your email to get stop warnings there too.',

  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },

  disclosure: 'Disclosure',
  account: 'Account',
  version: (version: string) => `Sayso ${version}`,
};

export const modeSwitchText = {
  action: (mode: TradingMode) => `Switch to ${MODE_NAMES[mode]}`,
  hints: { paper: 'Trade with simulated money', live: 'Trade with real money' },
  liveBlocks: {
    unavailable: 'Not available yet',
    plan: 'Needs Trader or Trader Pro',
    email: 'Needs a verified email',
  },
  paperConfirmation: {
    title: 'Switch to Paper?',
    message: 'Proposals you approve from now on will use simulated money.',
    confirmLabel: 'Switch to Paper',
  },
  consequence:
    'Waiting proposals are withdrawn. Sayso keeps watching open positions in both modes.',
  switched: (mode: TradingMode) => `Switched to ${MODE_NAMES[mode]}`,
};

export const disconnectText = {
  action: 'Disconnect',
  actionForMode: (mode: TradingMode) => `Disconnect ${MODE_NAMES[mode]}`,
  title: (mode: TradingMode) => `Disconnect your ${mode} account?`,
  message: (brokerageName: string) =>
    `Your positions and their stops stay at ${brokerageName}, but Sayso no longer watches them.\n\nWaiting proposals are withdrawn, and queued sales and stop changes are cancelled.`,

  resultTitle: 'Brokerage disconnected',
  unconfirmedStops: (symbols: string[], brokerageName: string) =>
    `Sayso couldn’t confirm a stop for ${symbols.join(', ')}. Check at ${brokerageName} now.`,
  remainingPositions: (count: number, brokerageName: string) => ({
    title: `${formatCount(count, 'position')} still open at ${brokerageName}`,
    subtitle: 'Stops already placed keep working. Reconnect this account and Sayso resumes.',
  }),
  accessRevoked: {
    title: 'Access removed',
    subtitle: 'Sayso can no longer see this account or place orders in it.',
  },
  accessErased: (brokerageName: string) => ({
    title: 'Sayso erased its access key',
    subtitle: `To finish, remove Sayso from the connected apps in your ${brokerageName} dashboard.`,
  }),
};

export const signOutText = {
  action: 'Sign out',
  title: 'Sign out?',
  message: 'This phone stops getting notifications. Sayso keeps watching your positions and stops.',
  unreachable:
    'Sayso couldn’t be reached. If you sign out now, this phone may keep getting your notifications.',
  confirmAnyway: 'Sign out anyway',
};

export const deletionText = {
  action: 'Delete account',
  title: 'Delete your account?',
  records: {
    title: 'This can’t be undone',
    subtitle: 'Your history, XP and settings are erased.',
  },
  brokerage: {
    title: 'Nothing is sold',
    subtitle:
      'Positions and stops stay at Alpaca, unwatched. Remove Sayso from your connected apps there.',
  },
  subscription: {
    title: 'Your subscription keeps billing',
    subtitle: 'Tap to cancel it in the store.',
  },
  password: 'Password',
  confirm: 'Delete my account',
  unconfirmedStops: (symbols: string[]) => disconnectText.unconfirmedStops(symbols, 'Alpaca'),
  deleted: 'Your account was deleted',
};
