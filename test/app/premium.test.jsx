import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import {
  control,
  fill,
  happen,
  keys,
  moveAppTo,
  openApp,
  tap,
  tile,
  tileNames,
} from '../support/app';
import { perCell } from '../support/builders';
import Phone from '../support/Phone';

let phone;
let pack;
beforeEach(async () => {
  phone = await Phone.launched();
  pack = await phone.addPack({}, perCell(420));
});

test.each([
  ['Buy Premium', 'offline', 'Purchase needs a connection'],
  ['Buy Premium', 'error', "The store couldn't finish that — try again"],
  ['Buy Premium', 'cancelled', 'Purchase cancelled. You were not charged.'],
  ['Restore purchase', 'purchased', 'No purchase to restore'],
])(
  '"%s" with a store set to %s says "%s"',
  async (button, outcome, message) => {
    phone.billing.setOutcome(outcome);
    await openApp(phone);
    await tap('Settings', 'Get Premium', button);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(phone.state.entitlement.premium).toBe(false);
  },
);

test('a purchase is busy, then returns to Settings with the alert on and allowed', async () => {
  let finish;
  jest
    .spyOn(phone.billing, 'buy')
    .mockReturnValue(new Promise(resolve => (finish = resolve)));
  await openApp(phone);
  await tap('Settings', 'Get Premium', 'Buy Premium');
  expect(control('Buy Premium')).toBeDisabled();
  await happen(() => finish({ status: 'purchased', purchaseToken: 'token' }));
  expect(control('48-hour alert')).toBeChecked();
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
  expect(screen.getByText(`Stowvolt ${version}`)).toBeOnTheScreen();
  await tap('48-hour alert');
  expect(phone.pending).toEqual([]);
});

test('blocked notifications show on the Dashboard and in Settings, until allowed', async () => {
  phone.scheduler.setPermission('DENIED');
  await phone.buy();
  await openApp(phone);
  await tap('Fix');
  expect(screen.getByText('Notifications blocked')).toBeOnTheScreen();
  await tap('Open settings');
  await moveAppTo('active');
  expect(screen.queryByText('Notifications blocked')).toBeNull();
  expect(phone.pending).toHaveLength(1);
});

test('a scheduler failure does not fail a save, and Settings shows it', async () => {
  await phone.buy();
  await phone.addPack({ label: 'Next' });
  await openApp(phone);
  jest.spyOn(phone.scheduler, 'schedule').mockRejectedValue(new Error('Busy'));
  await tap(tile('Next'), ...keys('2520'), 'Save');
  expect(control('Charged: 2')).toBeOnTheScreen();
  await tap('Settings');
  expect(screen.getByText(/Couldn't set the alerts/)).toBeOnTheScreen();
});

test('erasing needs the word, and keeps Premium', async () => {
  await phone.buy();
  await openApp(phone);
  await tap('Settings', 'Key vibration', /Erase all data/);
  await fill('Type ERASE to confirm', 'ERAS');
  expect(control('Erase')).toBeDisabled();
  expect(screen.getByText('Type ERASE in capitals')).toBeOnTheScreen();
  await fill('Type ERASE to confirm', 'ERASE');
  await tap('Erase');
  expect(screen.getByText('No packs yet')).toBeOnTheScreen();
  expect(phone.state).toMatchObject({
    settings: { hapticOn: true },
    entitlement: { premium: true },
  });
  expect(phone.pending).toEqual([]);
});

describe('a press on an alert', () => {
  test('that starts the app opens Quick Log once, above the Dashboard', async () => {
    phone.scheduler.onPress = handler => handler(pack.id);
    await openApp(phone);
    expect(screen.getByRole('heading')).toHaveTextContent('R6-01');
    await tap('Back');
    await moveAppTo('active');
    expect(tileNames()).toHaveLength(1);
  });

  test("replaces another pack's Quick Log, and what was typed there", async () => {
    await phone.addPack({ label: 'Other' });
    await openApp(phone);
    await tap(tile('Other'), ...keys('2280'));
    await happen(() => phone.scheduler.press({ packId: pack.id }));
    expect(screen.getByRole('heading')).toHaveTextContent('R6-01');
    expect(control('Save')).toBeDisabled();
    await tap('Back');
    expect(tileNames()).toHaveLength(2);
  });

  test.each(['deleted', undefined])(
    'for the pack "%s" opens the Dashboard',
    async packId => {
      await openApp(phone);
      await tap('Settings');
      await happen(() => phone.scheduler.press({ packId }));
      expect(tileNames()).toHaveLength(1);
    },
  );
});
