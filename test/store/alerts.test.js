import { restorePremium } from '../../src/store/slices/entitlementSlice';
import { markPacks } from '../../src/store/slices/latestLogsSlice';
import { updatePack } from '../../src/store/slices/packsSlice';
import { tick } from '../../src/store/slices/runtimeSlice';
import { HOUR, hoursIn, perCell, START } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
beforeEach(async () => {
  phone = await Phone.launched();
});

async function chargeMany(howMany) {
  const packs = await phone.addPacks({ howMany });
  await phone.do(
    markPacks({ mode: 'MARKED_FULL', packIds: packs.map(pack => pack.id) }),
  );
}

test('buying schedules the timers still in the future, and stores their ids', async () => {
  await phone.addPack({ label: 'Old' }, perCell(420));
  phone.wait(49);
  const pack = await phone.addPack({ label: 'New' }, perCell(420));
  await phone.buy();
  expect(phone.pending).toMatchObject([
    { label: 'New', fireAt: START + 97 * HOUR },
  ]);
  expect(phone.state.timers[pack.id]).toEqual({
    packId: pack.id,
    chargedSince: hoursIn(49),
    notificationId: phone.pending[0].id,
    notified: false,
  });
});

test('with 80 packs charged and the app closed, 49 alerts and a summary cover them', async () => {
  await phone.buy();
  await chargeMany(49);
  phone.wait(1);
  await chargeMany(31);
  phone.wait(48);
  const { delivered } = phone.scheduler.getState();
  expect(new Set(delivered.flatMap(alert => alert.packId ?? [])).size).toBe(49);
  expect(delivered.filter(alert => !alert.packId)).toMatchObject([
    { count: 31, fireAt: START + 49 * HOUR },
  ]);
});

test("a summary's packs get their own alerts as places free up", async () => {
  await phone.buy();
  await chargeMany(49);
  phone.wait(10);
  await chargeMany(31);
  phone.wait(39);
  await phone.reopen();
  expect(phone.pending.map(alert => Boolean(alert.packId))).toEqual(
    Array(31).fill(true),
  );
});

describe('with Premium and a charged pack', () => {
  let pack;
  beforeEach(async () => {
    await phone.buy();
    pack = await phone.addPack({}, perCell(420));
  });

  test('a rename changes the text and keeps the time', async () => {
    const [before] = phone.pending;
    phone.wait(3);
    await phone.do(updatePack({ packId: pack.id, label: 'Red' }));
    expect(phone.pending).toEqual([{ ...before, label: 'Red' }]);
  });

  test('a delivered alert stays on show until the pack is discharged', async () => {
    phone.wait(49);
    await phone.reopen();
    expect(await phone.scheduler.listDelivered()).toHaveLength(1);
    await phone.log(pack, perCell(380));
    expect(await phone.scheduler.listDelivered()).toEqual([]);
  });

  test('a clock set back does not fire the alert again', async () => {
    phone.wait(48);
    await phone.reopen();
    phone.wait(-24);
    await phone.launch();
    expect(phone.pending).toEqual([]);
  });

  test('an alert that Android is late with stays until the pack is discharged', async () => {
    phone.time += 48.5 * HOUR;
    await phone.reopen();
    await phone.reopen();
    expect(phone.pending).toHaveLength(1);
    await phone.log(pack, perCell(380));
    expect(phone.pending).toEqual([]);
  });

  test('late alerts leave a place for those still to come', async () => {
    await chargeMany(49);
    phone.time += 49 * HOUR;
    await chargeMany(3);
    expect(phone.pending).toHaveLength(50);
    expect(phone.pending.at(-1)).toMatchObject({ count: 3 });
  });

  test.each(['launch', 'reopen'])(
    '%s creates every alert again, even after a failure',
    async event => {
      const schedule = jest
        .spyOn(phone.scheduler, 'schedule')
        .mockRejectedValueOnce(new Error('Busy'));
      await phone[event]();
      expect(phone.state.alerts.failing).toBe(true);
      await phone.do(tick());
      await phone.do(tick());
      expect(phone.state.alerts.failing).toBe(false);
      expect(schedule).toHaveBeenCalledTimes(2);
    },
  );

  test.each(['offline', 'error'])(
    'a store that answers %s leaves Premium alone',
    async outcome => {
      phone.billing.refund();
      phone.billing.setOutcome(outcome);
      await phone.launch();
      expect(phone.pending).toHaveLength(1);
      phone.billing.setOutcome('purchased');
      await phone.reopen();
      expect(phone.state.entitlement.premium).toBe(false);
      expect(phone.pending).toEqual([]);
    },
  );
});

describe('permission', () => {
  test('is asked for by an action, never by a launch', async () => {
    const request = jest.spyOn(phone.scheduler, 'requestPermission');
    await phone.addPack();
    await phone.billing.buy('premium');
    await phone.launch();
    expect(phone.state.entitlement.premium).toBe(true);
    expect(request).not.toHaveBeenCalled();
    await phone.addPack();
    expect(request).toHaveBeenCalledTimes(1);
  });

  test('that Android calls denied is asked for once', async () => {
    const request = jest.spyOn(phone.scheduler, 'requestPermission');
    phone.scheduler.setPermission('DENIED');
    await phone.reopen();
    expect(phone.state.settings.notificationPermission).toBe('UNKNOWN');
    await phone.buy();
    await phone.launch();
    await phone.addPack();
    expect(phone.state.settings.notificationPermission).toBe('DENIED');
    expect(request).toHaveBeenCalledTimes(1);
  });
});

test('a purchase is not undone by an older "not owned" that arrives after it', async () => {
  let answer;
  jest
    .spyOn(phone.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await phone.reopen();
  await phone.buy();
  answer({ status: 'none' });
  await phone.settle();
  expect(phone.state.entitlement.premium).toBe(true);
});

test('a purchase that could not be stored can be restored', async () => {
  disk.failWrites(true);
  await expect(phone.buy()).rejects.toMatchObject({
    message: "Couldn't save — try again",
  });
  disk.failWrites(false);
  await phone.do(restorePremium());
  expect(phone.state.entitlement).toEqual({
    premium: true,
    productId: 'stowvolt_premium',
    purchaseToken: 'stand-in:stowvolt_premium',
    verifiedAt: hoursIn(0),
  });
});
