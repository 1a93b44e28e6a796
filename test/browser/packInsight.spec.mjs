import { expect } from '@playwright/test';
import { expectTile, test } from './support/fixtures.mjs';

test("a pack's history has figures, a chart and notes", async ({
  pilot,
  page,
}) => {
  await pilot.standIn('loadSamplePacks');
  await pilot.hold(pilot.tile('R6-01'));
  await expect(pilot.part('figure')).toHaveText([
    '31Charges',
    /^\d+ hSpent full/,
    '3.55Lowest V/cell',
  ]);
  await expect(page.getByRole('img')).toHaveAccessibleName(
    /13 readings in the last 30 days/,
  );
  await pilot.tap('All');
  await expect(page.getByRole('img')).toHaveAccessibleName(
    /91 readings so far, from 3.55 to 4.20/,
  );

  await pilot.tap(page.getByLabel('Add note').first());
  await pilot.field('Note').fill('puffy');
  await pilot.tap('Save');
  await expect(pilot.part('reading').first()).toContainText('puffy');
});

test('a weak cell of fourteen is never "Safe to store"', async ({ pilot }) => {
  await pilot.addPack('Lift', { cells: 14 });
  await pilot.tap(
    pilot.tile('Lift'),
    'Pack details',
    'Check cells',
    ...'385'.repeat(13),
    ...'250',
    'Save',
  );
  await expect(pilot.text('Cell 14 is lowest at 2.50 V')).toBeVisible();
  await expect(pilot.part('reading')).toContainText('52.55 V');

  await pilot.tap('Log voltage', ...'5255');
  await expect(pilot.part('advice')).toContainText('Check cells');
  await pilot.tap('Save', 'Select packs', 'Select all', 'Mark stored');
  await expectTile(
    pilot.tile('Lift'),
    'yellow',
    '3.80',
    'Unbalanced',
    'Check cells',
  );

  await pilot.hold(pilot.tile('Lift'));
  await pilot.tap(
    pilot.part('reading').last(),
    'Cell 2, 3.85',
    ...'249',
    'Save',
  );
  await expect(pilot.part('advice')).toContainText('Do not charge');
  await pilot.tap('Retire it', 'Retire');
  await expect(pilot.control(/Retired packs/)).toBeVisible();
});

test('packs that can share a board are grouped, and marked together', async ({
  pilot,
}) => {
  await pilot.standIn('loadSamplePacks');
  await pilot.tap('Parallel');
  await expect(pilot.part('board')).toHaveText(
    /3 packs3,900 mAh · 1C is 3.9 AR6-02.*R6-05.*R6-06/,
  );
  for (const reason of ['Unbalanced', 'Deep low', 'Read over 24 h ago']) {
    await expect(pilot.text(reason)).toBeVisible();
  }
  await pilot.tap('Mark full');
  await expect(pilot.part('board')).toHaveCount(0);
  await pilot.tap('Measure 2 packs', 'Skip', ...'2160', 'Save & next');
  await expect(pilot.text('Li-ion 6S · 3.60 V/cell')).toBeVisible();
  await pilot.tap('Back');
  await expect(pilot.control('Charged: 5')).toBeVisible();
});
