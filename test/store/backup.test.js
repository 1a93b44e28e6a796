import fc from 'fast-check';
import { changeSettings } from '../../src/store/slices/settingsSlice';
import {
  openBackup,
  restoreBackup,
  saveBackup,
} from '../../src/store/transfers';
import { adviceFor } from '../../src/utils/advice';
import backupV1 from '../fixtures/backup-v1.json';
import storedV1 from '../fixtures/stored-v1.json';
import { anyFleet, enterFleet } from '../support/anyFleet';
import { hoursIn, perCell } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

const step = () => {};

function newPhone() {
  disk.reset();
  return Phone.launched();
}

async function restore(phone, text) {
  phone.file = { text };
  const backup = await phone.do(openBackup({ step }));
  return phone.do(restoreBackup({ backup, step }));
}

function altered(alter) {
  const file = JSON.parse(JSON.stringify(backupV1));
  alter(file);
  return JSON.stringify(file);
}

const WHOLE = JSON.stringify(backupV1);

test('a backup restores to the same records', () =>
  fc.assert(
    fc.asyncProperty(anyFleet, fc.boolean(), async (fleet, hapticOn) => {
      const old = await newPhone();
      await enterFleet(old, fleet);
      await old.do(changeSettings({ hapticOn, autoAdvance: !hapticOn }));
      await old.do(saveBackup({ step }));
      const records = await old.records();
      const { latestLogs, timers, settings } = old.state;

      const phone = await newPhone();
      await phone.addPack({ label: 'Replaced' }, perCell(420));
      await restore(phone, old.file.text);
      expect(await phone.records()).toEqual(records);
      expect(phone.state).toEqual(
        expect.objectContaining({ latestLogs, timers, settings }),
      );
    }),
    { seed: 7, numRuns: 40 },
  ));

test('a backup is named by its time and holds nothing of Premium', async () => {
  const phone = await newPhone();
  await phone.buy();
  await phone.do(saveBackup({ step }));
  expect(phone.file.name).toBe('stowvolt-backup-2027-01-08-190000.json');
  expect(phone.file.text).not.toMatch(/premium|token|permission/i);
  expect(phone.state.settings.lastBackupAt).toBe(hoursIn(0));
});

test('a backup that would be refused is not written', async () => {
  const phone = await newPhone();
  const key = `logs:${(await phone.addPack({}, perCell(380))).id}`;
  disk.values.set(
    key,
    disk.values.get(key).replace('"perCellVolts":3.8', '"perCellVolts":9'),
  );
  await expect(phone.do(saveBackup({ step }))).rejects.toMatchObject({
    name: 'Refusal',
  });
  expect(phone.file).toBeNull();
});

test('one damaged history is named, and the rest is still backed up', async () => {
  const phone = await newPhone();
  const pack = await phone.addPack(
    { label: 'Hurt' },
    perCell(380),
    perCell(420),
  );
  await phone.addPack({}, perCell(380), perCell(390));
  disk.values.set(`logs:${pack.id}`, '{');
  expect(await phone.do(saveBackup({ step }))).toHaveProperty('incomplete', [
    'Hurt',
  ]);
  expect(await phone.do(openBackup({ step }))).toHaveProperty('incomplete', [
    'Hurt',
  ]);
  expect(
    JSON.parse(phone.file.text).packs.map(({ logs }) => logs.length),
  ).toEqual([1, 2]);
});

test.each([
  ['a backup', 1, phone => phone.do(saveBackup({ step }))],
  ['a restore', 5, phone => restore(phone, WHOLE)],
])(
  '%s stops at a read that fails in passing',
  async (_, failingRead, attempt) => {
    const phone = await newPhone();
    await phone.buy();
    await phone.addPack({}, perCell(420));
    const before = disk.snapshot();
    let reads = 0;
    disk.beforeRead = () =>
      ++reads === failingRead && Promise.reject(new Error('Locked'));
    await expect(attempt(phone)).rejects.toMatchObject({
      message: expect.stringContaining('did not answer'),
    });
    expect(disk.snapshot()).toEqual(before);
  },
);

test('a file cannot grant Premium, set the permission or switch alerts off', async () => {
  const phone = await newPhone();
  await restore(
    phone,
    altered(file => {
      file.entitlement = { premium: true };
      Object.assign(file.settings, {
        overnightAlerts: false,
        notificationPermission: 'GRANTED',
      });
    }),
  );
  expect(phone.state.entitlement.premium).toBe(false);
  expect(phone.state.settings).toMatchObject({
    overnightAlerts: true,
    notificationPermission: 'UNKNOWN',
  });
});

test('status, timers and alerts are derived afresh', async () => {
  const phone = await newPhone();
  await phone.buy();
  await restore(phone, WHOLE.replaceAll('"CHARGED"', '"STORAGE"'));
  expect(phone.pending).toMatchObject([{ label: 'R6-01' }]);
});

test.each([
  ['empty', '', 'The file is empty'],
  ['truncated', WHOLE.slice(0, 400), 'cut short'],
  ['a spreadsheet', 'label,cells\nA,6', 'not a Stowvolt backup'],
  ["another app's", '{"version":1,"packs":[]}', 'not a Stowvolt backup'],
  ['newer', altered(file => (file.version = 2)), 'A newer version of Stowvolt'],
  [
    'bad in a pack',
    altered(file => (file.packs[1].cellCount = 0)),
    'pack 2 has a bad "cellCount"',
  ],
  [
    'holding a pack twice',
    altered(file => file.packs.push(file.packs[0])),
    'pack 4 has a bad "id"',
  ],
  [
    'bad in a reading',
    altered(file => (file.packs[0].logs[0].totalVolts = 99)),
    'reading 1 of R6-01',
  ],
  ['not writable', WHOLE, "Couldn't save — try again"],
])(
  'a file that is %s is refused with its cause, and changes nothing',
  async (name, text, words) => {
    const phone = await newPhone();
    await phone.addPack({}, perCell(420));
    const before = disk.snapshot();
    disk.failWrites(name === 'not writable');
    await expect(restore(phone, text)).rejects.toMatchObject({
      message: expect.stringContaining(words),
    });
    expect(disk.snapshot()).toEqual(before);
  },
);

test('a restore over unreadable data sets it aside in the same write, and keeps Premium', async () => {
  const phone = await newPhone();
  await phone.buy();
  disk.values.set('packs', 'garbled');
  await phone.launch();
  disk.writes = [];
  await restore(phone, WHOLE);
  const sideKey = `unreadable:${hoursIn(0)}:packs`;
  expect(disk.writes[0]).toEqual(expect.arrayContaining(['packs', sideKey]));
  expect(disk.values.get(sideKey)).toBe('garbled');
  expect(phone.state.runtime.faults).toEqual([]);
  expect(phone.pending).toHaveLength(1);
});

describe('version 1 opens whole', () => {
  async function expectFrozenFleet(phone) {
    expect(Object.values(await phone.records())).toEqual(backupV1.packs);
    expect(phone.state.settings).toMatchObject(backupV1.settings);
    expect(
      backupV1.packs.map(
        ({ id }) => adviceFor(phone.state.latestLogs[id]).action,
      ),
    ).toEqual(['Discharge to storage', 'Check cells', 'Log a voltage']);
  }

  test('from storage', async () => {
    Object.entries(storedV1).forEach(([key, value]) =>
      disk.values.set(key, JSON.stringify(value)),
    );
    const phone = new Phone();
    phone.billing.setOutcome('offline');
    await phone.launch();
    await expectFrozenFleet(phone);
    expect(phone.state.entitlement.premium).toBe(true);
  });

  test('from a backup, also one that an editor gave a byte order mark', async () => {
    const phone = await newPhone();
    await restore(phone, `\uFEFF${WHOLE}`);
    await expectFrozenFleet(phone);
  });
});
