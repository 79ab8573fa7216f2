/** A day in the user's time zone, as YYYY-MM-DD. */
export type Day = string;

export interface DayRange {
  first?: Day;
  last?: Day;
}

export function dayOf(date: Date): Day {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** With a time and no zone, JavaScript reads a date as local; without the time, as UTC. */
export function startOf(day: Day): Date {
  return new Date(`${day}T00:00:00`);
}

/** The first and the last instant of the days, however long a clock change makes them. */
export function instantsOf({ first, last }: DayRange): { from?: string; to?: string } {
  return {
    from: first && startOf(first).toISOString(),
    to: last && endOf(last).toISOString(),
  };
}

function endOf(day: Day): Date {
  const start = startOf(day);
  const next = new Date(start.getFullYear(), start.getMonth(), start.getDate() + 1);
  return new Date(next.getTime() - 1);
}
