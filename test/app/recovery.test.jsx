import { screen } from '@testing-library/react-native';
import * as treatment from '../../src/utils/treatment';
import backupV1 from '../fixtures/backup-v1.json';
import {
  accessibilityAction,
  openApp,
  tap,
  tile,
  tileNames,
} from '../support/app';
import { perCell } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
let pack;
beforeEach(async () => {
  phone = await Phone.launched();
  pack = await phone.addPack({}, perCell(380));
});

test('storage that does not answer can be tried again', async () => {
  disk.beforeRead = () => Promise.reject(new Error('Locked'));
  await openApp(phone);
  expect(screen.getByText(/storage did not answer/)).toBeOnTheScreen();
  disk.beforeRead = () => {};
  await tap('Try again');
  expect(tileNames()).toHaveLength(1);
});

test('damaged data can be replaced by a backup', async () => {
  disk.values.set('packs', '{');
  phone.file = { text: JSON.stringify(backupV1) };
  await openApp(phone);
  expect(
    screen.getByText(/list of packs won't open: the data is damaged/),
  ).toBeOnTheScreen();
  await tap('Restore backup');
  await screen.findByText(/holds 3 packs and 5 readings/);
  expect(disk.values.get('packs')).toBe('{');
  await tap('Restore');
  expect(tileNames()).toHaveLength(2);
});

test("a damaged history is said on its pack's details", async () => {
  disk.values.set(`logs:${pack.id}`, '{');
  await openApp(phone);
  await accessibilityAction(tile('R6-01'), 'details');
  expect(screen.getByText(/Can't read the history of R6-01/)).toBeOnTheScreen();
});

test('a render error gets a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(treatment, 'treatmentOf').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await openApp(phone);
  await accessibilityAction(tile('R6-01'), 'details');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await tap('Back to Dashboard');
  expect(tileNames()).toHaveLength(1);
  quiet.mockRestore();
});
