import type { Schemas } from '@/api/types';

type LogEvent = Schemas['LogEventResponse'];

export type GroupedEvent = { event: LogEvent; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Marks where each day, in the phone's time zone, starts and ends. */
export function groupEventsByDay(events: LogEvent[]): GroupedEvent[] {
  const days = events.map((event) => new Date(event.at).toDateString());
  return events.map((event, index) => ({
    event,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
