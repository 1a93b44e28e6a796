import { isTimestamp } from '../records';
import { MINUTE_MS } from '../time';

// Regular expressions rather than dayjs, which takes seconds on Hermes for a
// large file.

export const DATE_ORDER = { dayFirst: 'dayFirst', monthFirst: 'monthFirst' };

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const TIME =
  /[T\s,]+(?:at )?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?\s*(?:([+-])(\d\d):?(\d\d)?)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\b/;
const DAY_THEN_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]+([a-z]{3,9})[-/.,\s]+(\d{4}|\d\d)$/i;
const NAME_THEN_DAY =
  /^([a-z]{3,9})[-/.\s]+(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d\d)$/i;
// A spreadsheet's count of days since 30 December 1899, from 2009 to 2064.
const SERIAL = /^([45]\d{4})(?:[.,](\d+))?$/;

const monthNamed = name => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

/** @returns {Array | undefined} year, month and day */
function readDay(text, order) {
  const yearLast = text.match(YEAR_LAST);
  if (yearLast?.[0] === text) {
    const [, first, second, year] = yearLast;
    return order === DATE_ORDER.monthFirst
      ? [year, first, second]
      : [year, second, first];
  }
  const dayThenName = text.match(DAY_THEN_NAME);
  if (dayThenName) {
    return [dayThenName[3], monthNamed(dayThenName[2]), dayThenName[1]];
  }
  const nameThenDay = text.match(NAME_THEN_DAY);
  return nameThenDay
    ? [nameThenDay[3], monthNamed(nameThenDay[1]), nameThenDay[2]]
    : text.match(YEAR_FIRST)?.slice(1);
}

function readClock(match) {
  const [, hour = 0, minute = 0, second = 0, fraction = '', half] = match;
  const isReal = hour < (half ? 13 : 24) && minute < 60 && second < 60;
  const hour24 = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const ms = fraction.padEnd(3, '0').slice(0, 3);
  return isReal ? [hour24, minute, second, ms].map(Number) : null;
}

/** Minutes ahead of UTC, or null for the phone's own time. */
function readOffset(match) {
  const [utc, sign, hours, minutes = 0] = match.slice(6);
  if (sign) {
    return Number(`${sign}1`) * (hours * 60 + Number(minutes));
  }
  return utc ? 0 : null;
}

function readSerial([, days, fraction = '0']) {
  const seconds = Math.round(Number(`0.${fraction}`) * 86_400);
  return new Date(1899, 11, 30 + Number(days), 0, 0, seconds).getTime();
}

/** Epoch milliseconds, or null. A time with no zone is local. */
export function readDate(text, order) {
  const serial = text.match(SERIAL);
  if (serial) {
    return readSerial(serial);
  }
  const time = text.match(TIME) ?? [];
  const parts = readDay(text.slice(0, time.index).replace(WEEKDAY, ''), order);
  const clock = readClock(time);
  if (!parts || !clock) {
    return null;
  }
  const [year, month, day] = parts.map(Number);
  const date = [year < 100 ? 2000 + year : year, month - 1, day];
  // Date rolls 31 February over into March.
  if (new Date(Date.UTC(...date)).getUTCMonth() !== month - 1) {
    return null;
  }
  const offset = readOffset(time);
  return offset === null
    ? new Date(...date, ...clock).getTime()
    : Date.UTC(...date, ...clock) - offset * MINUTE_MS;
}

/**
 * What one date says of its column's order: one of `DATE_ORDER`, 'either' when
 * both give a date and they differ, or null when the order does not matter.
 */
export function orderShownBy(text) {
  if (!YEAR_LAST.test(text.replace(WEEKDAY, ''))) {
    return null;
  }
  const dayFirst = readDate(text, DATE_ORDER.dayFirst);
  const monthFirst = readDate(text, DATE_ORDER.monthFirst);
  if (dayFirst === monthFirst) {
    return null;
  }
  if (monthFirst === null) {
    return DATE_ORDER.dayFirst;
  }
  return dayFirst === null ? DATE_ORDER.monthFirst : 'either';
}

/** Joins a Date cell and a Time cell. A spreadsheet gives a bare date the time 0:00. */
export function withTime(date, time) {
  const day = date.replace(/[T\s]+(0?0:00(:00)?|12:00(:00)? ?am)$/i, '');
  return time === '' || day.includes(':') ? date : `${day} ${time}`;
}

// For the times of our own bookkeeping. No advice rests on them, so one that a
// spreadsheet has rewritten is dropped and does not cost its row.
export const readTimestamp = text => (isTimestamp(text) ? text : undefined);
