import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
const findOnPath = (...names: string[]) =>
  names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);

/** Without one, Playwright looks for the Chromium that it downloads itself. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome', 'chrome.exe');

/** The headless shell, where there is one. It takes half the processor time, but shows no notifications. */
export const lightChromiumPath = process.env.CHROMIUM_PATH ?? findOnPath('chromium-headless-shell') ?? chromiumPath;

export const chromiumArgs = [
  // No test reaches beyond this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--no-proxy-server',
  // Emulating a GPU costs more than drawing without one.
  '--disable-gpu',
];
