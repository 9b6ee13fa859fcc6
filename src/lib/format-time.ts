import { commonText } from '@/i18n/common';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. Output uses the phone's time zone. */
export type Timestamp = string | number | Date;

const MILLISECONDS_PER_DAY = 86_400_000;

function formatTimestamp(timestamp: Timestamp, options: Intl.DateTimeFormatOptions): string {
  return new Date(timestamp).toLocaleString('en-US', options);
}

function countCalendarDays(from: Timestamp, to: Timestamp): number {
  const difference = new Date(to).setHours(0, 0, 0, 0) - new Date(from).setHours(0, 0, 0, 0);
  // Rounded because a day with a daylight saving change has 23 or 25 hours.
  return Math.round(difference / MILLISECONDS_PER_DAY);
}

export function getPhoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "10:42 AM". */
export function formatTime(timestamp: Timestamp, options?: { timeZone: string }): string {
  return formatTimestamp(timestamp, { hour: 'numeric', minute: '2-digit', ...options });
}

/** "Mar 31". */
export function formatDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, { month: 'short', day: 'numeric' });
}

/** "March 31, 2027". */
export function formatLongDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, { month: 'long', day: 'numeric', year: 'numeric' });
}

/** "Mar 31, 10:42 AM". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** The time alone on the day of `now`, otherwise the date and the time. */
export function formatRecentTime(timestamp: Timestamp, now: Timestamp): string {
  const isToday = countCalendarDays(now, timestamp) === 0;
  return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
}

/** "Today", "Yesterday", "Monday, Mar 29", or the long date in another year. */
export function formatDayLabel(timestamp: Timestamp, now: Timestamp): string {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount === 0) return commonText.today;
  if (dayCount === 1) return commonText.yesterday;
  if (new Date(timestamp).getFullYear() !== new Date(now).getFullYear()) {
    return formatLongDate(timestamp);
  }
  return formatTimestamp(timestamp, { weekday: 'long', month: 'short', day: 'numeric' });
}

/** "today at 9:30 AM", "tomorrow at 9:30 AM" or "Monday at 9:30 AM", within the coming week. */
export function formatUpcomingTime(timestamp: Timestamp, now: Timestamp): string {
  const dayCount = countCalendarDays(now, timestamp);
  const time = formatTime(timestamp);
  if (dayCount === 0) return commonText.todayAt(time);
  if (dayCount === 1) return commonText.tomorrowAt(time);
  return commonText.weekdayAt(formatTimestamp(timestamp, { weekday: 'long' }), time);
}

/** 252_000 → "4:12". A negative duration gives "0:00". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** 4_000 → "4 s ago". */
export function formatAge(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  if (seconds < 1) return commonText.justNow;
  if (seconds < 60) return commonText.secondsAgo(seconds);
  if (seconds < 3600) return commonText.minutesAgo(Math.floor(seconds / 60));
  if (elapsedMs < MILLISECONDS_PER_DAY) return commonText.hoursAgo(Math.floor(seconds / 3600));
  return commonText.daysAgo(Math.floor(elapsedMs / MILLISECONDS_PER_DAY));
}
