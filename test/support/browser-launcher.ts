import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const DEFAULT_INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/snap/bin/chromium',
];

function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = [...searchPaths, ...DEFAULT_INSTALL_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Launches Chromium with a fake camera that shows the JPEG at `cameraFeedPath` (*.mjpeg). */
export function launchBrowser(cameraFeedPath?: string): Promise<Browser> {
  const feedArguments = cameraFeedPath
    ? [`--use-file-for-fake-video-capture=${cameraFeedPath}`]
    : [];
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...feedArguments,
    ],
  });
}
