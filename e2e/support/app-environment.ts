import type { Point } from '@virage/contracts';
import express from 'express';
import type { Browser, BrowserContextOptions } from 'playwright-core';

import { startHttpListener } from '../../dev/http-listener.ts';
import type { PreviewParameters } from '../../dev/preview/simulator/simulator-api.ts';
import { createSampleMap, SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { startTemporaryServer, type TemporaryServer } from '../../dev/temporary-server.ts';
import { launchBrowser } from './browser.ts';
import { Phone } from './phone.ts';
import { buildPreview, PREVIEW_BUILD_DIRECTORY } from './preview-build.ts';

export interface PhoneOptions
  extends BrowserContextOptions, Pick<PreviewParameters, 'api' | 'permission'> {
  position?: Point;
  headingDeg?: number;
  /** The phone's clock at launch, which also decides the automatic theme. */
  timeMs?: number;
  fontScale?: number;
  /** What the app has stored before this launch, by storage key. */
  storedData?: Record<string, unknown>;
  token?: string;
}

export interface AppEnvironment {
  server: TemporaryServer;
  browser: Browser;
  previewUrl: string;
  /** Opens a fresh install, and resolves once the app has a position. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Closes every phone, and throws if one logged an error. */
  closePhones(): Promise<void>;
  stop(): Promise<void>;
}

export type ServerStarter = (variables: Record<string, string>) => Promise<TemporaryServer>;

const startSampleServer: ServerStarter = (variables) =>
  startTemporaryServer({ mapFiles: [createSampleMap()], variables });

/** Starts the real server, by default on the sample town, with the preview and Chromium. */
export async function startAppEnvironment(
  startServer = startSampleServer,
): Promise<AppEnvironment> {
  await buildPreview();
  const preview = await startHttpListener(express().use(express.static(PREVIEW_BUILD_DIRECTORY)));
  const server = await startServer({ CORS_ORIGINS: preview.url, IP_RATE_LIMIT_MULTIPLIER: '100' });
  const browser = await launchBrowser();
  const phones: Phone[] = [];

  return {
    server,
    browser,
    previewUrl: preview.url,
    async openPhone({
      position = SAMPLE_LOCATIONS.southApproach,
      headingDeg = 0,
      timeMs = Date.now(),
      fontScale = 1,
      storedData = {},
      token,
      api,
      permission = 'granted',
      ...contextOptions
    } = {}) {
      const localStorage = Object.entries(storedData).map(([name, data]) => ({
        name,
        value: JSON.stringify({ version: 1, data }),
      }));
      if (token) localStorage.push({ name: 'token', value: token });
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: localStorage.length > 0 ? [{ origin: preview.url, localStorage }] : [],
        },
        viewport: { width: 390, height: 780 },
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      const parameters = {
        view: 'phone',
        server: server.url,
        position: [position.lat, position.lng, headingDeg].join(),
        timeMs: String(timeMs),
        permission,
        fontScale: String(fontScale),
        mapDrawing: 'manual',
        ...(api && { api }),
      } satisfies PreviewParameters;
      // Makes each action wait until the guard is gone. A retried click would scroll the sheet's container.
      const doubleTapGuard = phone.page.getByTestId('double-tap-guard').filter({ visible: true });
      await phone.page.addLocatorHandler(doubleTapGuard.first(), async () => {});
      await phone.page.goto(`${preview.url}/?${new URLSearchParams(parameters)}`);
      await phone.waitForApp();
      return phone;
    },
    async closePhones() {
      const consoleErrors = phones.flatMap((phone) => phone.consoleErrors);
      await Promise.all(phones.splice(0).map((phone) => phone.close()));
      if (consoleErrors.length > 0)
        throw new Error(`The app logged errors:\n${consoleErrors.join('\n')}`);
    },
    async stop() {
      await browser.close();
      await server.stop();
      preview.stop();
    },
  };
}
