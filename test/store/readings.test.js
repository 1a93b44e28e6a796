import {
  deleteReading,
  editReading,
  markPacks,
  noteReading,
} from '../../src/store/slices/latestLogsSlice';
import { updatePack } from '../../src/store/slices/packsSlice';
import { undoChange } from '../../src/store/slices/undoSlice';
import { adviceFor } from '../../src/utils/advice';
import { cellCheck, hoursIn, perCell, total } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
beforeEach(async () => {
  phone = await Phone.launched();
});

const since = pack => phone.state.timers[pack.id]?.chargedSince;
const advice = pack => adviceFor(phone.state.latestLogs[pack.id]);
const idsOf = log => ({ packId: log.packId, logId: log.id });
const mark = (mode, ...packs) =>
  phone.do(markPacks({ mode, packIds: packs.map(pack => pack.id) }));

test("a reading is stored with the spec's fields, and an edit keeps its time and note", async () => {
  const pack = await phone.addPack();
  const log = await phone.log(pack, total(2282));
  await phone.do(noteReading({ ...idsOf(log), note: 'crashed' }));
  phone.wait(2);
  await phone.do(editReading({ ...idsOf(log), input: perCell(420) }));

  expect(await phone.history(pack)).toEqual([
    {
      id: log.id,
      packId: pack.id,
      totalVolts: 25.2,
      perCellVolts: 4.2,
      status: 'CHARGED',
      entryMode: 'PER_CELL',
      loggedAt: hoursIn(0),
      editedAt: hoursIn(2),
      note: 'crashed',
    },
  ]);
});

test('the timer follows the run of charged readings that ends the list', async () => {
  const pack = await phone.addPack({}, perCell(420));
  phone.wait(1);
  const middle = await phone.log(pack, perCell(419));
  phone.wait(1);
  await phone.log(pack, perCell(418));
  expect(since(pack)).toBe(hoursIn(0));

  await phone.do(editReading({ ...idsOf(middle), input: perCell(380) }));
  expect(since(pack)).toBe(hoursIn(2));
  await phone.do(deleteReading(idsOf(middle)));
  expect(since(pack)).toBe(hoursIn(0));

  phone.wait(-100);
  await phone.log(pack, perCell(380));
  expect(since(pack)).toBeUndefined();
});

describe('changing a pack', () => {
  const change = (pack, fields) =>
    phone.do(updatePack({ packId: pack.id, ...fields }));

  test('recomputes each reading from the value as typed', async () => {
    const pack = await phone.addPack({}, total(2100), perCell(380));
    await mark('MARKED_FULL', pack);
    await change(pack, { cellCount: 5, chemistry: 'LIHV' });
    expect(await phone.history(pack)).toMatchObject([
      { totalVolts: 21, perCellVolts: 4.2, status: 'ABOVE_STORAGE' },
      { totalVolts: 19, perCellVolts: 3.8, status: 'STORAGE' },
      { totalVolts: 21.75, perCellVolts: 4.35, status: 'CHARGED' },
    ]);
  });

  test('is refused, with a count, if readings would go out of range', async () => {
    const pack = await phone.addPack(
      {},
      total(2280),
      total(2520),
      perCell(380),
    );
    const before = disk.snapshot();
    await expect(change(pack, { cellCount: 4 })).rejects.toMatchObject({
      message: expect.stringContaining(
        '2 readings would fall outside 2.50–4.40',
      ),
    });
    expect(disk.snapshot()).toEqual(before);
  });

  test('keeps the cell count once its cells have been checked', async () => {
    const pack = await phone.addPack({ cellCount: 2 }, cellCheck(380, 381));
    await expect(change(pack, { cellCount: 3 })).rejects.toMatchObject({
      message: expect.stringContaining("cell count can't change"),
    });
  });
});

test("a mark gives each pack its own chemistry's value, in one write", async () => {
  const packs = [];
  for (const chemistry of ['LIPO', 'LIHV', 'LIION']) {
    packs.push(await phone.addPack({ chemistry }));
  }
  const volts = () =>
    packs.map(({ id }) => phone.state.latestLogs[id].log.perCellVolts);
  disk.writes = [];
  await mark('MARKED_FULL', ...packs);
  expect(volts()).toEqual([4.2, 4.35, 4.2]);
  expect(disk.writes).toHaveLength(1);
  await mark('MARKED_STORED', ...packs);
  expect(volts()).toEqual([3.8, 3.85, 3.65]);
});

describe('undo', () => {
  test.each([
    ['a save', pack => phone.log(pack, total(2280))],
    ['a mark', pack => mark('MARKED_STORED', pack)],
    [
      'an edit',
      (_, log) => phone.do(editReading({ ...idsOf(log), input: perCell(380) })),
    ],
    ['a delete', (_, log) => phone.do(deleteReading(idsOf(log)))],
  ])(
    'after %s restores readings, timers and alerts exactly',
    async (_, act) => {
      await phone.buy();
      const pack = await phone.addPack();
      const first = await phone.log(pack, perCell(420));
      phone.wait(5);
      await phone.log(pack, perCell(419));
      const before = { disk: disk.snapshot(), pending: phone.pending };

      await act(pack, first);
      expect(phone.pending).not.toEqual(before.pending);
      await phone.do(undoChange(phone.state.undo));
      expect({ disk: disk.snapshot(), pending: phone.pending }).toEqual(before);
    },
  );

  test('is withdrawn by a later change', async () => {
    const pack = await phone.addPack({}, perCell(420));
    const offer = phone.state.undo;
    await phone.log(pack, perCell(380));
    await expect(phone.do(undoChange(offer))).rejects.toMatchObject({
      message: 'That can no longer be undone.',
    });
    expect(await phone.history(pack)).toHaveLength(2);
  });
});

describe("a cell check's warning", () => {
  test('outlasts totals, marks and a relaunch, until a newer check clears it', async () => {
    const pack = await phone.addPack(
      { cellCount: 14 },
      cellCheck(...Array(13).fill(385), 250),
    );
    expect(advice(pack).action).toBe('Charge gently, inspect for swelling');
    await phone.log(pack, total(5255));
    expect(advice(pack)).toMatchObject({
      action: 'Check cells',
      tone: 'yellow',
    });
    await mark('MARKED_STORED', pack);
    await phone.launch();
    expect(advice(pack).action).toBe('Check cells');
    await phone.log(pack, cellCheck(...Array(14).fill(380)));
    expect(advice(pack).action).toBe('Safe to store');
  });

  test('says "Do not charge" of a full pack with a dead cell, and keeps its alert', async () => {
    await phone.buy();
    const pack = await phone.addPack({}, cellCheck(420, 420, 420, 420, 420, 0));
    expect(advice(pack)).toMatchObject({
      action: 'Do not charge',
      tone: 'red',
    });
    expect(phone.pending).toMatchObject([{ packId: pack.id }]);
  });
});
