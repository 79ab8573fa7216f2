/** What stands in place of a value that is not known. */
export const UNKNOWN = '–';

type Time = string | number | Date;

const dateTime = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
const day = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function formatPercent(value: number | null | undefined): string {
  return value == null ? UNKNOWN : `${Math.round(value)}%`;
}

/** "45 s", "12 min 5 s" or "1 h 4 min". */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const minutes = Math.floor(whole / 60);
  if (minutes === 0) return `${whole} s`;
  if (minutes < 60) return `${minutes} min ${whole % 60} s`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** hh:mm on the 24-hour clock, in the user's time zone. */
export function formatClock(time: Time): string {
  const date = new Date(time);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export function formatDateTime(time: Time): string {
  return dateTime.format(new Date(time));
}

export function formatDayUnlessToday(time: Time, nowMs: number): string | null {
  const text = day.format(new Date(time));
  return text === day.format(nowMs) ? null : text;
}

/** "just now", "5 min ago" or "3 h ago"; after a day, the date. */
export function formatAgo(time: Time, nowMs: number): string {
  const minutes = Math.floor((nowMs - new Date(time).getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatDateTime(time);
}
