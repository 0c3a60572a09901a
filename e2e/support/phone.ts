import type { Point } from '@virage/contracts';
import type { ThemeName } from '@virage/theme';
import type { Locator, Page } from 'playwright-core';

import type { SimulatorApi } from '../../dev/preview/simulator/simulator-api.ts';

type RemoteSimulator = {
  [Name in keyof SimulatorApi]: (
    ...parameters: Parameters<SimulatorApi[Name]>
  ) => Promise<Awaited<ReturnType<SimulatorApi[Name]>>>;
};

/** The browser's own reports of a refused request, or of a lost connection. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** One simulated phone: the preview's app in a browser context of its own. */
export class Phone {
  /** Uncaught exceptions, and errors that the app logged. */
  readonly consoleErrors: string[] = [];

  readonly simulator = new Proxy({} as RemoteSimulator, {
    get:
      (_target, name: keyof SimulatorApi) =>
      (...parameters: unknown[]) =>
        this.page.evaluate(
          ([methodName, values]) =>
            (window.simulator![methodName] as (...values: unknown[]) => unknown)(...values),
          [name, parameters] as const,
        ),
  });

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        this.consoleErrors.push(message.text());
    });
  }

  /** Matches a string `name` exactly. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The first visible element with this text. Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async getSpokenTexts(): Promise<string[]> {
    return (await this.simulator.getDeviceOutput()).spokenPrompts.map(({ text }) => text);
  }

  /**
   * Waits for the map, the socket and the first fix. The last two reload the session and the chats,
   * which must not happen in the middle of a test.
   */
  async waitForApp(): Promise<void> {
    await this.page
      .locator('canvas')
      .first()
      .waitFor()
      .catch((cause: unknown) => {
        throw new Error(`The app did not start: ${this.consoleErrors.join('\n')}`, { cause });
      });
    await this.page.waitForFunction(() => window.simulator!.isSocketConnected());
    await this.simulator.advanceSeconds(1);
  }

  /** Pans to `point` and long-presses it in one task, so that no change of padding moves it between. */
  dropPin(point: Point): Promise<void> {
    return this.page.evaluate((center) => {
      const { x, y } = window.simulator!.panMap(center, 15.9);
      const target = document.elementFromPoint(x, y)!;
      const rightClick = { clientX: x, clientY: y, button: 2, bubbles: true };
      for (const type of ['mousedown', 'contextmenu', 'mouseup'])
        target.dispatchEvent(new MouseEvent(type, rightClick));
    }, point);
  }

  /** Kills the app and opens it again. Its storage and the car's position remain. */
  async restartApp(): Promise<void> {
    const { lat, lng } = await this.simulator.getPosition();
    const url = new URL(this.page.url());
    url.searchParams.set('position', `${lat},${lng}`);
    url.searchParams.set('timeMs', String(await this.simulator.getTimeMs()));
    await this.page.goto(url.href);
    await this.waitForApp();
  }

  /** Waits until no CSS transition runs, and no text has moved for three frames. */
  waitForLayout(): Promise<void> {
    return this.page.evaluate(async () => {
      // The app learns of new safe-area insets at the end of a transition.
      const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
      await Promise.allSettled(transitions.map(({ finished }) => finished));
      const layouts: string[] = [];
      while (layouts.length < 3 || new Set(layouts.slice(-3)).size > 1) {
        await new Promise(requestAnimationFrame);
        const texts = [...document.querySelectorAll('[dir=auto]')];
        layouts.push(JSON.stringify(texts.map((text) => text.getBoundingClientRect())));
      }
    });
  }

  setTheme(theme: ThemeName): Promise<void> {
    return this.simulator.setTheme(theme);
  }

  async takeScreenshot(filePath: string): Promise<void> {
    await this.page.waitForFunction(() => window.simulator!.isMapIdle());
    await this.simulator.drawMap();
    await this.page.screenshot({ path: filePath });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
