import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../test/browser/support/chromium.mjs';
import Pilot from '../test/browser/support/Pilot.mjs';
import serveBuild from './serveBuild.mjs';

const server = await serveBuild();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
const pilot = new Pilot(page);

async function capture(name) {
  // Long enough for ripples to fade and the strip to stop scrolling.
  await page.waitForTimeout(700);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

await page.goto(server.url);
await pilot.text('No packs yet').waitFor();
await pilot.standIn('loadSamplePacks');
await capture('dashboard');

await pilot.tap(pilot.tile('R6-01'), ...'2280');
await capture('quick-log');

await pilot.tap('Pack details');
await capture('pack-detail');

await pilot.tap('Back', 'Back', 'Parallel');
await capture('parallel');

await pilot.tap(
  'Back',
  'Log round',
  ...'1540',
  'Save & next',
  ...'4380',
  'Save & next',
  ...'2196',
);
await capture('log-round');

await browser.close();
await server.close();
