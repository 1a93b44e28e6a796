import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import {
  control,
  fill,
  happen,
  moveAppTo,
  openApp,
  tap,
  tile,
  tileNames,
} from '../support/app';
import { perCell } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

const labels = () => tileNames().map(name => name.split(',')[0]);

let phone;
beforeEach(async () => {
  phone = await Phone.launched();
  await phone.addPack({ label: 'A' });
  for (const [label, volts] of Object.entries({
    B: 380,
    P10: 400,
    p2: 320,
    Z: 420,
  })) {
    await phone.addPack({ label }, perCell(volts));
  }
});

test('tiles go red, yellow, green, grey, then by label, under their counts', async () => {
  await openApp(phone);
  expect(labels()).toEqual(['Z', 'p2', 'P10', 'B', 'A']);
  for (const count of [
    'Charged: 1',
    'Needs attention: 2',
    'In storage: 1',
    'Not logged: 1',
  ]) {
    expect(control(count)).toBeOnTheScreen();
  }
});

test('ages move each minute and on return, and the tick stops in the background', async () => {
  const [start, stop] = ['setInterval', 'clearInterval'].map(name =>
    jest.spyOn(global, name),
  );
  await openApp(phone);
  const index = start.mock.calls.findIndex(([, ms]) => ms === 60_000);
  phone.wait(5 / 60);
  await happen(start.mock.calls[index][0]);
  expect(tileNames()[0]).toMatch(/5 minutes ago$/);

  await moveAppTo('background');
  expect(stop).toHaveBeenCalledWith(start.mock.results[index].value);
  phone.wait(30 * 24);
  await moveAppTo('active');
  expect(tileNames()[0]).toMatch(/4 weeks ago, Over 48 h$/);
  expect(tileNames()[3]).toMatch(/Safe to store, 4 weeks ago, Recheck$/);
});

test('the pulse runs on the native driver, and only while it can be seen', async () => {
  let running = 0;
  const timing = jest.spyOn(Animated, 'timing');
  const loop = jest
    .spyOn(Animated, 'loop')
    .mockReturnValue({ start: () => running++, reset: () => running-- });
  await openApp(phone);
  expect(timing).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ duration: 1200, useNativeDriver: true }),
  );
  const setReduceMotion = AccessibilityInfo.addEventListener.mock.calls.find(
    ([name]) => name === 'reduceMotionChanged',
  )[1];

  for (const [event, expected] of [
    [() => tap('Settings'), 0],
    [() => tap('Back'), 1],
    [() => moveAppTo('background'), 0],
    [() => moveAppTo('active'), 1],
    [() => tap('In storage: 1'), 0],
    [() => tap('Show'), 1],
    [() => happen(() => setReduceMotion(true)), 0],
  ]) {
    await event();
    expect(running).toBe(expected);
  }
  expect(screen.getAllByTestId('tile-border')[0]).toHaveStyle({
    borderWidth: 6,
  });
  loop.mockRestore();
});

test('a filter or a search says that it hides red packs', async () => {
  await openApp(phone);
  await tap('Needs attention: 2');
  expect(labels()).toEqual(['p2', 'P10']);
  await tap('Search');
  await fill('Search', 'nothing');
  expect(screen.getByText('No packs match')).toBeOnTheScreen();
  expect(screen.getByText('1 charged pack hidden')).toBeOnTheScreen();
  await tap('Show all packs');
  expect(labels()).toHaveLength(5);
});

test('a mark that would hide a warning asks first, names the packs and can be undone', async () => {
  await openApp(phone);
  const before = tileNames();
  await tap('Select packs', 'Select all', 'Mark full');
  expect(screen.getByLabelText('Mark full?')).toHaveTextContent(
    /1 pack\.p2Deep lowCancel/,
  );
  await tap('Cancel', 'Mark stored');
  expect(screen.getByLabelText('Mark stored?')).toHaveTextContent(
    /ZStill fullp2Deep low/,
  );
  await tap('Mark anyway');
  expect(control('In storage: 5')).toBeOnTheScreen();
  await tap('Undo');
  expect(tileNames()).toEqual(before);
});

test('a mark that fails keeps the selection', async () => {
  await openApp(phone);
  disk.failWrites(true);
  await tap('Select packs');
  await tap(tile('A'), 'Mark full');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.queryByText("Couldn't save — try again")).toBeNull();
  await tap('Select packs');
  expect(screen.queryByText("Couldn't save — try again")).toBeNull();
});

test('a mark leaves out selected packs that a filter hides', async () => {
  await openApp(phone);
  await tap('Select packs', 'Select all', 'In storage: 1', 'Mark full');
  expect(screen.getByText('1 pack marked full')).toBeOnTheScreen();
});
