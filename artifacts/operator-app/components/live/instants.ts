const dayAndTime = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'medium' });
const time = new Intl.DateTimeFormat(undefined, { timeStyle: 'medium' });

/** To the second, in the user's time zone. The date is left out on the day of `after`. */
export function formatInstant(instant: string, after?: string): string {
  const date = new Date(instant);
  const isSameDay = after && new Date(after).toDateString() === date.toDateString();
  return (isSameDay ? time : dayAndTime).format(date);
}
