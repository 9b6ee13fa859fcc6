import { formatDateRange, getRecentDays, getTimeBounds } from '../date-range';

test('time bounds cover the whole first and last day in the local time zone', () => {
  const range = { startDate: new Date(2027, 0, 11, 15), endDate: new Date(2027, 0, 12, 9) };

  expect(getTimeBounds(range)).toEqual({
    from: '2027-01-11T05:00:00.000Z',
    to: '2027-01-13T05:00:00.000Z',
  });
});

test('the day that daylight saving starts has 23 hours', () => {
  const day = new Date(2027, 2, 14);

  expect(getTimeBounds({ startDate: day, endDate: day })).toEqual({
    from: '2027-03-14T05:00:00.000Z',
    to: '2027-03-15T04:00:00.000Z',
  });
});

test('the last seven days include today', () => {
  expect(formatDateRange(getRecentDays(7, new Date(2027, 0, 12)))).toBe('Jan 6 – Jan 12');
});
