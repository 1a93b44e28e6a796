import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  accessibilityAction,
  control,
  fill,
  keys,
  openApp,
  pressAndroidBack,
  readout,
  tap,
  tile,
  tileNames,
} from '../support/app';
import { perCell, total } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

let phone;
let pack;
beforeEach(async () => {
  phone = await Phone.launched();
  pack = await phone.addPack(
    { chemistry: 'LIHV', capacityMah: 850 },
    total(2282),
    perCell(420),
  );
  await openApp(phone);
});

const openDetails = () => accessibilityAction(tile('R6-01'), 'details');
const rows = () => screen.getAllByTestId('reading');

describe('the editor', () => {
  test('starts at LiPo, 6 cells, and allows a label in use with a note', async () => {
    await tap('Add pack');
    await fill('Label', ' r6-01 ');
    expect(
      screen.getByText('Another pack already has this label'),
    ).toBeOnTheScreen();
    await tap('Save');
    expect(tileNames()[1]).toBe('r6-01, LiPo 6S, Log a voltage');
  });

  test.each([
    ['Label', '  ', 'Give the pack a label'],
    ['Label', 'x'.repeat(25), 'A label can have up to 24 characters'],
    ['Capacity', '99', 'Use 100 to 50000'],
    ['Capacity', '1e3', 'Use 100 to 50000'],
    ['How many', '51', 'Use 1 to 50'],
    ['How many', '2', 'Shorten the label to make room for its numbers'],
    ['Note', 'x'.repeat(201), 'A note can have up to 200 characters'],
  ])('refuses a bad %s', async (field, text, error) => {
    await tap('Add pack');
    await fill('Label', 'x'.repeat(24));
    await fill(field, text);
    await tap('Save');
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(Object.keys(phone.state.packs)).toHaveLength(1);
  });

  test('keeps the form when a write fails, and asks before discarding it', async () => {
    await tap('Add pack');
    await fill('Label', 'New');
    disk.failWrites(true);
    await tap('Save', 'Close', 'Keep editing');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('New');
    await tap('Close', 'Discard');
    expect(tileNames()).toHaveLength(1);
  });

  test('asks before a change of chemistry', async () => {
    await openDetails();
    await tap('Edit pack', 'LiPo', 'Save');
    expect(phone.state.packs[pack.id].chemistry).toBe('LIHV');
    await tap('Change');
    expect(tileNames()[0]).toMatch(
      'LiPo 6S, 4.20 volts per cell, Discharge to storage',
    );
  });

  test('can take a capacity away', async () => {
    await openDetails();
    await tap('Edit pack');
    await fill('Capacity', '');
    await tap('Save');
    expect(phone.state.packs[pack.id].capacityMah).toBeNull();
  });

  test('is filled in by "Add similar"', async () => {
    await openDetails();
    await tap('Add similar');
    await fill('How many', '3');
    expect(screen.getByText('R6-02 to R6-04')).toBeOnTheScreen();
    await tap('Save');
    expect(Object.values(phone.state.packs)[3]).toMatchObject({
      label: 'R6-04',
      chemistry: 'LIHV',
      capacityMah: 850,
    });
  });
});

describe('a reading', () => {
  test('is edited in the mode that it was typed in', async () => {
    await openDetails();
    await tap(rows()[1]);
    expect(readout()).toBe('22.82');
    await tap(...keys('2310'), 'Save');
    expect(rows()[1]).toHaveTextContent(/edited.*3.85 V\/cell23.10 V/);
  });

  test('can be deleted without a swipe, and brought back', async () => {
    await openDetails();
    await accessibilityAction(rows()[0], 'delete');
    expect(rows()).toHaveLength(1);
    await tap('Undo');
    expect(rows()).toHaveLength(2);
  });

  test('that was marked stays so when it is saved untouched', async () => {
    await tap('Select packs', 'Select all', 'Mark full');
    await openDetails();
    await tap(rows()[0], 'Save');
    expect(rows()[0]).toHaveTextContent(/Marked full/);
  });
});

test('cells are not discarded unasked, and a dead one is named before a mark', async () => {
  await openDetails();
  await tap(
    'Check cells',
    ...keys('430'.repeat(5)),
    'Back',
    'Keep editing',
    ...keys('000'),
    'Save',
  );
  await tap('Back', 'Select packs', 'Select all', 'Mark full');
  expect(screen.getByLabelText('Mark full?')).toHaveTextContent(
    /R6-01Do not charge/,
  );
});

test('retiring a red pack says that it is still full', async () => {
  await tap('Select packs', 'Select all', 'Mark full');
  await openDetails();
  await tap('Retire pack');
  expect(screen.getByText(/It is still full/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog, then the screen, and ends a selection', async () => {
    await tap('Select packs');
    await openDetails();
    await tap('Retire pack');
    await pressAndroidBack();
    expect(screen.queryByText('Retire R6-01?')).toBeNull();
    expect(control('Edit pack')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(control('Select all')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(control('Settings')).toBeOnTheScreen();
  });
}
