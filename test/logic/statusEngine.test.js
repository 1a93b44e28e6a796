import { verdictFor } from '../../src/utils/advice';
import { measure } from '../../src/utils/statusEngine';
import { cellCheck, packOf, perCell, total } from '../support/builders';
import {
  CHEMISTRY_NAMES,
  exactPerCell,
  expectedStatus,
} from '../support/specTable';

const verdict = (fields, input) =>
  verdictFor(packOf(fields), measure(packOf(fields), input));

test.each(CHEMISTRY_NAMES)(
  'every %s total agrees with an exact calculation',
  chemistry => {
    const wrong = [];
    for (let cellCount = 1; cellCount <= 14; cellCount++) {
      for (let centivolts = 1; centivolts <= 9999; centivolts++) {
        const cell = exactPerCell(centivolts, cellCount);
        const status = expectedStatus(chemistry, cell);
        const reading = measure({ chemistry, cellCount }, total(centivolts));
        if (
          reading?.status !== status ||
          (status && reading.perCellVolts !== cell / 100)
        ) {
          wrong.push({ cellCount, centivolts, reading });
        }
      }
    }
    expect(wrong).toEqual([]);
  },
);

test.each([
  [2280, 'Safe to store', '3.80 V/cell · Storage'],
  [2312, 'Safe to store', '3.85 V/cell · Storage'],
  [2308, 'Safe to store', '3.85 V/cell · Storage'],
  [2306, 'Safe to store', '3.84 V/cell · Storage'],
  [2305, 'Safe to store', '3.84 V/cell · Storage'],
  [2247, 'Safe to store', '3.75 V/cell · Storage'],
  [2457, 'Discharge to storage', '4.10 V/cell · target 22.80 V'],
  [2456, 'Discharge slightly', '4.09 V/cell · target 22.80 V'],
  [1980, 'Charge to storage', '3.30 V/cell · target 22.80 V'],
  [1974, 'Charge gently, inspect for swelling', '3.29 V/cell · target 22.80 V'],
])('%i centivolts on a 6S LiPo says "%s"', (centivolts, title, detail) => {
  expect(verdict({}, total(centivolts))).toMatchObject({ title, detail });
});

test.each([
  ['LIPO', 425, []],
  ['LIPO', 426, ['Overcharged']],
  ['LIION', 426, ['Overcharged']],
  ['LIHV', 440, []],
])('%s at %i a cell warns of %j', (chemistry, centivolts, warnings) => {
  expect(verdict({ chemistry }, perCell(centivolts)).warnings).toEqual(
    warnings,
  );
});

describe('a cell check', () => {
  const statusOf = (...cells) =>
    measure(packOf({ cellCount: cells.length }), cellCheck(...cells))?.status;

  test('is decided by its worst cell, charged before deep-low', () => {
    expect(statusOf(370, 370, 410)).toBe('CHARGED');
    expect(statusOf(400, 400, 329)).toBe('DEEP_LOW');
    expect(statusOf(420, 420, 0)).toBe('CHARGED');
    expect(statusOf(400, 400, 340)).toBe('STORAGE');
  });

  test('names an overcharged cell', () => {
    expect(verdict({ cellCount: 2 }, cellCheck(410, 438)).warnings).toContain(
      'Cell 2 overcharged',
    );
  });

  test('needs a valid average and no cell over 4.40', () => {
    expect(statusOf(380, 0)).toBeUndefined();
    expect(statusOf(380, 441)).toBeUndefined();
  });

  test('is unbalanced only past a spread of 0.05 V', () => {
    expect(verdict({ cellCount: 2 }, cellCheck(380, 385)).title).toBe(
      'Safe to store',
    );
    expect(verdict({ cellCount: 2 }, cellCheck(386, 380))).toMatchObject({
      title: 'Check cells',
      tone: 'yellow',
      detail: '3.83 V/cell · cell 2 read 3.80 V',
    });
  });
});
