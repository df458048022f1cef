import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED_APPS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
const NO_BROWSER = 'No Chromium or Chrome was found. Install one, or set CHROMIUM_PATH.';

const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
  NAMES.map((name) => join(folder, name)),
);
const executablePath = process.env.CHROMIUM_PATH ?? [...onPath, ...INSTALLED_APPS].find(existsSync);

/** A test's `skip` option. In CI a missing browser is a failure instead. */
export const skipWithoutBrowser = !executablePath && !process.env.CI && NO_BROWSER;

export async function launchBrowser(moreFlags = []) {
  if (!executablePath) throw new Error(NO_BROWSER);
  return chromium.launch({ executablePath, args: [...FLAGS, ...moreFlags] });
}
