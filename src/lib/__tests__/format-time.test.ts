import {
  formatAge,
  formatCountdown,
  formatDayLabel,
  formatRecentTime,
  formatUpcomingTime,
} from '../format-time';

// Timestamps without an offset are local time, so these tests pass in any time zone.
const FRIDAY_EVENING = '2027-01-15T23:30:00';

test.each([
  [252_000, '4:12'],
  [59_001, '1:00'],
  [1, '0:01'],
  [-5_000, '0:00'],
])('formatCountdown formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [-200, 'just now'],
  [4_000, '4\u00A0s\u00A0ago'],
  [150_000, '2\u00A0min\u00A0ago'],
  [7_200_000, '2\u00A0h\u00A0ago'],
  [90_000_000, '1 day ago'],
])('formatAge formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatAge(elapsedMs)).toBe(expected);
});

test.each([
  ['2027-01-15T00:05:00', 'Today'],
  ['2027-01-14T23:55:00', 'Yesterday'],
  ['2027-01-11T10:00:00', 'Monday, Jan 11'],
  ['2026-12-31T10:00:00', 'December 31, 2026'],
])('formatDayLabel labels %s as %s', (timestamp, expected) => {
  expect(formatDayLabel(timestamp, FRIDAY_EVENING)).toBe(expected);
});

test.each([
  ['2027-01-15T23:45:00', /^today at 11:45\sPM$/],
  ['2027-01-16T00:30:00', /^tomorrow at 12:30\sAM$/],
  ['2027-01-18T09:30:00', /^Monday at 9:30\sAM$/],
])('formatUpcomingTime names the calendar day of %s', (timestamp, expected) => {
  expect(formatUpcomingTime(timestamp, FRIDAY_EVENING)).toMatch(expected);
});

test('formatRecentTime adds the date to a time on an earlier day', () => {
  expect(formatRecentTime('2027-01-14T16:02:00', FRIDAY_EVENING)).toMatch(/^Jan 14, 4:02\sPM$/);
});
