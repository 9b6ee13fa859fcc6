import { formatDate } from '@/lib/format-time';

/** Both dates are included, as whole days in the phone's time zone. */
export type DateRange = { startDate: Date; endDate: Date };

function getLocalMidnight(date: Date, dayOffset = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}

export function getRecentDays(dayCount: number, today: Date): DateRange {
  return { startDate: getLocalMidnight(today, 1 - dayCount), endDate: today };
}

export function getTimeBounds({ startDate, endDate }: DateRange): { from: string; to: string } {
  return {
    from: getLocalMidnight(startDate).toISOString(),
    to: getLocalMidnight(endDate, 1).toISOString(),
  };
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return isSameDay(first.startDate, second.startDate) && isSameDay(first.endDate, second.endDate);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  const isOneDay = isSameDay(startDate, endDate);
  return isOneDay ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
