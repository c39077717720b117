import ICAL from 'ical.js';

/** Where ical.js strays from RFC 5545, it offers too many dates. This says which of them truly belong. */
export function belongsToRule(recur: ICAL.Recur, start: ICAL.Time, time: ICAL.Time): boolean {
  const { freq, interval, parts } = recur;
  if (freq !== 'MONTHLY' && freq !== 'YEARLY') return true;

  // With BYMONTH it forgets the interval.
  const years = time.year - start.year;
  const periods = freq === 'YEARLY' ? years : years * 12 + time.month - start.month;
  if (periods % interval !== 0) return false;
  if (parts.BYDAY || parts.BYYEARDAY) return true;

  // It rolls a yearly 29 February over into March, and it ignores BYSETPOS among days of the month,
  // which is how Outlook writes "the 30th, or the last day of a shorter month".
  const length = ICAL.Time.daysInMonth(time.month, time.year);
  const days = (parts.BYMONTHDAY ?? [start.day])
    .map((day) => (day < 0 ? length + 1 + day : day))
    .filter((day) => day >= 1 && day <= length)
    .sort((a, b) => a - b);
  const picked = parts.BYMONTHDAY && parts.BYSETPOS?.map((at) => days.at(at > 0 ? at - 1 : at));
  return (picked ?? days).includes(time.day);
}
