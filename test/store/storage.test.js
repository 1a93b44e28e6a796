import { markPacks } from '../../src/store/slices/latestLogsSlice';
import { deletePack } from '../../src/store/slices/packsSlice';
import { eraseAllData } from '../../src/store/slices/settingsSlice';
import { createChange } from '../../src/store/writePath';
import { logOf, perCell } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

const write = createChange('test/write', change => change);

let phone;
let pack;
beforeEach(async () => {
  phone = await Phone.launched();
  pack = await phone.addPack({}, perCell(420));
});

async function expectRefusal(attempt, words) {
  const before = { disk: disk.snapshot(), state: phone.state };
  await expect(attempt()).rejects.toMatchObject({
    message: expect.stringContaining(words),
  });
  expect({ disk: disk.snapshot(), state: phone.state }).toEqual(before);
}

test('launch reads no history, and a save only its own', async () => {
  await phone.addPack({}, perCell(380));
  disk.reads = [];
  await phone.launch();
  await phone.log(pack, perCell(380));
  expect(disk.reads).toEqual([
    'packs',
    'latestLogs',
    'timers',
    'settings',
    'entitlement',
    `logs:${pack.id}`,
  ]);
});

test('a slow mark waits on no timer, which Android stops with the screen', async () => {
  const packIds = (await phone.addPacks({ howMany: 3 })).map(({ id }) => id);
  let time = 0;
  const spies = [
    jest.spyOn(global, 'setTimeout'),
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 100)),
  ];
  await phone.do(markPacks({ packIds, mode: 'MARKED_FULL' }));
  expect(setTimeout).not.toHaveBeenCalled();
  spies.forEach(spy => spy.mockRestore());
});

test('a failed write changes nothing, on disk or in memory', () => {
  disk.failWrites(true);
  return expectRefusal(
    () => phone.log(pack, perCell(380)),
    "Couldn't save — try again",
  );
});

test('deleting a pack leaves nothing of it', async () => {
  await phone.do(deletePack({ packId: pack.id }));
  expect(JSON.stringify(disk.snapshot())).not.toContain(pack.id);
});

describe.each([
  ['cut short', '{"version":1,"data":[{', 'damaged'],
  ['of the wrong shape', '{"version":1,"data":[{"id":7}]}', 'damaged'],
  ['empty', '', 'damaged'],
  ['from a newer version', '{"version":2,"data":[]}', 'newer version'],
])('a document that is %s', (_, text, words) => {
  test.each(['packs', 'latestLogs', 'timers', 'settings', 'entitlement'])(
    'in %s stops the launch, and neither it nor an alert is touched',
    async key => {
      await phone.buy();
      disk.values.set(key, text);
      const before = disk.snapshot();
      await phone.launch();
      await phone.reopen();
      expect(phone.state.runtime.faults).toEqual([
        { key, fault: expect.stringContaining(words) },
      ]);
      expect(disk.snapshot()).toEqual(before);
      expect(phone.pending).toHaveLength(1);
    },
  );

  test('in one history is never overwritten, and leaves other packs usable', async () => {
    disk.values.set(`logs:${pack.id}`, text);
    await expectRefusal(() => phone.log(pack, perCell(380)), words);
    expect(
      await phone.history(await phone.addPack({}, perCell(380))),
    ).toHaveLength(1);
  });
});

test('a damaged history is set aside when its pack is deleted, until all is erased', async () => {
  disk.values.set(`logs:${pack.id}`, 'garbled');
  await phone.do(deletePack({ packId: pack.id }));
  expect([...disk.values.values()]).toContain('garbled');
  await phone.do(eraseAllData());
  expect([...disk.values.keys()].sort()).toEqual([
    'entitlement',
    'latestLogs',
    'packs',
    'settings',
    'timers',
  ]);
});

describe('a limit refuses with nothing changed', () => {
  const fillHistory = (length, fields) => {
    const logs = Array.from({ length }, () => ({
      ...logOf(pack, perCell(380)),
      ...fields,
    }));
    return phone.do(write({ histories: { [pack.id]: logs } }));
  };

  test('at 900 packs', async () => {
    for (let batch = 0; batch < 17; batch++) {
      await phone.addPacks({ howMany: 50 });
    }
    await phone.addPacks({ howMany: 49, archived: true });
    await expectRefusal(() => phone.addPack(), 'up to 900 packs');
  });

  test('at 5,000 readings of a pack', async () => {
    await fillHistory(5000);
    await expectRefusal(
      () => phone.log(pack, perCell(380)),
      "R6-01 can't hold more than 5,000 readings. Retire it and add it anew.",
    );
  });

  test('at 250,000 readings in all', async () => {
    const others = await phone.addPacks({ howMany: 50 });
    const latest = { ...phone.state.latestLogs[pack.id], count: 5000 };
    const latestLogs = Object.fromEntries(others.map(({ id }) => [id, latest]));
    await phone.do(write({ documents: { latestLogs } }));
    await expectRefusal(
      () => phone.log(pack, perCell(380)),
      'up to 250,000 readings',
    );
  });

  test('at 1.5 MB in one value, counted in bytes', () =>
    expectRefusal(
      () => fillHistory(2000, { note: '電'.repeat(200) }),
      'R6-01 would pass 1.5 MB',
    ));
});
