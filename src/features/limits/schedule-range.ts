import type { Schemas } from '@/api/types';
import { formatTime } from '@/lib/format-time';
import type { Schedule } from '@/query/limits';

/** The engine's daily proposal hours, in one time zone. They can span midnight. */
export type LocalWindow = { startMinute: number; minuteCount: number; timeZone: string };

/** Minutes after the start of a LocalWindow. */
export type OffsetRange = { start: number; end: number };

export const SCHEDULE_STEP_MINUTES = 15;

const MINUTES_PER_DAY = 1440;
const MILLISECONDS_PER_MINUTE = 60_000;

export function localizeWindow(
  { startsAt, endsAt }: Schemas['ProposalWindow'],
  timeZone: string,
): LocalWindow {
  // "23:45:00"
  const startTime = new Date(startsAt).toLocaleTimeString('en-GB', { timeZone, hour12: false });
  const [hour = 0, minute = 0] = startTime.split(':').map(Number);
  return {
    startMinute: (hour * 60 + minute) % MINUTES_PER_DAY,
    minuteCount: (Date.parse(endsAt) - Date.parse(startsAt)) / MILLISECONDS_PER_MINUTE,
    timeZone,
  };
}

export function getFullRange(localWindow: LocalWindow): OffsetRange {
  return { start: 0, end: localWindow.minuteCount };
}

export function getMinuteOfDay(localWindow: LocalWindow, offset: number): number {
  return (localWindow.startMinute + offset) % MINUTES_PER_DAY;
}

/** The part of `localWindow` that `schedule` covers. A daylight saving change can leave it empty. */
export function convertScheduleToRange(
  schedule: Schedule | null,
  localWindow: LocalWindow,
): OffsetRange {
  if (!schedule) return getFullRange(localWindow);
  const duration = countMinutesBetween(schedule.startMinute, schedule.endMinute);
  const offset = countMinutesBetween(localWindow.startMinute, schedule.startMinute);
  const start = offset < localWindow.minuteCount ? offset : offset - MINUTES_PER_DAY;
  const clampOffset = (value: number) => Math.min(localWindow.minuteCount, Math.max(0, value));
  return { start: clampOffset(start), end: clampOffset(start + duration) };
}

/** The full range is stored as null, so that it follows the market through clock changes. */
export function convertRangeToSchedule(
  range: OffsetRange,
  localWindow: LocalWindow,
): Schedule | null {
  if (range.end - range.start === localWindow.minuteCount) return null;
  return {
    startMinute: getMinuteOfDay(localWindow, range.start),
    endMinute: getMinuteOfDay(localWindow, range.end),
    timeZone: localWindow.timeZone,
  };
}

function countMinutesBetween(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** 585 → "9:45 AM". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTime(minuteOfDay * MILLISECONDS_PER_MINUTE, { timeZone: 'UTC' });
}

/** "America/New_York" → "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
