import { format, isThisYear, isToday, isYesterday } from 'date-fns';

function dayOf(time: string) {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export const formatClock = (time: string) => format(time, 'HH:mm');

/** A time from the server on the phone's clock, such as "Today, 14:05". */
export const formatMoment = (time: string) => `${dayOf(time)}, ${formatClock(time)}`;
