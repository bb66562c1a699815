import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveWebApp } from './browser-build';
import { launchBrowser } from './browser-launcher';

import type { ApiClient } from './api-client';
import type { BrowserContextOptions, Page } from 'playwright-core';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 45_000;

interface OpenPageOptions extends BrowserContextOptions {
  /** The app starts signed in as this client's user; without it, at Sign-in. */
  client?: ApiClient;
  path?: string;
}

export interface BrowserApp {
  /** Opens the app on a new device: a browser context with its own storage. */
  openPage(options?: OpenPageOptions): Promise<Page>;
  /** Closes every page and returns the uncaught errors since the previous call. */
  closePages(): Promise<Error[]>;
  stop(): Promise<void>;
}

/** Runs in the page. The marker keeps a reload after sign-out from signing in again. */
function storeSessionOnce(sessionJson: string): void {
  if (sessionStorage.getItem('isSessionInjected')) return;
  sessionStorage.setItem('isSessionInjected', 'true');
  sessionStorage.setItem('session', sessionJson);
}

/** Runs the web build in Chromium against `serverUrl`. The camera shows the JPEG `cameraFeed`. */
export async function startBrowserApp(
  serverUrl: string,
  cameraFeed?: Uint8Array,
): Promise<BrowserApp> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'shipiao-camera-'));
  const cameraFeedPath = path.join(temporaryDirectory, 'feed.mjpeg');
  if (cameraFeed) await writeFile(cameraFeedPath, cameraFeed);

  const browser = await launchBrowser(cameraFeed && cameraFeedPath);
  const host = await serveWebApp(serverUrl);
  const pageErrors: Error[] = [];

  return {
    async openPage({ client, path: routePath = '/', ...contextOptions } = {}) {
      const context = await browser.newContext({
        baseURL: host.listeningOrigin,
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        timezoneId: 'Asia/Shanghai',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      if (client) {
        await page.addInitScript(
          storeSessionOnce,
          JSON.stringify({ token: client.token, user: client.user }),
        );
      }
      await page.goto(routePath);
      return page;
    },
    async closePages() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      return pageErrors.splice(0);
    },
    async stop() {
      await browser.close();
      await host.close();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
