import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { expectTile, test } from './support/fixtures.mjs';

async function preview(pilot, sample) {
  // The samples end in December 2026, and a reading in the future is refused.
  await pilot.standIn('clock.advance', Date.parse('2027-01-08') - Date.now());
  await pilot.tap('Back up, export, import');
  await pilot.choose('Import CSV', `test/fixtures/csv/${sample}`);
}

async function confirm(pilot, totals) {
  await expect(pilot.text(`Adds ${totals}`)).toBeVisible();
  expect(await pilot.standIn('storage.readLaunchDocuments')).toHaveProperty(
    'documents.packs',
    {},
  );
  await pilot.tap('Import');
  await expect(pilot.text(`Imported ${totals}`)).toBeVisible();
}

for (const [sample, localTime] of [
  ['clean.csv', '19:30'],
  ['spreadsheet-saved.csv', '18:30'],
]) {
  test(sample, async ({ pilot }) => {
    await preview(pilot, sample);
    await confirm(pilot, '3 packs and 4 readings');
    await pilot.choose('Import CSV', `test/fixtures/csv/${sample}`);
    await expect(pilot.text('Nothing to add')).toBeVisible();
    await pilot.tap('Close', 'Back');
    await expectTile(pilot.tile('R6-01'), 'green', '3.80');
    await expectTile(
      pilot.tile('Grün 2'),
      'yellow',
      '4.20',
      'Discharge slightly',
    );
    await expectTile(pilot.tile('LR-1'), 'green', '3.66');
    await pilot.hold(pilot.tile('R6-01'));
    await expect(pilot.part('reading').first()).toContainText(
      `15 Nov 2026, ${localTime}`,
    );
  });
}

test('inventory.tsv', async ({ pilot }) => {
  await preview(pilot, 'inventory.tsv');
  await confirm(pilot, '3 packs and 0 readings');
  const exported = readFileSync(
    await (await pilot.download('Export CSV')).path(),
    'utf8',
  );
  expect(exported).toContain('Lift A,LiPo,12,16000,');
  expect(exported).toContain(`,"'=needs new lead",`);
  await pilot.tap('Back');
  await expectTile(pilot.tile('Cruiser'), 'grey', 'Li-ion 3S');
  await expect(pilot.control('Not logged: 3')).toBeVisible();
});

test('other-app.csv', async ({ pilot }) => {
  await preview(pilot, 'other-app.csv');
  await expect(
    pilot.text(
      'Unused columns: pack_id, brand, sticker, max_cycles, cycle_type, source',
    ),
  ).toBeVisible();
  await confirm(pilot, '2 packs and 2 readings');
  await pilot.tap('Back');
  await expectTile(pilot.tile('Five A'), 'red', '4.17');
  await expectTile(pilot.tile('Five B'), 'green', '3.81');
  await pilot.hold(pilot.tile('Five A'));
  await expect(pilot.part('reading')).toContainText(
    'Cells 4.18 4.17 4.18 4.16',
  );
});

test('needs-answers.csv', async ({ pilot, page }) => {
  await preview(pilot, 'needs-answers.csv');
  await pilot.tap('Day first');
  await expect(pilot.control('Import')).toBeDisabled();
  await pilot.tap('Total');
  await expect(page.locator('main')).toContainText(
    /Line 3Check cell count or readingLine 4NiMH is not supported.*Line 5Check cell count or reading/,
  );
  await confirm(pilot, '1 pack and 1 reading');
  await pilot.tap('Back');
  await expectTile(pilot.tile('A'), 'green', '3.80');
});

test('an oversized file is refused unread', async ({ pilot }, testInfo) => {
  const file = testInfo.outputPath('huge.csv');
  writeFileSync(file, '');
  truncateSync(file, 128_000_001);
  await pilot.tap('Back up, export, import');
  await pilot.choose('Import CSV', file);
  await expect(pilot.text('the limit is 128 MB')).toBeVisible();
});
