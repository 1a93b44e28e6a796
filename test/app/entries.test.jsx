import { screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { fill, keys, show, tap, tile, tileNames } from '../support/app';
import { disk, notifications } from '../support/nativeFakes';

const FILE_LIBRARIES = /papaparse|chardet|@exodus|documents.picker|file-access/;

async function start(loadEntry) {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const Root = register.mock.lastCall[1]();
  await show(<Root />);
  await screen.findByText('No packs yet');
}

async function logFullPackAndBuy() {
  await tap('Add your first pack');
  await fill('Label', 'R6-01');
  await tap('Save');
  await screen.findByTestId('tile');
  await tap(tile('R6-01'), ...keys('2520'), 'Save');
  await screen.findByTestId('tile');
  expect(tileNames()).toEqual([
    'R6-01, LiPo 6S, 4.20 volts per cell, Discharge to storage, just now',
  ]);
  await tap('Settings', 'Get Premium', 'Buy Premium');
}

test('the release entry logs a voltage, grants no Premium and loads no file library', async () => {
  await start(() => require('../../index'));
  await logFullPackAndBuy();
  await screen.findByText("Purchases aren't available in this build");
  await tap('Restore purchase');
  await screen.findByText("Purchases aren't available in this build");

  expect(disk.values.has('entitlement')).toBe(false);
  expect(notifications.triggers.size).toBe(0);
  const loaded = Object.keys(require.cache);
  expect(loaded.some(path => path.includes('notifee'))).toBe(true);
  expect(loaded.filter(path => FILE_LIBRARIES.test(path))).toEqual([]);
});

test('the debug entry sells Premium and sets a real alert', async () => {
  await start(() => require('../../dev/phone'));
  await logFullPackAndBuy();
  await screen.findByText('Premium is yours');
  await tap('Back');
  expect(notifications.triggers.size).toBe(1);
});
