import fc from 'fast-check';
import { deriveFromHistories } from '../../src/utils/derive';
import { planParallel } from '../../src/utils/parallelGroups';
import { cellCheck, logOf, packOf, perCell, START } from '../support/builders';
import { expectedStatus } from '../support/specTable';

function planFor(specs) {
  const histories = {};
  const packs = specs.map(
    ({ volts, age = 0, marked, spread, ...fields }, index) => {
      const pack = packOf({ label: String(index), ...fields });
      const cells = [380 + spread, ...Array(pack.cellCount - 1).fill(380)];
      histories[pack.id] = [
        spread && logOf(pack, cellCheck(...cells), -99),
        volts &&
          logOf(
            pack,
            marked ? { mode: 'MARKED_STORED' } : perCell(volts),
            -age,
          ),
      ].filter(Boolean);
      return pack;
    },
  );
  return planParallel(
    packs,
    deriveFromHistories({}, histories).latestLogs,
    START,
  );
}

const rarely = fc.nat(5).map(n => n === 3);

const anySpec = fc.record({
  chemistry: fc.constantFrom('LIPO', 'LIHV'),
  cellCount: fc.constantFrom(4, 6),
  capacityMah: fc.constantFrom(null, 1300, 1550, 850),
  volts: fc.integer({ min: 320, max: 430 }),
  age: fc.constantFrom(0, 1, 5, 23.9, 24, -1),
  spread: fc.constantFrom(0, 0, 0, 5, 6),
  marked: rarely,
  archived: rarely,
});

test('no group breaks a rule, and each eligible pack appears exactly once', () => {
  let groupsSeen = 0;
  fc.assert(
    fc.property(fc.array(anySpec, { maxLength: 60, size: 'max' }), specs => {
      const { groups, alone, apart } = planFor(specs);
      const specOf = ({ pack }) => specs[pack.label];
      const indexes = entries =>
        entries.map(({ pack }) => Number(pack.label)).sort((a, b) => a - b);
      const where = matches =>
        specs.flatMap((spec, index) => (matches(spec) ? [index] : []));
      const status = s =>
        s.marked ? 'STORAGE' : expectedStatus(s.chemistry, s.volts);
      const listed = s => !s.archived && status(s) !== 'CHARGED';
      const fit = s =>
        !s.marked &&
        s.spread <= 5 &&
        s.age >= 0 &&
        s.age < 24 &&
        status(s) !== 'DEEP_LOW';

      expect(indexes([...groups.flatMap(g => g.members), ...alone])).toEqual(
        where(s => listed(s) && fit(s)),
      );
      expect(indexes(apart)).toEqual(where(s => listed(s) && !fit(s)));
      for (const group of groups) {
        const members = group.members.map(specOf);
        const volts = members.map(m => m.volts);
        const capacity = members.reduce(
          (sum, m) => sum + (m.capacityMah ?? NaN),
          0,
        );
        expect(new Set(members.map(m => m.chemistry + m.cellCount)).size).toBe(
          1,
        );
        expect(Math.max(...volts) - Math.min(...volts)).toBeLessThanOrEqual(10);
        expect(group.capacityMah).toBe(capacity || null);
        groupsSeen += 1;
      }
    }),
    { seed: 3, numRuns: 150 },
  );
  expect(groupsSeen).toBeGreaterThan(100);
});

test('a group has its summed capacity and 1C current', () => {
  const { groups } = planFor([
    { volts: 360, capacityMah: 1300 },
    { volts: 370, capacityMah: 1550 },
  ]);
  expect(groups).toMatchObject([{ capacityMah: 2850, ampsAt1C: 2.85 }]);
});

test.each([
  [{}, 'No reading yet'],
  [{ volts: 320 }, 'Deep low'],
  [{ volts: 380, spread: 6 }, 'Unbalanced'],
  [{ volts: 380, spread: -140 }, 'Do not charge'],
  [{ volts: 380, marked: true }, 'Marked, not measured'],
  [{ volts: 380, age: 24 }, 'Read over 24 h ago'],
  [{ volts: 380, age: -1 }, 'Dated in the future'],
])('%j is kept apart: %s', (spec, reason) => {
  expect(planFor([spec]).apart).toMatchObject([{ reason }]);
});
