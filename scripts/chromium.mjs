import { existsSync } from 'node:fs';
import { findProgram, installDebianPackage, succeeds } from './run.mjs';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'Google Chrome',
  'chrome.exe',
];
const FOLDERS = [
  '/Applications/Google Chrome.app/Contents/MacOS',
  'C:/Program Files/Google/Chrome/Application',
];

export const findChromium = () => process.env.CHROMIUM_PATH || findProgram(NAMES, FOLDERS);

/** The path of a Chromium or Chrome, installed if need be. Undefined if there is none to be had. */
export async function getChromium() {
  const { chromium } = await import('@playwright/test');
  const find = () => findChromium() ?? [chromium.executablePath()].find(existsSync);

  if (!find()) await installDebianPackage('chromium');
  if (!find()) await succeeds('playwright install --no-shell chromium');
  return find();
}
