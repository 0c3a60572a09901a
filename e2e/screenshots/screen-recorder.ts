import { join } from 'node:path';

import { createTranslator } from '@virage/i18n';
import { type ThemeName, TOUCH_TARGET } from '@virage/theme';
import type { Page } from 'playwright-core';

import { getManeuverPanel } from '../support/driving.ts';
import type { Phone } from '../support/phone.ts';
import { findLayoutFaults, type Insets } from './layout-faults.ts';
import { findAxeViolations, findUntranslatedTexts, getAppWords } from './screen-checks.ts';
import type { Variant } from './variants.ts';
import { findVehicleFaults } from './vehicle-faults.ts';

export interface RecorderOptions {
  themes: readonly ThemeName[];
  /** Without it, the screens are checked and no screenshot is written. */
  getDirectory?: (theme: ThemeName) => string;
}

/** The app on a phone, or the website. */
export type CaptureTarget = Pick<Phone, 'page' | 'setTheme' | 'takeScreenshot'>;

/** Writes the numbered screenshots of one scenario run, and collects the faults of its screens. */
export class ScreenRecorder {
  readonly faults = new Set<string>();
  screenCount = 0;

  constructor(
    private readonly variant: Variant,
    private readonly options: RecorderOptions,
  ) {}

  addFaults(source: string, messages: string[]): void {
    for (const message of messages) this.faults.add(`${source}: ${message}`);
  }

  async captureFailure(error: unknown, page?: Page): Promise<void> {
    const { themes, getDirectory } = this.options;
    this.addFaults(`failure after screen ${this.screenCount}`, [String(error)]);
    if (getDirectory)
      await page?.screenshot({ path: join(getDirectory(themes[0]!), 'failure.png') });
  }

  /** Takes a screenshot of `target` in each theme, and runs axe on it. */
  async captureThemes(screenName: string, target: CaptureTarget): Promise<void> {
    const { themes, getDirectory } = this.options;
    const fileName = `${String(++this.screenCount).padStart(2, '0')}-${screenName}.png`;
    // Each screen starts in the theme that the previous one ended in, which halves the switches.
    const orderedThemes = this.screenCount % 2 ? themes : themes.toReversed();
    for (const theme of orderedThemes) {
      await target.setTheme(theme);
      if (getDirectory) await target.takeScreenshot(join(getDirectory(theme), fileName));
      // Roles, labels and colours are the same at every size, and the themes differ only in colour.
      if (this.variant.fontScale > 1 || this.variant.size === '430x932') continue;
      const ruleIds = theme === themes[0] ? undefined : ['color-contrast'];
      this.addFaults(`${screenName} (${theme})`, await findAxeViolations(target.page, ruleIds));
    }
  }

  async capturePhone(screenName: string, phone: Phone, insets: Insets): Promise<void> {
    const { page } = phone;
    const { language } = this.variant;
    const t = createTranslator(language);
    // A sheet is mounted below the viewport, and moves into it once its content is measured.
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[role="region"]')].every(
        (sheet) => sheet.getBoundingClientRect().bottom <= document.body.clientHeight + 1,
      ),
    );
    await phone.waitForLayout();
    const isDriving = await getManeuverPanel(phone, t).isVisible();
    const minTargetSize = TOUCH_TARGET[isDriving ? 'driving' : 'standard'];
    const appWords = getAppWords(language);
    this.addFaults(screenName, await findLayoutFaults(page, { insets, minTargetSize, appWords }));
    await this.captureThemes(screenName, phone);
    this.addFaults(screenName, await findUntranslatedTexts(page));
    this.addFaults(screenName, await findVehicleFaults(page, t('guidance.vehicle')));
  }
}
