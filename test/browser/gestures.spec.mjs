import { expect } from '@playwright/test';
import { expectTile, test } from './support/fixtures.mjs';

test('a double tap on Save makes one reading and opens nothing', async ({
  pilot,
  page,
}) => {
  await pilot.addPack('R6-01');
  await pilot.tap(pilot.tile('R6-01'), ...'2280');
  const { x, y, width, height } = await pilot.control('Save').boundingBox();
  // With the clock held, the second tap is a fast one on however slow a machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const tapSave = () => page.touchscreen.tap(x + width / 4, y + height / 2);
  await tapSave();
  await pilot.part('grid').waitFor();
  await tapSave();
  await page.clock.resume();

  await pilot.hold(pilot.tile('R6-01'));
  await expect(pilot.part('reading')).toHaveCount(1);
});

test('a swipe deletes a reading without opening it, and can be undone', async ({
  pilot,
}) => {
  await pilot.addPack('R6-01');
  await pilot.log('R6-01', '2280');
  await pilot.log('R6-01', '2520');
  await pilot.hold(pilot.tile('R6-01'));
  await expect(pilot.text('Charged since')).toBeVisible();

  await pilot.swipeLeft(pilot.part('reading').first());
  await expect(pilot.part('reading')).toHaveText([/Storage/]);
  await expect(pilot.text('Charged since')).toBeHidden();
  await pilot.tap('Undo');
  await expect(pilot.part('reading')).toHaveText([/Charged/, /Storage/]);

  await pilot.standIn('storage.failWrites', true);
  await pilot.swipeLeft(pilot.part('reading').first());
  await expect(pilot.text("Couldn't save — try again")).toBeVisible();
  await expect(pilot.part('reading').first()).toBeInViewport({ ratio: 0.99 });
});

test('with reduced motion a red tile has a thick still border', async ({
  pilot,
  page,
}) => {
  await pilot.addPack('R6-01');
  await pilot.log('R6-01', '2520');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(pilot.part('tile-border')).toHaveCSS('border-width', '6px');
  await expect(pilot.part('pulse')).toHaveCount(0);
});

test('the field being typed in and Save stay in view as a keyboard takes its room', async ({
  pilot,
  page,
}) => {
  await pilot.tap('Add your first pack');
  for (const name of ['How many', 'Note', 'Label']) {
    await page.setViewportSize({ width: 375, height: 667 });
    await pilot.tap(pilot.field(name));
    await page.setViewportSize({ width: 375, height: 367 });
    await expect(pilot.field(name)).toBeInViewport({ ratio: 0.99 });
    await expect(pilot.control('Save')).toBeInViewport({ ratio: 0.99 });
  }
});

test.describe('in a wide window', () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    hasTouch: false,
    isMobile: false,
  });

  test('the app works by mouse, beside its controls', async ({ pilot }) => {
    await pilot.control('Load sample packs').click();
    await pilot.tile('R6-04').click();
    for (const name of [...'2280', 'Save', '+30 days', 'In storage: 3']) {
      await pilot.control(name).click();
    }
    await expectTile(pilot.tile('R6-04'), 'green', 'Recheck');
  });
});
