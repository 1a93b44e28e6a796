import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import enlargeText from './support/enlargeText.mjs';
import findLayoutFaults from './support/findLayoutFaults.mjs';
import { test } from './support/fixtures.mjs';

const SIZES = [
  [320, 568],
  [375, 667],
  [390, 844],
  [430, 932],
  [375, 667, 2],
];

const LONG = 'BANDO-FREESTYLE-SPARE-01';

// Each calls `look` at every screen, dialog and state on its way.
const TOURS = {
  async 'setting up'(pilot, look) {
    await look('empty Dashboard');
    await pilot.tap('Add your first pack');
    await pilot.field('Capacity').fill('5');
    await pilot.field('How many').fill('99');
    await pilot.tap('Save');
    await look('editor with errors', 'Give the pack a label');
    await pilot.tap('Close');
    await look('discard dialog');
    await pilot.tap('Discard');
    await pilot.addPack(LONG, {
      howMany: 2,
      capacity: 16000,
      cells: 14,
      chemistry: 'Li-ion',
    });
    await look('grey tiles');
    await pilot.tap(pilot.tile(LONG), 'Pack details');
    await look('details with no reading', 'None yet');
    await pilot.tap(
      'Log voltage',
      ...'5880',
      'Save',
      pilot.tile(LONG),
      'Pack details',
    );
    await look('details with one reading', 'Spent full');
    await pilot.tap('Retire pack');
    await look('retire dialog');
    await pilot.tap('Cancel', 'Add note');
    await look('note dialog');
    await pilot.tap('Cancel', 'Edit pack', 'LiHV', 'Save');
    await look('change dialog', 'worked out again');
    await pilot.tap('Cancel', 'Delete pack');
    await look('delete dialog');
  },

  async logging(pilot, look) {
    await pilot.addPack(LONG, { howMany: 3 });
    await pilot.tap(pilot.tile(LONG));
    await look('empty Quick Log');
    await pilot.keys('3.80');
    await look('Quick Log with offers');
    await pilot.tap('Pack details', 'Check cells', ...'385385');
    await look('cell check');
    await pilot.tap(...'385385385360', 'Save', 'Log voltage', ...'2580');
    await look('Quick Log with warnings');
    await pilot.tap('Save', 'Log round', ...'2580');
    await look('round with warnings');
    await pilot.tap('Save & next', ...'1900');
    await look('round, deep low');
    await pilot.tap('Skip', 'Per cell', ...'2280');
    await look('round with an offer');
    await pilot.standIn('storage.failWrites', true);
    await pilot.tap('Switch to Total', 'Save & next');
    await look('round, failed write', "Couldn't save");
  },

  async 'a whole bag'(pilot, look) {
    await pilot.standIn('loadSamplePacks');
    await look('Dashboard', 'Over 48 h');
    await pilot.tap('Parallel');
    await look('parallel charging');
    await pilot.tap('Back', 'Select packs', 'Select all');
    await look('selection');
    await pilot.tap('Mark stored');
    await look('mark dialog');
    await pilot.tap('Cancel', 'Close', 'Search');
    await pilot.field('Search').fill('none such');
    await look('no match');
    await pilot.field('Search').fill('whoop');
    await pilot.tap(pilot.tile('Whoop 7'), 'Pack details', 'All');
    await look('details with a history');
    await pilot.tap('Back', 'Back', /Retired packs/);
    await look('retired packs');
    await pilot.tap(/^Old 4S/);
    await look('details with a dead cell', 'Charges');
    await pilot.tap('Bring back', 'Back');
    await look('no retired packs', 'No retired packs');
    await pilot.tap(
      'Back',
      'Close',
      'Select packs',
      'Select all',
      'Mark full',
      'Mark anyway',
      'Parallel',
    );
    await look('nothing to charge', 'Every pack is full');
  },

  async 'waiting and breaking'(pilot, look) {
    await pilot.addPack('R6-01');
    await pilot.page.evaluate(() => {
      window.standIns.billing.buy = () => new Promise(() => {});
    });
    await pilot.tap('Settings', 'Get Premium', 'Buy Premium');
    await look('Paywall, busy', 'Waiting for the store');
    await pilot.tap('Close', 'Back');

    // Quick Log formats 26.40 as it renders. Only that error is kept quiet.
    await pilot.page.evaluate(() => {
      const { prototype } = Number;
      const { toFixed } = prototype;
      const { error } = console;
      const broken = new Error('Broken on purpose');
      console.error = (...args) => args.includes(broken) || error(...args);
      prototype.toFixed = function (digits) {
        if (Number(this) === 26.4) {
          throw broken;
        }
        return toFixed.call(this, digits);
      };
    });
    await pilot.tap(pilot.tile('R6-01'));
    await look('render error', 'Something went wrong');
  },

  async 'Premium and files'(pilot, look) {
    await pilot.standIn('loadSamplePacks');
    await pilot.tap('Settings');
    await look('Settings');
    await pilot.standIn('billing.setOutcome', 'offline');
    await pilot.tap('Get Premium', 'Buy Premium');
    await look('Paywall, offline', 'needs a connection');
    await pilot.standIn('billing.setOutcome', 'purchased');
    await pilot.standIn('scheduler.setPermission', 'DENIED');
    await pilot.tap('Buy Premium');
    await look('Settings, blocked', 'Notifications blocked');
    await pilot.tap('Erase all data');
    await look('erase dialog');
    await pilot.tap('Cancel', 'Back up, export, import');
    await pilot.choose('Restore backup', 'test/fixtures/csv/clean.csv');
    await look('records with an error', 'not a Stowvolt backup');
    await pilot.choose('Import CSV', {
      name: 'bare.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Label,Volts\nA,22.8\nB,9\n'),
    });
    await pilot.tap('LiPo', '6S');
    await look('import questions', 'no date');
    await pilot.tap('Close');
    await pilot.choose('Import CSV', 'test/fixtures/csv/needs-answers.csv');
    await pilot.tap('Day first', 'Total');
    await look('import preview', 'Adds 1 pack');
    await pilot.tap('Close');
    await pilot.choose('Restore backup', 'test/fixtures/backup-v1.json');
    await look('restore dialog', 'It replaces');

    await pilot.standIn('storage.write', {
      documents: { packs: 'damaged' },
      histories: {},
    });
    await pilot.page.evaluate(() => {
      window.standIns.storage.write = () => new Promise(() => {});
    });
    await pilot.tap('Restore');
    await look('records, busy', 'Restoring…');
    await pilot.page.reload();
    await look('unreadable data', "Can't read your data");
  },
};

async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
    })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const [width, height, textScale = 1] of SIZES) {
  test.describe(`at ${width}×${height}, text ×${textScale}`, () => {
    test.use({ viewport: { width, height } });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName}: nothing is cut, small or faulted by axe`, ({
        pilot,
        page,
      }) => {
        test.slow();
        return tour(pilot, async (name, awaitedText) => {
          if (awaitedText) {
            await expect(pilot.text(awaitedText)).toBeVisible();
          }
          await page.evaluate(() => document.fonts.ready);
          await page.evaluate(enlargeText, textScale);
          expect.soft(await axeFaults(page), name).toEqual([]);
          expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
          await page.screenshot({
            path: `test-results/screens/${width}-text-${textScale}/${name}.png`,
          });
        });
      });
    }
  });
}
