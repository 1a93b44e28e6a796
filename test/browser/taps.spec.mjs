import { expect } from '@playwright/test';
import { expectTile, test } from './support/fixtures.mjs';

const TOTALS = Array.from({ length: 12 }, (_, index) =>
  String(2261 + index * 6),
);

async function tapsFor(pilot, job) {
  const before = pilot.taps;
  await job();
  return pilot.taps - before;
}

test('logging 22.84 on one pack takes 6 taps', async ({ pilot }) => {
  await pilot.addPack('R6-01');
  expect(await tapsFor(pilot, () => pilot.log('R6-01', '2284'))).toBe(6);
  await expectTile(pilot.tile('R6-01'), 'green', '3.81');
});

for (const [how, start, afterEach, taps] of [
  ['by hand', [], ['Save & next'], 61],
  ['with Auto', ['Auto'], [], 50],
]) {
  test(`logging 12 totals ${how} takes ${taps} taps`, async ({ pilot }) => {
    await pilot.addPack('R6-01', { howMany: 12 });
    const round = async () => {
      await pilot.tap('Log round', ...start);
      for (const total of TOTALS) {
        await pilot.tap(...total, ...afterEach);
      }
    };
    expect(await tapsFor(pilot, round)).toBe(taps);
    await expect(pilot.part('tile')).toContainText(
      TOTALS.map((_, index) => `3.${77 + index}`),
    );
  });
}

for (const howMany of [12, 40]) {
  test(`marking ${howMany} packs full takes 3 taps`, async ({ pilot }) => {
    await pilot.addPack('R6-01', { howMany });
    expect(
      await tapsFor(pilot, () =>
        pilot.tap('Select packs', 'Select all', 'Mark full'),
      ),
    ).toBe(3);
    await expect(pilot.control(`Charged: ${howMany}`)).toBeVisible();
  });
}

test('adding R6-01 to R6-24 takes 10 taps', async ({ pilot }) => {
  await pilot.tap('Add your first pack');
  await expect(pilot.field('Label')).toBeFocused();
  await pilot.type('R6-01');
  await pilot.tap(pilot.field('How many'));
  await pilot.type('24');
  await expect(pilot.text('R6-01 to R6-24')).toBeVisible();
  await pilot.tap('Save');
  await expect(pilot.control('Not logged: 24')).toBeVisible();
  expect(pilot.taps).toBe(10);
});
