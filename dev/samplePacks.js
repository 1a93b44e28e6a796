import { v4 as uuid } from 'uuid';
import { ENTRY_MODE } from '../src/config/statuses';
import { createChange } from '../src/store/writePath';
import { keyById } from '../src/utils/collections';
import { buildLog } from '../src/utils/readings';
import { buildPack } from '../src/utils/records';
import { HOUR_MS, toTimestamp } from '../src/utils/time';

const WEEK = 7 * 24;
const FULL = ENTRY_MODE.MARKED_FULL;

// A reading is [hours ago, centivolts per cell or each cell or a mark, note].
const weekends = (
  count,
  { full = 420, flown = 355, stored = 380, shift = 0, until = 0 } = {},
) =>
  Array.from({ length: count }, (_, index) => {
    const friday = until + (count - index) * WEEK + 30 + shift / 20;
    const wobble = (index * 7 + shift * 5) % 16;
    return [
      [friday, index % 3 ? full - (wobble % 3) : FULL],
      [friday - 15 - (wobble % 4), flown + wobble],
      [friday - 24, stored + (wobble % 4)],
    ];
  }).flat();

const racer = (number, ...recent) => ({
  label: `R6-0${number}`,
  chemistry: 'LIPO',
  cellCount: 6,
  capacityMah: 1300,
  readings: [...weekends(30, { shift: number }), ...recent],
});

const SAMPLES = [
  racer(1, [51.2, 420]),
  racer(2, [19, FULL], [0.2, 362]),
  racer(3, [19, FULL], [1.5, 358], [0, 380]),
  racer(4, [5, 418]),
  racer(5, [19, FULL], [0.6, 366]),
  racer(6, [19, FULL], [0.9, 359]),
  racer(
    7,
    [19, FULL],
    [4, 352, 'Hit a gate'],
    [2, [384, 385, 384, 368, 385, 384]],
  ),
  {
    label: 'Cine A',
    chemistry: 'LIHV',
    cellCount: 4,
    capacityMah: 850,
    readings: [...weekends(9, { full: 435, stored: 385 }), [3, 420]],
  },
  {
    label: 'Whoop 7',
    chemistry: 'LIHV',
    cellCount: 1,
    capacityMah: 300,
    readings: [
      ...weekends(14, { full: 435, flown: 326, stored: 385 }),
      [0.7, 321, 'Flew until it dropped'],
    ],
  },
  {
    label: 'LR-1',
    chemistry: 'LIION',
    cellCount: 6,
    capacityMah: 4000,
    note: 'For the 7-inch long-range build',
    readings: weekends(6, { flown: 315, stored: 365, until: 5 * WEEK }),
  },
  {
    label: 'Lift A',
    chemistry: 'LIPO',
    cellCount: 12,
    capacityMah: 16000,
    readings: [],
  },
  {
    label: 'Old 4S',
    chemistry: 'LIPO',
    cellCount: 4,
    capacityMah: 1500,
    archived: true,
    readings: [
      ...weekends(20, { until: 12 * WEEK }),
      [12 * WEEK, [381, 380, 212, 379], 'Puffy'],
    ],
  },
];

function inputFor(pack, value) {
  if (value === FULL) {
    return { mode: FULL };
  }
  return Array.isArray(value)
    ? { mode: ENTRY_MODE.CELLS, cells: value }
    : { mode: ENTRY_MODE.TOTAL, centivolts: value * pack.cellCount };
}

export const loadSamplePacks = createChange(
  'dev/loadSamplePacks',
  (_, { state, now, timestamp }) => {
    const labels = Object.values(state.packs).map(pack => pack.label);
    const histories = {};
    const packs = SAMPLES.filter(({ label }) => !labels.includes(label)).map(
      sample => {
        const pack = buildPack({ ...sample, id: uuid(), createdAt: timestamp });
        histories[pack.id] = sample.readings.map(([hoursAgo, value, note]) =>
          buildLog(pack, inputFor(pack, value), {
            id: uuid(),
            loggedAt: toTimestamp(now - hoursAgo * HOUR_MS),
            note,
          }),
        );
        return pack;
      },
    );
    return {
      documents: { packs: { ...state.packs, ...keyById(packs) } },
      histories,
    };
  },
);
