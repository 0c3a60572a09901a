import { type Browser, chromium } from 'playwright-core';

import { findChromium } from '../../dev/prerequisites.ts';

/** Launches headless Chromium with software WebGL, which MapLibre needs where there is no GPU. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader-webgl', '--enable-unsafe-swiftshader', '--disable-quic'],
  });
}
