import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

export function launchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? onPath();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  timezoneId: 'Europe/Berlin',
};
