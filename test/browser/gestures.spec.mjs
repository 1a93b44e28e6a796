import { expect } from '@playwright/test';
import { expectTile, test } from './support/fixtures.mjs';

/** Taps again once the first tap has had its `effect`, with the clock held meanwhile. */
async function doubleTap(page, target, effect) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 4, y + height / 2);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await tap();
  await effect.waitFor();
  await tap();
  await page.clock.resume();
}

test('a double tap on Save makes one reading and opens nothing', async ({
  pilot,
  page,
}) => {
  await pilot.addPack('R6-01');
  await pilot.tap(pilot.tile('R6-01'), ...'2280');
  await doubleTap(page, pilot.control('Save'), pilot.part('grid'));
  await pilot.hold(pilot.tile('R6-01'));
  await expect(pilot.part('reading')).toHaveCount(1);
});

test('a double tap on "Log round" skips no pack', async ({ pilot, page }) => {
  await pilot.addPack('P1', { howMany: 2 });
  await doubleTap(page, pilot.control('Log round'), pilot.part('numpad'));
  await pilot.tap(...'2280', 'Save & next');
  await expect(pilot.control('P1, 3.80, Safe to store')).toBeVisible();
});

test('a double tap marks one parallel group, not also the next', async ({
  pilot,
  page,
}) => {
  await pilot.addPack('P1', { howMany: 4 });
  await pilot.tap('Log round', 'Auto', ...'2100210022202220', 'Parallel');
  await doubleTap(
    page,
    pilot.text('Mark full').first(),
    pilot.text('2 packs marked full'),
  );
  await pilot.tap('Back');
  await expect(pilot.control('Charged: 2')).toBeVisible();
});

test('a grid left in mid-scroll comes back as it was', async ({
  pilot,
  page,
}) => {
  await pilot.addPack('P1', { howMany: 40 });
  const last = pilot.tile('P40');
  await expect(async () => {
    await pilot.part('grid').evaluate(grid => (grid.scrollTop += 600));
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await pilot.part('grid').evaluate(grid => {
    grid.dispatchEvent(new Event('scroll'));
    document.querySelector('[aria-label=Settings]').click();
  });
  // Long enough for the list to hear that the scroll has ended.
  await page.waitForTimeout(500);
  await pilot.tap('Back');
  await expect(last).toBeInViewport();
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
