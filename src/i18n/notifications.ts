export const notificationsText = {
  /** By the channel id that the server sends. Android shows these in its own settings. */
  channelNames: {
    proposal: 'Proposals',
    trade: 'Fills and exits',
    protection: 'Stop warnings',
  },
  problemTitles: {
    denied: 'Notifications are off',
    unavailable: 'Notifications are unavailable',
  },
  inAppOnly: 'proposals will appear only in the app.',
  turnOn: 'Turn on',
};
