import { screen } from '@testing-library/react-native';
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
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
beforeEach(async () => {
  phone = await Phone.launched();
  await phone.addPacks({ label: 'P1', howMany: 3 });
  await openApp(phone);
});

const current = () => screen.getByRole('heading').props.children;
const stored = async () =>
  Object.values(await phone.records()).map(({ logs }) =>
    logs.map(log => log.totalVolts),
  );

test('packs can come in any order, be skipped and be corrected', async () => {
  await tap('Log round', 'P3', ...keys('2520'), 'Save & next');
  expect(current()).toBe('P1');
  await tap('P3, 4.20, Discharge to storage');
  expect(readout()).toBe('25.20');
  await tap(
    ...keys('2250'),
    'Save & next',
    'Skip',
    ...keys('2280'),
    'Save & next',
  );
  expect(await stored()).toEqual([[], [22.8], [22.5]]);
  expect(tileNames()).toHaveLength(3);
});

test('a round of the selected packs goes by label', async () => {
  await tap('Select packs');
  await tap(tile('P3'), tile('P2'), 'Log round');
  expect(current()).toBe('P2');
  expect(screen.getByText('LiPo 6S · 1 of 2')).toBeOnTheScreen();
});

test('keys typed during a save go to the next pack', async () => {
  await tap('Log round', 'Auto');
  await happen(() => tapFast(...keys('228122822283')));
  expect(await stored()).toEqual([[22.81], [22.82], [22.83]]);
  await tap('Log round');
  expect(control('Auto')).toBeChecked();
});

test('a failed write returns to its pack and value, and keeps what was typed since', async () => {
  await tap('Log round', 'Auto');
  disk.failWrites(true);
  await happen(() => tapFast(...keys('228125')));
  expect([current(), readout()]).toEqual(['P1', '22.81']);
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();

  disk.failWrites(false);
  await tap('Save & next');
  expect([current(), readout()]).toEqual(['P2', '25']);
  await tap(...keys('20'));
  expect(await stored()).toEqual([[22.81], [25.2], []]);
});

test('Auto waits when digits per cell could begin a total', async () => {
  await tap('Log round', 'Auto', 'Per cell', ...keys('252'));
  expect(current()).toBe('P1');
  await tap('0', 'Switch to Total', 'Save & next');
  expect(await stored()).toEqual([[25.2], [], []]);
});

test('a correction left unsaved comes round again, and is not discarded unasked', async () => {
  await tap(
    'Log round',
    ...keys('2280'),
    'Save & next',
    /^P1,/,
    ...keys('2520'),
    'P2',
  );
  expect(control('P1, Not saved')).toBeOnTheScreen();
  await tap('Close', 'Keep editing', 'Skip', 'Skip', 'Save & next');
  expect(await stored()).toEqual([[25.2], [], []]);
  expect(tileNames()).toHaveLength(3);
});

test('digits meant for the next pack do not change a value whose write failed', async () => {
  disk.failWrites(true);
  await tap('Log round', ...keys('24'), 'Save & next', ...keys('2280'));
  expect([current(), readout()]).toEqual(['P1', '24.00']);
});

test('Per cell carries on to packs that were never logged', async () => {
  await tap('Log round', 'Auto', 'Per cell', ...keys('380381382'));
  expect(await stored()).toEqual([[22.8], [22.86], [22.92]]);
});
