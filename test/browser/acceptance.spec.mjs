import { expect } from '@playwright/test';
import {
  expectAlertsFor,
  expectTile,
  HOUR,
  test,
} from './support/fixtures.mjs';

test('1. Empty state', async ({ pilot }) => {
  await expect(pilot.text('No packs yet')).toBeVisible();
  await expect(pilot.control('Add your first pack')).toBeVisible();
});

test.describe('with pack R6-01', () => {
  test.beforeEach(({ pilot }) => pilot.addPack('R6-01'));

  test('2. Add a pack', ({ pilot }) =>
    expectTile(pilot.tile('R6-01'), 'grey', 'LiPo 6S', 'Log a voltage'));

  test('3. Numpad only', async ({ pilot, page }) => {
    await pilot.tap(pilot.tile('R6-01'), pilot.part('readout'));
    await expect(
      page.locator('main').locator('input, textarea, [contenteditable]'),
    ).toHaveCount(0);
    await expect(pilot.part('numpad')).toBeInViewport({ ratio: 1 });
    expect((await pilot.part('numpad').boundingBox()).height / 844).toBeCloseTo(
      0.55,
    );
  });

  test('4. Storage status', async ({ pilot, page }) => {
    await pilot.log('R6-01', '22.80');
    await expectTile(
      pilot.tile('R6-01'),
      'green',
      '3.80V/cell',
      'Safe to store',
    );
    await page.reload();
    await expectTile(pilot.tile('R6-01'), 'green', '3.80V/cell');
  });

  test('5. Charged status', async ({ pilot }) => {
    await pilot.addPack('A');
    await pilot.log('A', '21.00');
    await pilot.log('R6-01', '25.20');
    await expectTile(
      pilot.part('tile').first(),
      'red',
      'R6-01',
      'Discharge to storage',
    );
    const opacity = () =>
      pilot.part('pulse').evaluate(wash => Number(wash.style.opacity));
    await expect.poll(opacity, { intervals: [30] }).toBeGreaterThan(0.4);
    await expect.poll(opacity, { intervals: [30] }).toBeLessThan(0.2);
  });

  test('6. Validation', async ({ pilot }) => {
    await pilot.tap(pilot.tile('R6-01'));
    await pilot.keys('9.00');
    await expect(pilot.text('Check cell count or reading')).toBeVisible();
    await expect(pilot.control('Save')).toBeDisabled();
  });

  test('7. LiHV threshold', async ({ pilot }) => {
    await pilot.addPack('Cine', { chemistry: 'LiHV', cells: 4 });
    await pilot.log('Cine', '4.20', 'Per cell');
    await expectTile(
      pilot.tile('Cine'),
      'yellow',
      'LiHV 4S',
      'Discharge slightly',
    );
  });

  test('8. Premium alert', async ({ pilot, page }) => {
    await pilot.buyPremium();
    await pilot.log('R6-01', '25.20');
    await expectAlertsFor(pilot, ['R6-01']);
    await pilot.standIn('clock.advance', 48 * HOUR);
    await expectTile(pilot.tile('R6-01'), 'red', 'Over 48 h');
    await pilot.tap(
      'Pack still charged R6-01 has been fully charged for 48 h — discharge to storage.',
    );
    await expect(page.getByRole('heading')).toHaveText('R6-01');
    await expect(pilot.part('numpad')).toBeVisible();
  });

  test('9. Alert cancelled', async ({ pilot }) => {
    await pilot.buyPremium();
    await pilot.log('R6-01', '25.20');
    await expectAlertsFor(pilot, ['R6-01']);
    await pilot.log('R6-01', '3.85', 'Per cell');
    await expectAlertsFor(pilot, []);
    await expectTile(pilot.tile('R6-01'), 'green');
  });

  test('10. Offline', async ({ pilot, page, context }) => {
    // A phone has its fonts in the app; the preview fetches each on first use.
    await page.evaluate(() =>
      Promise.all([...document.fonts].map(font => font.load())).then(() => {}),
    );
    await context.setOffline(true);
    await pilot.addPack('R6-02');
    await pilot.log('R6-02', '22.80');
    await expectTile(pilot.tile('R6-02'), 'green');
  });

  test('11. Non-Premium', async ({ pilot }) => {
    await pilot.tap('Settings');
    await expect(pilot.control('48-hour alert')).not.toBeChecked();
    await pilot.tap('48-hour alert');
    await expect(pilot.control('Buy Premium')).toBeVisible();
  });

  test('12. Delete a pack', async ({ pilot }) => {
    await pilot.buyPremium();
    for (const volts of ['21.60', '22.80', '25.20']) {
      await pilot.log('R6-01', volts);
    }
    await expectAlertsFor(pilot, ['R6-01']);
    await pilot.hold(pilot.tile('R6-01'));
    await expect(pilot.part('reading')).toHaveCount(3);
    await pilot.tap('Edit pack', 'Delete pack', 'Delete');
    await expect(pilot.text('No packs yet')).toBeVisible();
    await expectAlertsFor(pilot, []);
    expect(await pilot.standIn('storage.listPackIdsWithHistory')).toEqual([]);
  });
});
