import type { Point } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import { TEXT_SIZES } from '@virage/theme';
import type { CDPSession, Page } from 'playwright-core';

import { openTab } from '../support/account-steps.ts';
import type { AppEnvironment, PhoneOptions } from '../support/app-environment.ts';
import type { Phone } from '../support/phone.ts';
import { DEVICES, type Variant } from './variants.ts';

export type Scenario = (session: ScenarioSession) => Promise<void>;

/** Called with each screen that a scenario reaches. */
type ScreenVisitor = (screenName: string, phone: Phone) => Promise<void>;

type Role = Parameters<Page['getByRole']>[0];

/**
 * A browser has no system font scale, so this enlarges each text size, up to the maximum scale in the
 * text's test id. Layouts that read the scale itself do not adapt, as they do on a phone.
 */
function getFontScaleCss(fontScale: number): string {
  const limitRules = ['1.0', '1.1', '1.2', '1.3', '1.4'].map(
    (limit) =>
      `[data-testid="max-font-scale-${limit}"] { --font-scale: min(${limit}, ${fontScale}) }`,
  );
  const sizeRules = Object.values(TEXT_SIZES).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"][style*="Inter_"] {
        font-size: calc(${fontSize}px * var(--font-scale, ${fontScale})) !important;
        line-height: calc(${lineHeight}px * var(--font-scale, ${fontScale})) !important;
      }`,
  );
  const fieldRule = `input, textarea { font-size: ${TEXT_SIZES.paragraph.fontSize * fontScale}px !important }`;
  return [...limitRules, ...sizeRules, fieldRule].join('\n');
}

/** Operates the app in one variant, for the screenshot command and the accessibility test. */
export class ScenarioSession {
  readonly t;
  phone!: Phone;
  private devTools!: CDPSession;
  private readonly device;

  constructor(
    readonly app: AppEnvironment,
    private readonly variant: Variant,
    private readonly visitScreen: ScreenVisitor,
  ) {
    this.t = createTranslator(variant.language);
    this.device = DEVICES[variant.size];
  }

  async openPhone(options: PhoneOptions = {}): Promise<Phone> {
    const { theme, language } = this.variant;
    const { width, height, insets } = this.device;
    const settings = { name: 'settings', value: JSON.stringify({ version: 1, data: { theme } }) };
    this.phone = await this.app.openPhone({
      viewport: { width, height },
      locale: language,
      storageState: {
        cookies: [],
        origins: [{ origin: this.app.previewUrl, localStorage: [settings] }],
      },
      ...options,
    });
    const { page } = this.phone;
    this.devTools = await page.context().newCDPSession(page);
    await this.resizeScreen(width, height, insets);
    await this.applyFontScale();
    return this.phone;
  }

  async restartApp(): Promise<void> {
    await this.phone.restartApp();
    await this.applyFontScale();
  }

  /** Matches a name that is `name`, or that starts with it and goes on after a comma or a colon. */
  getControl(name: string, role: Role = 'button') {
    const escapedName = name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');
    return this.phone.page
      .getByRole(role, { name: new RegExp(`^${escapedName}($|[,:.] )`) })
      .last();
  }

  pressControl(name: string, role?: Role): Promise<void> {
    return this.getControl(name, role).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getControl(label, 'textbox').fill(text);
  }

  openTab(tabName: 'Map' | 'Chats' | 'Menu'): Promise<void> {
    return openTab(this.phone, tabName, this.variant.language);
  }

  async openRoutePreview(destination: Point): Promise<void> {
    await this.phone.dropPin(destination);
    await this.pressControl(this.t('place.route'));
  }

  /** Waits for `expectedText` and for the end of loading, then visits the screen. */
  async captureScreen(screenName: string, expectedText?: string): Promise<void> {
    if (expectedText) await this.phone.getText(expectedText).waitFor();
    await this.phone.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    // A sheet is mounted below the viewport, and moves into it once its content is measured.
    await this.phone.page.waitForFunction(() =>
      [...document.querySelectorAll('[role="region"]')].every(
        (sheet) => sheet.getBoundingClientRect().bottom <= window.innerHeight + 1,
      ),
    );
    await this.visitScreen(screenName, this.phone);
  }

  /** Visits the screen while the requests to `path` that `startLoading` causes are unanswered. */
  async captureLoadingScreen(
    screenName: string,
    path: string,
    startLoading: () => Promise<void>,
  ): Promise<void> {
    const { page } = this.phone;
    let releaseRequests = () => {};
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await page.route(
      ({ pathname }) => pathname === path,
      (route) => release.then(() => route.continue()),
    );
    await startLoading();
    await page.getByRole('progressbar').first().waitFor();
    await this.visitScreen(screenName, this.phone);
    releaseRequests();
    await page.unrouteAll({ behavior: 'wait' });
  }

  /** Visits the screen at the height that an open keyboard leaves. */
  captureWithKeyboard(screenName: string): Promise<void> {
    const { width, height, insets, keyboardHeight } = this.device;
    return this.captureResized(screenName, width, height - keyboardHeight, { top: insets.top });
  }

  captureInLandscape(screenName: string): Promise<void> {
    const { width, height, insets } = this.device;
    return this.captureResized(screenName, height, width, {
      left: insets.top,
      right: insets.top,
      bottom: insets.bottom,
    });
  }

  private async applyFontScale() {
    await this.phone.page.addStyleTag({ content: getFontScaleCss(this.variant.fontScale) });
  }

  private async captureResized(
    screenName: string,
    width: number,
    height: number,
    insets: Record<string, number>,
  ) {
    await this.resizeScreen(width, height, insets);
    await this.captureScreen(screenName);
    await this.resizeScreen(this.device.width, this.device.height, this.device.insets);
  }

  private async resizeScreen(width: number, height: number, insets: Record<string, number>) {
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
    });
    await this.phone.page.setViewportSize({ width, height });
    // The app learns of new insets at the end of a CSS transition, and lays out over the next frames.
    await this.phone.page.evaluate(async () => {
      const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
      await Promise.allSettled(transitions.map(({ finished }) => finished));
      for (let frameCount = 0; frameCount < 4; frameCount++)
        await new Promise(requestAnimationFrame);
    });
  }
}
