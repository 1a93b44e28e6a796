import fc from 'fast-check';
import pLimit from 'p-limit';
import { buyPremium } from '../../src/store/slices/entitlementSlice';
import {
  addReading,
  deleteReading,
  editReading,
  markPacks,
} from '../../src/store/slices/latestLogsSlice';
import {
  addPacks,
  deletePack,
  updatePack,
} from '../../src/store/slices/packsSlice';
import {
  changeSettings,
  eraseAllData,
} from '../../src/store/slices/settingsSlice';
import { undoChange } from '../../src/store/slices/undoSlice';
import { cellCheck, perCell } from '../support/builders';
import FleetModel from '../support/FleetModel';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';
import { CHEMISTRY_NAMES } from '../support/specTable';

const edit =
  fieldsOf =>
  ({ model, pack, dice }) =>
    pack && [
      updatePack({ packId: pack.id, ...fieldsOf(dice) }),
      () => model.change(() => Object.assign(pack, fieldsOf(dice))),
    ];

// Each gives its thunk and what an acknowledgement does to the model.
const ACTIONS = {
  add: ({ model, dice: { chemistry, n } }) => [
    addPacks({ label: `P${n}`, chemistry, cellCount: 2, howMany: 1 + (n % 2) }),
    added =>
      model.change(() =>
        added.forEach(({ id, label }) =>
          model.packs.push({
            id,
            label,
            chemistry,
            archived: false,
            readings: [],
          }),
        ),
      ),
  ],
  log: ({ model, pack, dice: { input }, at }) =>
    pack && [
      addReading({ packId: pack.id, input }),
      ({ id }) =>
        model.change(() => pack.readings.push({ id, input, at }), [pack.id]),
    ],
  mark({ model, dice: { n, flag }, at, phone }) {
    const mode = flag ? 'MARKED_FULL' : 'MARKED_STORED';
    const packIds = model.packs.slice(n % 2).map(pack => pack.id);
    const markOne = packId =>
      model.pack(packId).readings.push({
        id: phone.state.latestLogs[packId].log.id,
        input: { mode },
        at,
      });
    return (
      packIds.length > 0 && [
        markPacks({ packIds, mode }),
        () => model.change(() => packIds.forEach(markOne), packIds),
      ]
    );
  },
  editReading: ({ model, pack, reading, dice: { input } }) =>
    reading && [
      editReading({ packId: pack.id, logId: reading.id, input }),
      () => model.change(() => (reading.input = input), [pack.id]),
    ],
  deleteReading: ({ model, pack, reading }) =>
    reading && [
      deleteReading({ packId: pack.id, logId: reading.id }),
      () =>
        model.change(
          () => (pack.readings = pack.readings.filter(r => r !== reading)),
          [pack.id],
        ),
    ],
  rename: edit(({ n }) => ({ label: `Renamed ${n}` })),
  changeChemistry: edit(({ chemistry }) => ({ chemistry })),
  retireOrBringBack: edit(({ flag }) => ({ archived: !flag })),
  deletePack: ({ model, pack }) =>
    pack && [
      deletePack({ packId: pack.id }),
      () =>
        model.change(() => (model.packs = model.packs.filter(p => p !== pack))),
    ],
  buy: ({ model }) => {
    // The store has sold it, whether or not the app manages to note that.
    model.premium = true;
    return [buyPremium(), () => (model.alertsOn = true)];
  },
  toggle: ({ model, dice: { flag } }) => [
    changeSettings({ overnightAlerts: flag }),
    () => (model.alertsOn = flag),
  ],
  erase: ({ model }) => [
    eraseAllData(),
    () =>
      model.change(() => Object.assign(model, { packs: [], alertsOn: true })),
  ],
};

// These happen between batches of actions.
const EVENTS = {
  nothing() {},
  undo: ({ phone, model }) =>
    model.beforeLastSave &&
    attempt(phone, undoChange(phone.state.undo), () => model.undo()),
  relaunch({ phone, model }) {
    model.beforeLastSave = null;
    return phone.launch();
  },
  refund({ phone, model }) {
    model.premium = false;
    phone.billing.refund();
    return phone.reopen();
  },
  changePermission({ phone, dice }) {
    phone.scheduler.setPermission(dice.flag ? 'GRANTED' : 'DENIED');
    return phone.reopen();
  },
  moveClock({ phone, dice }) {
    phone.wait(dice.hours);
    return phone.reopen();
  },
};

const attempt = (phone, thunk, acknowledge) =>
  phone.store
    .dispatch(thunk)
    .unwrap()
    .then(acknowledge, error =>
      expect(error.message).toMatch(/Couldn't save|has been deleted/),
    );

const anyCell = fc.constantFrom(320, 380, 400, 407, 415, 420, 430, 435);

const diceFor = (table, ...favourites) =>
  fc.record({
    name: fc.constantFrom(...favourites, ...Object.keys(table)),
    n: fc.nat(99),
    flag: fc.constantFrom(true, true, false),
    hours: fc.constantFrom(1, 24, 48, 60, -30, -60),
    chemistry: fc.constantFrom(...CHEMISTRY_NAMES),
    input: fc.oneof(
      anyCell.map(perCell),
      fc.tuple(anyCell, anyCell).map(cells => cellCheck(...cells)),
    ),
  });

const anySequence = fc.array(
  fc.record({
    atOnce: fc.array(
      diceFor(ACTIONS, 'add', 'add', 'log', 'log', 'log', 'log', 'buy'),
      { minLength: 1, maxLength: 4 },
    ),
    event: diceFor(EVENTS, 'nothing', 'moveClock', 'moveClock', 'undo'),
    failures: fc.oneof(
      fc.constant([]),
      fc.array(fc.boolean(), { maxLength: 12 }),
    ),
  }),
  { minLength: 4, maxLength: 20, size: 'max' },
);

const FALLIBLE_CALLS = [
  'schedule',
  'cancel',
  'cancelAll',
  'listPending',
  'getPermission',
];

/** Makes writes and scheduler calls fail in the pattern that it is handed. */
function saboteur(phone) {
  let failures = [];
  const maybeFail = async () =>
    failures.shift() && Promise.reject(new Error('Failed on purpose'));
  disk.beforeWrite = maybeFail;
  for (const name of FALLIBLE_CALLS) {
    const call = phone.scheduler[name];
    phone.scheduler[name] = (...args) => maybeFail().then(() => call(...args));
  }
  return async (pattern, work) => {
    failures = [...pattern];
    await work();
    await phone.settle();
    failures = [];
    if (pattern.includes(true)) {
      await phone.reopen();
    }
  };
}

async function expectAgreement(phone, model) {
  const { documents } = await phone.storage.readLaunchDocuments();
  const stored = Object.values(await phone.records()).map(
    ({ id, label, chemistry, archived, logs }) => ({
      id,
      label,
      chemistry,
      archived,
      chargedSince: Date.parse(documents.timers[id]?.chargedSince) || null,
      latestId: documents.latestLogs[id]?.log.id,
      readings: logs.map(log => [
        log.id,
        log.perCellVolts,
        Date.parse(log.loggedAt),
      ]),
    }),
  );
  expect(stored).toEqual(model.records());
  expect(phone.state).toEqual(expect.objectContaining(documents));
  expect(documents.entitlement.premium).toBe(model.premium);
  expect(documents.settings.overnightAlerts).toBe(model.alertsOn);

  const wanted = model.alertsAt(
    phone.time,
    phone.scheduler.getState().permission === 'GRANTED',
  );
  expect(
    phone.pending.map(a => `${a.packId} ${a.label} ${a.fireAt}`).sort(),
  ).toEqual(wanted.sort());
  return wanted.length;
}

async function play(sequence, overrides) {
  disk.reset();
  const phone = Object.assign(new Phone(), overrides);
  const model = new FleetModel();
  await phone.launch();
  const despite = saboteur(phone);
  let alertsChecked = 0;

  const start = dice => {
    const pack = model.packs[dice.n % model.packs.length];
    const reading =
      pack?.readings[Math.floor(dice.n / 7) % pack.readings.length];
    const action = ACTIONS[dice.name]({
      phone,
      model,
      pack,
      reading,
      dice,
      at: phone.time,
    });
    return action && attempt(phone, ...action);
  };

  // Most of what can go wrong needs Premium and some packs.
  for (const name of ['buy', 'add']) {
    await despite([], () => start({ name, n: 1, chemistry: 'LIPO' }));
  }
  for (const { atOnce, event, failures } of sequence) {
    await despite(failures, () => Promise.all(atOnce.map(start)));
    await expectAgreement(phone, model);
    await despite(failures, () =>
      EVENTS[event.name]({ phone, model, dice: event }),
    );
    alertsChecked += await expectAgreement(phone, model);
  }
  return alertsChecked;
}

const RUNS = { seed: 48, numRuns: 120 };

test('after any use, disk, timers and alerts are what was acknowledged', async () => {
  let alertsChecked = 0;
  await fc.assert(
    fc.asyncProperty(anySequence, async sequence => {
      alertsChecked += await play(sequence);
    }),
    RUNS,
  );
  expect(alertsChecked).toBeGreaterThan(200);
});

test('the same test fails with the write queue taken out', async () => {
  const { failed, errorInstance } = await fc.check(
    fc.asyncProperty(anySequence, async sequence => {
      await play(sequence, { writeQueue: pLimit(Infinity) });
    }),
    { ...RUNS, endOnFailure: true },
  );
  expect(failed).toBe(true);
  expect(errorInstance).toHaveProperty('matcherResult');
});
