import { afterEach, beforeAll, expect } from 'vitest';

import { startBrowserApp, type BrowserApp } from './browser-app';
import { setUpTestServer } from './test-server-hooks';

import type { TestServer, TestServerOptions } from './test-server';
import type { Locator } from 'playwright-core';

interface BrowserTestOptions extends TestServerOptions {
  createCameraFeed?: () => Promise<Uint8Array>;
}

interface BrowserTest extends Pick<BrowserApp, 'openPage'> {
  getServer: () => TestServer;
}

/** Starts a server and Chromium for a test file. An uncaught error in a page fails its test. */
export function setUpBrowserTest({
  createCameraFeed,
  ...serverOptions
}: BrowserTestOptions = {}): BrowserTest {
  const getServer = setUpTestServer(serverOptions);
  let app: BrowserApp;

  beforeAll(async () => {
    app = await startBrowserApp(getServer().url, await createCameraFeed?.());
    return () => app.stop();
  });

  afterEach(async () => {
    expect(await app.closePages()).toEqual([]);
  });

  return { getServer, openPage: (options) => app.openPage(options) };
}

/** Asserts that a match becomes visible. Screens lower in a stack leave hidden matches in the DOM. */
export async function expectVisible(locator: Locator): Promise<void> {
  await locator.filter({ visible: true }).first().waitFor();
}

/** Asserts that every match disappears. */
export async function expectHidden(locator: Locator): Promise<void> {
  await locator.filter({ visible: true }).first().waitFor({ state: 'detached' });
}
