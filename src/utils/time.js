import dayjs from 'dayjs';
import { countOf } from './formatters';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const YEAR_MS = 365 * DAY_MS;

// Hours run up to 48, the span that matters for a full pack.
const AGE_UNITS = [
  { from: 2 * YEAR_MS, ms: YEAR_MS, short: 'yr', word: 'year' },
  { from: 90 * DAY_MS, ms: 30 * DAY_MS, short: 'mo', word: 'month' },
  { from: 14 * DAY_MS, ms: 7 * DAY_MS, short: 'wk', word: 'week' },
  { from: 2 * DAY_MS, ms: DAY_MS, short: 'd', word: 'day' },
  { from: HOUR_MS, ms: HOUR_MS, short: 'h', word: 'hour' },
  { from: MINUTE_MS, ms: MINUTE_MS, short: 'min', word: 'minute' },
];

export const toTimestamp = ms => new Date(ms).toISOString();

// Never negative, however the clock has been set.
export const msSince = (timestamp, now) =>
  Math.max(0, now - Date.parse(timestamp));

export const hoursSince = (timestamp, now) => msSince(timestamp, now) / HOUR_MS;

export function describeAge(timestamp, now) {
  const age = msSince(timestamp, now);
  const unit = AGE_UNITS.find(({ from }) => age >= from);
  if (!unit) {
    return { short: 'Just now', spoken: 'just now' };
  }
  const amount = Math.floor(age / unit.ms);
  return {
    short: `${amount} ${unit.short} ago`,
    spoken: `${countOf(amount, unit.word)} ago`,
  };
}

export function formatDuration(ms) {
  const hours = Math.floor(ms / HOUR_MS);
  if (hours >= 4 * 24) {
    return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  }
  const minutes = `${Math.floor((ms % HOUR_MS) / MINUTE_MS)} min`;
  return hours > 0 ? `${hours} h ${minutes}` : minutes;
}

export function formatDay(time, now) {
  const day = dayjs(time);
  return day.format(day.year() === dayjs(now).year() ? 'D MMM' : 'D MMM YYYY');
}

export const formatMoment = (time, now) =>
  `${formatDay(time, now)}, ${dayjs(time).format('HH:mm')}`;

export const formatForFileName = time =>
  dayjs(time).format('YYYY-MM-DD-HHmmss');
