import { expect } from '@playwright/test';
import {
  expectAlertsFor,
  expectTile,
  HOUR,
  test,
} from './support/fixtures.mjs';

test('a season with 24 packs, ending on a new phone', async ({
  pilot,
  page,
  context,
}) => {
  test.slow();
  await pilot.addPack('R6-01', { howMany: 24, capacity: 1300 });
  await pilot.buyPremium();

  await test.step('charge on Friday', async () => {
    await pilot.tap('Select packs', 'Select all', 'Mark full');
    await expect(pilot.control('Charged: 24')).toBeVisible();
  });

  await test.step('race on Saturday, forgetting two', async () => {
    await pilot.standIn('clock.advance', 18 * HOUR);
    await pilot.tap('Log round', 'Auto', 'Skip', 'Skip');
    for (let flown = 0; flown < 22; flown++) {
      await pilot.keys(String(2160 + flown));
    }
    await expectAlertsFor(pilot, ['R6-01', 'R6-02']);
  });

  await test.step('store the rest', async () => {
    await pilot.tap('Parallel', 'Mark stored');
    await expect(pilot.text('22 packs marked stored')).toBeVisible();
    await pilot.tap('Back');
  });

  await test.step('come back in six weeks', async () => {
    await pilot.standIn('clock.advance', 42 * 24 * HOUR);
    await expectTile(pilot.tile('R6-02'), 'red', 'Over 48 h');
    await expectTile(pilot.tile('R6-03'), 'green', 'Recheck', '6 wk ago');
    for (const left of [1, 0]) {
      await pilot.tap(/^Pack still charged/, ...'2280', 'Save');
      await expect(pilot.control(`Charged: ${left}`)).toBeVisible();
    }
  });

  await test.step('move to a new phone', async () => {
    await pilot.tap('Settings', 'Back up, export, import');
    const backup = await (await pilot.download('Save backup')).path();
    await expect(pilot.text('Last backup:')).toBeVisible();

    const { origin } = new URL(page.url());
    const session = await context.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'all',
    });
    await page.reload();
    await pilot.tap('Back up, export, import');
    await pilot.choose('Restore backup', backup);
    await pilot.tap('Restore');
    await expect(pilot.text('Restored 24 packs and 70 readings')).toBeVisible();
    await pilot.tap('Back');
    await expect(pilot.control('In storage: 24')).toBeVisible();
  });
});
