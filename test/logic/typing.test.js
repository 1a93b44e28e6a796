import fc from 'fast-check';
import {
  goToCell,
  judgeCellEntry,
  pressCellKey,
  startCellEntry,
} from '../../src/utils/cellEntry';
import { centivoltsOf, KEY, pressKey } from '../../src/utils/keypad';
import { measure } from '../../src/utils/statusEngine';
import {
  isFinished,
  judgeEntry,
  startEntry,
} from '../../src/utils/voltageEntry';
import { logOf, packOf, total } from '../support/builders';

const typed = (keys, mode = 'TOTAL') =>
  [...keys].reduce(pressKey, { text: '', mode });
const judge = (keys, mode, cellCount = 6) =>
  judgeEntry(packOf({ cellCount }), typed(keys, mode));

test.each([
  ['2280', '22.80', 2280],
  ['22.8', '22.8', 2280],
  ['22', '22', 2200],
  ['22..8.4', '22.84', 2284],
  ['22.849', '22.84', 2284],
  ['22849', '22.84', 2284],
  ['2284.', '22.84', 2284],
  ['228', '228', undefined],
])('the keys %s read %s', (keys, readout, centivolts) => {
  expect(judge(keys).readout).toBe(readout);
  expect(judge(keys).input?.centivolts).toBe(centivolts);
});

test('420 on a 12S pack is never read as 42.0', () => {
  expect(judge('420', 'TOTAL', 12).input).toBeUndefined();
  expect(judge('420', 'TOTAL', 12).banner).toMatchObject({
    title: 'Keep typing',
    detail: '12 cells read 30.00–52.80 V',
  });
});

test('an entry is refused exactly when no further keys could make it valid', () => {
  const KEYS = [...'0123456789.'];
  const canBecomeValid = (pack, entry) =>
    measure(pack, { ...entry, centivolts: centivoltsOf(entry.text) }) !==
      null ||
    KEYS.map(key => pressKey(entry, key)).some(
      next => next.text !== entry.text && canBecomeValid(pack, next),
    );

  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...KEYS), { minLength: 1, maxLength: 5 }),
      fc.constantFrom('TOTAL', 'PER_CELL'),
      fc.integer({ min: 1, max: 14 }),
      (keys, mode, cellCount) => {
        const refused =
          judge(keys, mode, cellCount).banner.title ===
          'Check cell count or reading';
        expect(refused).toBe(
          !canBecomeValid(packOf({ cellCount }), typed(keys, mode)),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a refusal offers the other mode only where the entry is valid there', () => {
  expect(judge('380').betterMode).toBe('PER_CELL');
  expect(judge('2280', 'PER_CELL').betterMode).toBe('TOTAL');
  expect(judge('9.00').betterMode).toBeNull();
});

test('only a reading that is too low may be a dead pack', () => {
  expect(judge('9.00').mayBeDead).toBe(true);
  expect(judge('29.00').mayBeDead).toBe(false);
});

test('an old value is replaced by the first digit and shortened by backspace', () => {
  const pack = packOf({ lastEntryMode: 'PER_CELL' });
  const entry = startEntry(pack, logOf(pack, total(2282)));
  expect(entry).toMatchObject({ text: '22.82', mode: 'TOTAL' });
  expect(pressKey(entry, '2').text).toBe('2');
  expect([KEY.backspace, '5'].reduce(pressKey, entry).text).toBe('22.85');
});

test.each([
  ['2280', 'TOTAL', 6, true],
  ['22.8', 'TOTAL', 6, false],
  ['22.80', 'TOTAL', 6, true],
  ['760', 'TOTAL', 2, true],
  ['380', 'PER_CELL', 6, true],
  ['252', 'PER_CELL', 6, false],
  ['2.52', 'PER_CELL', 6, true],
  ['380', 'PER_CELL', 12, false],
  ['9900', 'TOTAL', 6, false],
])('Auto saves %s as %s on %iS: %s', (keys, mode, cellCount, finished) => {
  expect(isFinished(packOf({ cellCount }), typed(keys, mode))).toBe(finished);
});

describe('typing cells', () => {
  const pack = packOf({ cellCount: 3 });
  const type = (keys, entry = startCellEntry(pack)) =>
    [...keys].reduce(pressCellKey, entry);

  test('takes three keys a cell', () => {
    expect(judgeCellEntry(pack, type('420419000')).input.cells).toEqual([
      420, 419, 0,
    ]);
  });

  test('stays on a cell that cannot be right', () => {
    expect(type('580').index).toBe(0);
    expect(judgeCellEntry(pack, type('580')).banner.title).toBe(
      'Check this cell',
    );
  });

  test('corrects the last cell by backspace and any cell by going to it', () => {
    const entry = type([...'385', KEY.backspace, ...'4386387']);
    expect(judgeCellEntry(pack, entry).cells).toEqual([384, 386, 387]);
    expect(judgeCellEntry(pack, type('370', goToCell(entry, 1))).cells).toEqual(
      [384, 370, 387],
    );
  });

  test('refuses an average under 2.50', () => {
    const judged = judgeCellEntry(pack, type('380000000'));
    expect(judged.input).toBeUndefined();
    expect(judged.mayBeDead).toBe(true);
  });
});
