import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function isProgram(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** CHROME_PATH, else a Chrome or Chromium that is installed, else the one that Playwright downloaded. */
export function findBrowser(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return process.env.CHROME_PATH || [...onPath, ...USUAL_PLACES, chromium.executablePath()].find(isProgram);
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findBrowser(),
  args: ['--disable-quic'],
});

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true };
