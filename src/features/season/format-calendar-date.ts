/** "2027-03-31" → "March 31" in every time zone. */
export function formatCalendarDate(date: string, options?: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
    ...options,
  });
}
