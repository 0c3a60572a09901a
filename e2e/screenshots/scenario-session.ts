import type { Point, User } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import { escapeRegExp } from 'es-toolkit';
import type { CDPSession, Page } from 'playwright-core';

import { openTab } from '../support/account-steps.ts';
import type { AppEnvironment, PhoneOptions } from '../support/app-environment.ts';
import { createAccount } from '../support/create-account.ts';
import type { Phone } from '../support/phone.ts';
import type { Insets } from './layout-faults.ts';
import { type CaptureTarget, type RecorderOptions, ScreenRecorder } from './screen-recorder.ts';
import { DEVICES, type Variant } from './variants.ts';

export type Scenario = (session: ScenarioSession) => Promise<void>;

type Role = Parameters<Page['getByRole']>[0];

/** The phone keeps the server's time, so the time zone is what makes its clock show the afternoon. */
function getAfternoonTimeZone(): string {
  const hoursWest = new Date().getUTCHours() - 14;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** As on a phone, the window keeps its height. The transform makes modals fill the body instead. */
function getKeyboardCss(keyboardHeight: number): string {
  return `html { background: #888 } body { height: calc(100% - ${keyboardHeight}px) !important; transform: scale(1) }`;
}

/** Runs in the page. Scrolls the scroll view around `element`, and returns whether it moved. */
function scrollOnePage(element: Element): boolean {
  let scrollView = element;
  while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
  const { scrollTop, clientHeight } = scrollView;
  scrollView.scrollTop += clientHeight * 0.9;
  return scrollView.scrollTop > scrollTop;
}

/** Operates the app in one variant, and hands the screens that a scenario reaches to its recorder. */
export class ScenarioSession {
  readonly t;
  readonly recorder;
  phone!: Phone;
  private devTools!: CDPSession;
  private insets: Insets = {};
  private readonly device;

  constructor(
    readonly app: AppEnvironment,
    readonly variant: Variant,
    options: RecorderOptions,
  ) {
    this.t = createTranslator(variant.language);
    this.recorder = new ScreenRecorder(variant, options);
    this.device = DEVICES[variant.size];
  }

  /** Returns the faults of the screens, the app's console errors, and the error of a failed step. */
  async runScenario(scenario: Scenario): Promise<string[]> {
    await scenario(this).catch((error: unknown) =>
      this.recorder.captureFailure(error, this.phone?.page),
    );
    await this.closePhone();
    return [...this.recorder.faults];
  }

  /** Replaces the open phone, if any, with a fresh install. */
  async openPhone(options: PhoneOptions = {}): Promise<Phone> {
    const { language, fontScale } = this.variant;
    const { width, height, insets } = this.device;
    await this.closePhone();
    this.phone = await this.app.openPhone({
      viewport: { width, height },
      locale: language,
      timezoneId: getAfternoonTimeZone(),
      fontScale,
      ...options,
    });
    const { page } = this.phone;
    this.devTools = await page.context().newCDPSession(page);
    await this.resizeScreen(width, height, insets);
    return this.phone;
  }

  async openSignedInPhone({
    role,
    ...options
  }: PhoneOptions & { role?: User['role'] } = {}): Promise<Phone> {
    const { token, user } = await createAccount(this.app.server, role);
    return this.openPhone({ ...options, token, storedData: { user, ...options.storedData } });
  }

  restartApp(): Promise<void> {
    return this.phone.restartApp();
  }

  /** Matches a name that is `name`, or that starts with it and goes on after a comma or a colon. */
  getControl(name: string, role: Role = 'button') {
    const namePattern = escapeRegExp(name).replace(/\s/g, '\\s');
    return this.phone.page
      .getByRole(role, { name: new RegExp(`^${namePattern}($|[,:.] )`) })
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

  /** Waits for `expectedText` and for the end of loading, then captures the screen. */
  async captureScreen(screenName: string, expectedText?: string): Promise<void> {
    if (expectedText) await this.phone.getText(expectedText).waitFor();
    await this.phone.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    await this.recorder.capturePhone(screenName, this.phone, this.insets);
  }

  /** Captures the screen while the requests to `path` that `startLoading` causes are unanswered. */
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
    await this.recorder.capturePhone(screenName, this.phone, this.insets);
    releaseRequests();
    await page.unrouteAll({ behavior: 'wait' });
  }

  /** Captures the screen after the requests to `path` that `startLoading` causes have answered 500. */
  async captureErrorScreen(
    screenName: string,
    path: string,
    startLoading: () => Promise<void>,
  ): Promise<void> {
    const { page } = this.phone;
    await page.route(
      ({ pathname }) => pathname === path,
      (route) => route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: '' } }),
    );
    await startLoading();
    await this.captureScreen(screenName, this.t('common.errors.INTERNAL_ERROR'));
    await page.unrouteAll({ behavior: 'wait' });
  }

  /** Captures the scroll view that holds `expectedText` from top to bottom. */
  async captureWithScrolling(screenName: string, expectedText: string): Promise<void> {
    do await this.captureScreen(screenName, expectedText);
    while (await this.phone.getText(expectedText).evaluate(scrollOnePage));
  }

  /** Captures the screen above an open keyboard, which must not cover the button `submitLabel`. */
  async captureWithKeyboard(screenName: string, submitLabel?: string): Promise<void> {
    const { width, height, insets, keyboardHeight } = this.device;
    const style = await this.phone.page.addStyleTag({ content: getKeyboardCss(keyboardHeight) });
    await this.resizeScreen(width, height, { top: insets.top });
    this.insets = { top: insets.top, bottom: keyboardHeight };
    await this.captureScreen(screenName);
    const box = submitLabel && (await this.getControl(submitLabel).boundingBox());
    if (box && box.y + box.height > height - keyboardHeight)
      this.recorder.addFaults(screenName, [`"${submitLabel}" is under the keyboard`]);
    await style.evaluate((element: Element) => element.remove());
    await this.resizeScreen(width, height, insets);
  }

  async captureInLandscape(screenName: string): Promise<void> {
    const { width, height, insets } = this.device;
    await this.resizeScreen(height, width, {
      left: insets.top,
      right: insets.top,
      bottom: insets.bottom,
    });
    await this.captureScreen(screenName);
    await this.resizeScreen(width, height, insets);
  }

  /** For a page that is not the phone's. */
  captureThemes(screenName: string, target: CaptureTarget): Promise<void> {
    return this.recorder.captureThemes(screenName, target);
  }

  private async closePhone() {
    this.recorder.addFaults('console', this.phone?.consoleErrors ?? []);
    await this.phone?.close();
  }

  private async resizeScreen(width: number, height: number, insets: Insets) {
    this.insets = insets;
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
    });
    await this.phone.page.setViewportSize({ width, height });
    await this.phone.waitForLayout();
  }
}
