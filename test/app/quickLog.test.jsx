import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, Vibration } from 'react-native';
import {
  control,
  happen,
  keys,
  openApp,
  readout,
  tap,
  tapFast,
  tile,
  tileNames,
} from '../support/app';
import { cellCheck } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
let pack;
beforeEach(async () => {
  phone = await Phone.launched();
  pack = await phone.addPack();
  await openApp(phone);
  await tap(tile('R6-01'));
});

const preview = () => screen.getByTestId('advice');

test('the preview follows the keys, and is announced', async () => {
  await tap('2');
  expect(preview()).toHaveTextContent(/Keep typing.*15.00–26.40 V/);
  expect(control('Save')).toBeDisabled();
  await tap(...keys('580'));
  expect(readout()).toBe('25.80');
  expect(preview()).toHaveTextContent(
    /Discharge to storage.*Overcharged · 4.30 V\/cell · target 22.80 V/,
  );

  const isAnnounced =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibility.mock.lastCall[0].includes(
          'Overcharged',
        )
      : preview().findAllByProps({ 'aria-live': 'polite' }).length > 0;
  expect(isAnnounced).toBe(true);
});

test('a failed write says so and keeps the value', async () => {
  disk.failWrites(true);
  await tap(...keys('22.80'), 'Save');
  expect(preview()).toHaveTextContent(/Couldn't save — try again/);
  expect(readout()).toBe('22.80');
  disk.failWrites(false);
  await tap('Save');
  expect(tileNames()).toEqual([
    'R6-01, LiPo 6S, 3.80 volts per cell, Safe to store, just now',
  ]);
});

test('two fast taps type a digit twice, and save once', async () => {
  await happen(() => tapFast('2', '2'));
  await happen(() => tapFast('Save', 'Save'));
  expect(await phone.history(pack)).toMatchObject([{ totalVolts: 22 }]);
});

test('Save takes keys that have not been drawn yet', async () => {
  await tap(...keys('24'));
  await happen(() => tapFast(...keys('99'), 'Save'));
  expect(await phone.history(pack)).toMatchObject([
    { totalVolts: 24.99, status: 'CHARGED' },
  ]);
});

test('an entry for the other mode is one tap from valid, and the mode is remembered', async () => {
  await tap(...keys('380'), 'Switch to Per cell');
  expect(readout()).toBe('3.80');
  await tap('Save');
  await tap(tile('R6-01'));
  expect(control('Per cell')).toBeChecked();
});

test('holding backspace clears', async () => {
  await tap(...keys('228'), 'Backspace');
  expect(readout()).toBe('22');
  await happen(() => fireEvent(control('Backspace'), 'longPress'));
  expect(readout()).not.toMatch(/\d/);
});

test('keys tick until "Key vibration" is off', async () => {
  await tap('2');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await tap('Back', 'Settings', 'Key vibration', 'Back');
  await tap(tile('R6-01'), '2');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('the keyboard of a search does not stay up', async () => {
  await tap('Back', 'Search');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap(tile('R6-01'));
  expect(dismiss).toHaveBeenCalled();
});

test('a reading too low to save offers to retire the pack', async () => {
  await tap(...keys('9.00'), 'Retire pack', 'Retire');
  expect(tileNames()).toEqual([]);
  await tap(/Retired packs/, 'Bring back R6-01', 'Back');
  expect(tileNames()).toHaveLength(1);
});

test("the preview of a total keeps a cell check's warning", async () => {
  await happen(() => phone.log(pack, cellCheck(385, 385, 385, 385, 385, 360)));
  await tap(...keys('2280'));
  expect(preview()).toHaveTextContent(/Check cells.*cell 6 read 3.60 V/);
});
