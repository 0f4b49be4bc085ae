import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Takes epoch ms, or a `YYYY-MM-DD` date, which stays the same day in every time zone. */
export const formatDay = (day: string | number) =>
  format(typeof day === 'string' ? parseISO(day) : day, 'MMM d, yyyy');
