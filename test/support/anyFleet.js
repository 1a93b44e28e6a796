import fc from 'fast-check';
import {
  editReading,
  markPacks,
  noteReading,
} from '../../src/store/slices/latestLogsSlice';
import { updatePack } from '../../src/store/slices/packsSlice';
import { cellCheck, perCell, total } from './builders';
import { CHEMISTRY_NAMES } from './specTable';

const AWKWARD = [
  '"',
  ',',
  ';',
  '\n',
  '\r\n',
  '\t',
  '🔋',
  '=',
  "'",
  '-',
  '+',
  '@',
  ' ',
  'ü',
  'A',
  '1',
  '<b>',
];

const anyText = fc
  .string({ unit: fc.constantFrom(...AWKWARD), maxLength: 7 })
  .map(text => text.trim());

export const anyFleet = fc.array(
  fc.record({
    label: fc.oneof(fc.constant('Twin'), anyText.filter(Boolean)),
    note: anyText,
    chemistry: fc.constantFrom(...CHEMISTRY_NAMES),
    cellCount: fc.constantFrom(1, 6, 14),
    capacityMah: fc.option(fc.integer({ min: 100, max: 50_000 })),
    archived: fc.boolean(),
    readings: fc.array(
      fc.record({
        how: fc.constantFrom(
          'total',
          'perCell',
          'cells',
          'MARKED_FULL',
          'MARKED_STORED',
        ),
        cell: fc.integer({ min: 260, max: 435 }),
        hoursLater: fc.constantFrom(0, 0.001, 30, -50),
        note: anyText,
        edited: fc.boolean(),
      }),
      { maxLength: 4 },
    ),
  }),
  { minLength: 1, maxLength: 4 },
);

async function takeReading(
  phone,
  pack,
  { how, cell, hoursLater, note, edited },
) {
  const input = {
    total: total(cell * pack.cellCount + 1),
    perCell: perCell(cell),
    cells: cellCheck(cell - 9, ...Array(pack.cellCount - 1).fill(cell)),
  }[how];
  phone.wait(hoursLater);
  await (input
    ? phone.log(pack, input)
    : phone.do(markPacks({ packIds: [pack.id], mode: how })));
  const ids = {
    packId: pack.id,
    logId: phone.state.latestLogs[pack.id].log.id,
  };
  await phone.do(noteReading({ ...ids, note }));
  if (edited && input) {
    await phone.do(editReading({ ...ids, input }));
  }
}

/** Enters a fleet through the store, as its pilot would have. */
export async function enterFleet(phone, fleet) {
  for (const { readings, archived, ...fields } of fleet) {
    const pack = await phone.addPack(fields);
    for (const reading of readings) {
      await takeReading(phone, pack, reading);
    }
    await phone.do(updatePack({ packId: pack.id, archived }));
  }
}
