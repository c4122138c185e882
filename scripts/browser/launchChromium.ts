import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH contains none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}

/** Launches headless Chromium with a temporary profile. It can reach only loopback addresses. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      // Phones draw text unhinted and in grayscale.
      '--font-render-hinting=none',
      '--disable-lcd-text',
    ],
  });
}
