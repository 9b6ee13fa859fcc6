import { createLimitsResponse } from '@test/factories/limits';

import { convertRangeToSchedule, convertScheduleToRange, localizeWindow } from '../schedule-range';

const { proposalWindow } = createLimitsResponse();
// 23:45 to 05:45.
const tokyoWindow = localizeWindow(proposalWindow, 'Asia/Tokyo');

test.each([
  ['America/Los_Angeles', 6 * 60 + 45],
  ['Asia/Kathmandu', 20 * 60 + 30],
  ['Australia/Brisbane', 45],
])('the proposal hours start in %s at minute %i', (timeZone, startMinute) => {
  expect(localizeWindow(proposalWindow, timeZone)).toEqual({
    startMinute,
    minuteCount: 360,
    timeZone,
  });
});

test('a range across midnight ends on an earlier minute than it starts', () => {
  expect(convertRangeToSchedule({ start: 0, end: 75 }, tokyoWindow)).toEqual({
    startMinute: 1425,
    endMinute: 60,
    timeZone: 'Asia/Tokyo',
  });
});

test.each([
  ['inside the proposal hours', 0, 60, { start: 15, end: 75 }],
  ['that starts before them', 1365, 60, { start: 0, end: 75 }],
  ['that ends after them', 300, 405, { start: 315, end: 360 }],
  ['that misses them', 1365, 1410, { start: 0, end: 0 }],
])('converts a schedule %s', (_description, startMinute, endMinute, expectedRange) => {
  const schedule = { startMinute, endMinute, timeZone: 'Asia/Tokyo' };

  expect(convertScheduleToRange(schedule, tokyoWindow)).toEqual(expectedRange);
});
