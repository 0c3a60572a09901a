import { LANGUAGES } from '@virage/contracts';
import { once } from 'es-toolkit';
import { type BrowserContextOptions, devices, type Page } from 'playwright-core';

import { SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import { buildEntranceEditor } from '../../../dev/server-process.ts';
import { EditorSite } from '../../support/editor-site.ts';
import type { ScenarioSession } from '../scenario-session.ts';
import { DEVICES } from '../variants.ts';

const { townHall, marketHall, pharmacy, school } = SAMPLE_LOCATIONS;
/** One for each language, since their runs share the server. */
const EDITED_BUILDINGS = [townHall, marketHall, pharmacy, school];
/** MapLibre fades to the colours of a new theme. */
const THEME_TRANSITION_MS = 400;

const buildEditorOnce = once(buildEntranceEditor);

async function captureSite(
  session: ScenarioSession,
  page: Page,
  screenName: string,
  expectedText: string,
) {
  await page.getByText(expectedText).first().waitFor();
  await session.captureThemes(screenName, {
    page,
    setTheme: (theme) => page.emulateMedia({ colorScheme: theme === 'night' ? 'dark' : 'light' }),
    async takeScreenshot(path) {
      await page.waitForTimeout(THEME_TRANSITION_MS);
      await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
      await page.screenshot({ path });
    },
  });
}

async function captureBrowsing(session: ScenarioSession, { page }: EditorSite) {
  const { t } = session;
  await captureSite(session, page, 'start', t('editor.map.tooFar'));
  const searchField = page.getByRole('combobox', { name: t('editor.search.label') });
  await searchField.fill('zzzzzz');
  await captureSite(session, page, 'no-results', t('editor.search.noResults'));
  await searchField.fill('tilleuls');
  await captureSite(session, page, 'results', 'Résidence des Tilleuls');
  await page.getByText('Résidence des Tilleuls').click();
  await captureSite(session, page, 'building', t('editor.signInToEdit'));
}

async function captureEditing(session: ScenarioSession, site: EditorSite) {
  const { t, app, variant } = session;
  const { page } = site;
  const email = `marker-${variant.language}@example.com`;
  const building = EDITED_BUILDINGS[LANGUAGES.indexOf(variant.language)]!;
  await site.openView(building, 17.5);
  await site.clickMap(building);
  await site.getButton(t('editor.signInToEdit')).click();
  await site.submitField(t('account.email'), 'marker');
  await captureSite(session, page, 'invalid-email', t('account.emailInvalid'));
  await site.submitField(t('account.email'), email);
  await captureSite(session, page, 'code', t('account.codeTitle'));
  await site.submitField(t('account.code'), app.server.environment.mailServer.getSignInCode(email));

  await site.getButton(t('editor.addEntrance')).click();
  await captureSite(session, page, 'placement', t('editor.placementHint'));
  await page.context().setOffline(true);
  await site.clickMap(building);
  await captureSite(session, page, 'offline', t('common.noConnection'));
  await page.context().setOffline(false);
  await site.getButton(t('common.retry')).last().click();
  await captureSite(session, page, 'added', t('editor.status.add'));
  await site.submitField(t('editor.labelField', { ordinal: 1 }), 'example.com');
  await page.setViewportSize({ width: 800, height: 500 });
  await captureSite(
    session,
    page,
    'invalid-label-in-small-window',
    t('common.errors.LINK_BLOCKED'),
  );
}

async function captureFailure(session: ScenarioSession, site: EditorSite) {
  await site.page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await site.page.reload();
  await captureSite(session, site.page, 'no-webgl', session.t('editor.crash.title'));
  // React logs the error that the page reports.
  site.consoleErrors.length = 0;
}

function capturePhoneRefusal(session: ScenarioSession, { page }: EditorSite) {
  return captureSite(session, page, 'phone', session.t('editor.desktopOnly.title'));
}

export async function runWebsiteScenario(session: ScenarioSession): Promise<void> {
  const { app, variant, t } = session;
  const { width, height } = DEVICES[variant.size];

  async function visitSite(captureStates: typeof captureBrowsing, options?: BrowserContextOptions) {
    const page = await app.browser.newPage({
      viewport: { width, height },
      locale: variant.language,
      reducedMotion: 'reduce',
      ...options,
    });
    const site = new EditorSite(page, app.server, t);
    try {
      await page.goto(`${app.server.url}/editor/`);
      await captureStates(session, site);
      if (site.consoleErrors.length > 0) throw new Error(site.consoleErrors.join('\n'));
    } finally {
      await page.close();
    }
  }

  await buildEditorOnce();
  for (const captureStates of [captureBrowsing, captureEditing, captureFailure])
    await visitSite(captureStates);
  await visitSite(capturePhoneRefusal, { ...devices['Moto G4'], deviceScaleFactor: 1 });
}
