import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** Returns the path of the Chromium executable, from CHROMIUM_PATH or else from PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const searchPath: string = process.env.PATH ?? '';
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(
        `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist`,
      );
    }
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    searchPath.split(delimiter).map(directory => join(directory, name)),
  ).find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
