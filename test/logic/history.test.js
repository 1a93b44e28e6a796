import fc from 'fast-check';
import {
  describeSeries,
  openingRange,
  seriesOf,
  thin,
} from '../../src/utils/chartSeries';
import { treatmentOf } from '../../src/utils/treatment';
import {
  cellCheck,
  HOUR,
  logOf,
  packOf,
  perCell,
  START,
} from '../support/builders';

const pack = packOf({ cellCount: 2 });
const history = (...readings) =>
  readings.map(([hours, value]) =>
    logOf(pack, value.mode ? value : perCell(value), hours),
  );

describe('how a pack has been treated', () => {
  const figures = (logs, hoursNow) => {
    const { msFull, ...rest } = treatmentOf(logs, START + hoursNow * HOUR);
    return { hoursFull: msFull / HOUR, ...rest };
  };

  test('with no readings', () => {
    expect(figures([], 0)).toEqual({
      charges: 0,
      hoursFull: 0,
      lowestVolts: null,
      deepLows: 0,
    });
  });

  test('counts runs, and the last one up to now', () => {
    const logs = history(
      [0, 420],
      [5, 418],
      [10, 320],
      [11, 325],
      [12, 380],
      [20, 420],
      [22, 310],
      [30, 420],
    );
    expect(figures(logs, 33)).toEqual({
      charges: 3,
      hoursFull: 15,
      lowestVolts: 3.1,
      deepLows: 2,
    });
  });

  test('an edit in the middle splits a run', () => {
    expect(figures(history([0, 420], [5, 418], [9, 419]), 10)).toMatchObject({
      charges: 1,
      hoursFull: 10,
    });
    expect(figures(history([0, 420], [5, 381], [9, 419]), 10)).toMatchObject({
      charges: 2,
      hoursFull: 6,
    });
  });

  test('a clock set back takes no hours away', () => {
    const logs = history([0, 420], [4, 380], [50, 420], [20, 380], [30, 420]);
    expect(figures(logs, 25)).toMatchObject({ charges: 3, hoursFull: 4 });
  });

  test('the lowest is a measured cell, never a mark', () => {
    const mark = { mode: 'MARKED_STORED' };
    expect(figures(history([0, mark], [1, 400]), 2).lowestVolts).toBe(4);
    expect(
      figures(history([0, 360], [1, cellCheck(400, 340)]), 2).lowestVolts,
    ).toBe(3.4);
  });
});

describe('the chart', () => {
  const logs = history([-24 * 400, 330], [-24 * 40, 420], [-2, 360], [-5, 380]);
  const summary = (range, from = logs) =>
    describeSeries(seriesOf(from, range, START).points, range);

  test('speaks of its range, in time order', () => {
    expect(summary('month')).toBe(
      '2 readings in the last 30 days, from 3.60 to 3.80 volts per cell, ending at 3.60',
    );
    expect(summary('year')).toMatch(
      /^3 readings in the last year, from 3.60 to 4.20/,
    );
    expect(summary('all')).toMatch(/^4 readings so far, from 3.30 to 4.20/);
    expect(summary('all', logs.slice(0, 1))).toBe(
      '1 reading so far, 3.30 volts per cell',
    );
    expect(summary('month', [])).toBe('No readings in the last 30 days');
  });

  test('opens on the shortest range that has the latest reading', () => {
    const ranges = [0, 1, 2, 3].map(count =>
      openingRange(logs.slice(0, count), START),
    );
    expect(ranges).toEqual(['month', 'all', 'year', 'month']);
  });

  test('draws a deep-low cell check at its lowest cell', () => {
    expect(summary('all', history([0, cellCheck(400, 310)]))).toContain('3.10');
  });

  test('has room for a lone reading and for one later than now', () => {
    const { start, end } = seriesOf(history([3, 380]), 'all', START);
    expect(start).toBeLessThan(START);
    expect(end).toBe(START + 3 * HOUR);
  });

  test('thinning keeps the peak and trough of every column', () => {
    const columnOf = point => Math.floor(point.time / 50);
    const extent = (points, column) => {
      const volts = points
        .filter(p => columnOf(p) === column)
        .map(p => p.volts);
      return [Math.min(...volts), Math.max(...volts)];
    };
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 250, max: 440 }), {
          maxLength: 5000,
          size: 'max',
        }),
        values => {
          const points = values.map((volts, time) => ({ time, volts }));
          const kept = thin(points, columnOf);
          expect(kept.length).toBeLessThanOrEqual(202);
          for (const column of new Set(points.map(columnOf))) {
            expect(extent(kept, column)).toEqual(extent(points, column));
          }
        },
      ),
      { seed: 2, numRuns: 15 },
    );
  });
});
