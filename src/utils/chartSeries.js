import { STATUS } from '../config/statuses';
import { groupBy } from './collections';
import { countOf } from './formatters';
import { DAY_MS, msSince } from './time';
import { formatVolts } from './volts';

export const CHART_RANGES = {
  month: { label: '30 days', spoken: 'in the last 30 days', ms: 30 * DAY_MS },
  year: { label: 'Year', spoken: 'in the last year', ms: 365 * DAY_MS },
  all: { label: 'All', spoken: 'so far', ms: Infinity },
};

/** The shortest range that holds the latest reading. */
export function openingRange(logs, now) {
  const age = logs.length > 0 ? msSince(logs.at(-1).loggedAt, now) : 0;
  return Object.keys(CHART_RANGES).find(range => age <= CHART_RANGES[range].ms);
}

/** A range's readings in time order, and the span of time to draw them on. */
export function seriesOf(logs, range, now) {
  const cutoff = now - CHART_RANGES[range].ms;
  const points = logs
    .map(({ id, loggedAt, perCellVolts, cellVolts, status }) => ({
      id,
      time: Date.parse(loggedAt),
      // The average of a check would draw its deep-low cell above the limit.
      volts:
        cellVolts && status === STATUS.DEEP_LOW
          ? Math.min(...cellVolts)
          : perCellVolts,
      status,
    }))
    .filter(point => point.time >= cutoff)
    .sort((a, b) => a.time - b.time);
  const earliest = Math.min(points[0]?.time ?? now, now - DAY_MS);
  return {
    points,
    start: Number.isFinite(cutoff) ? cutoff : earliest,
    // A clock set back leaves readings that are later than now.
    end: Math.max(points.at(-1)?.time ?? now, now),
  };
}

const extremesOf = points => ({
  lowest: points.reduce((a, b) => (b.volts < a.volts ? b : a)),
  highest: points.reduce((a, b) => (b.volts > a.volts ? b : a)),
});

/** Keeps both ends of the line, and the peak and trough of each column. */
export function thin(points, columnOf) {
  const kept = new Set([points[0], points.at(-1)]);
  for (const column of groupBy(points, columnOf).values()) {
    const { lowest, highest } = extremesOf(column);
    kept.add(lowest).add(highest);
  }
  return points.filter(point => kept.has(point));
}

export function describeSeries(points, range) {
  const { spoken } = CHART_RANGES[range];
  if (points.length === 0) {
    return `No readings ${spoken}`;
  }
  const count = `${countOf(points.length, 'reading')} ${spoken}`;
  const last = formatVolts(points.at(-1).volts);
  if (points.length === 1) {
    return `${count}, ${last} volts per cell`;
  }
  const { lowest, highest } = extremesOf(points);
  return `${count}, from ${formatVolts(lowest.volts)} to ${formatVolts(highest.volts)} volts per cell, ending at ${last}`;
}
