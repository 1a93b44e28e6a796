import { test as base, expect } from '@playwright/test';
import Pilot from './Pilot.mjs';

export const HOUR = 3_600_000;

const BORDERS = {
  red: 'rgb(255, 99, 99)',
  yellow: 'rgb(255, 214, 10)',
  green: 'rgb(52, 217, 128)',
  grey: 'rgb(168, 168, 168)',
};

/** Each test gets a fresh install, and fails on any error in the console. */
export const test = base.extend({
  async pilot({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await page.goto('/');
    await page.getByText('No packs yet').waitFor();
    await provide(new Pilot(page));
    expect(errors).toEqual([]);
  },
});

export async function expectTile(tile, tone, ...texts) {
  for (const text of texts) {
    await expect(tile).toContainText(text);
  }
  await expect(tile.getByTestId('tile-border')).toHaveCSS(
    'border-color',
    BORDERS[tone],
  );
}

export const expectAlertsFor = (pilot, labels) =>
  expect
    .poll(async () =>
      (await pilot.standIn('scheduler.listPending'))
        .map(alert => alert.label)
        .sort(),
    )
    .toEqual(labels);
