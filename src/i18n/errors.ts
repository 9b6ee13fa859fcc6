export const errorText = {
  unreachable: 'Can’t reach Sayso. Check your connection and try again.',
  timeout: 'Sayso took too long to answer. Try again.',
  unexpected: 'Something went wrong. Try again.',
  crashTitle: 'Something went wrong',
  crashBody: 'Your positions and their stops are at your brokerage and are not affected.',
};
