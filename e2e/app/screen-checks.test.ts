import { afterAll, expect, test } from 'vitest';

import { findLayoutFaults } from '../screenshots/layout-faults.ts';
import {
  findAxeViolations,
  findUntranslatedTexts,
  getAppWords,
} from '../screenshots/screen-checks.ts';
import { launchBrowser } from '../support/browser.ts';

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
afterAll(() => browser.close());

const RULES = { insets: { top: 24 }, minTargetSize: 48, appWords: getAppWords('en') };
const ELLIPSIS = 'width: 50px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

const createText = (text, style = '') => `<div dir="auto" style="${style}">${text}</div>`;
const createView = (style, content) => `<div style="${style}">${content}</div>`;
const createButton = (style, content = '') =>
  `<div role="button" aria-label="Go" style="${style}">${content}</div>`;
const showHtml = (html) => page.setContent(`<body style="margin: 40px 0">${html}</body>`);

test.each([
  ['"Send code" is truncated', createText('Send code', ELLIPSIS)],
  [
    'the word "Favorites" is broken across lines',
    createText('Favorites', 'width: 30px; overflow-wrap: break-word'),
  ],
  ['"Home" is clipped', createView('height: 8px; overflow: hidden', createText('Home'))],
  [
    '"Home" is clipped',
    createButton('width: 48px; height: 48px', createText('Home', 'margin-left: 30px; width: 60px')),
  ],
  ['"Home" is outside the safe area', createText('Home', 'position: fixed; top: 10px')],
  ['"Home" overlaps "Work"', createText('Home') + createText('Work', 'margin-top: -10px')],
  ['"Go" is 48x40, under 48', createButton('width: 48px; height: 40px')],
  [
    'the placeholder "Choose a nickname" is truncated',
    '<input placeholder="Choose a nickname" style="width: 60px; height: 48px">',
  ],
])('reports that %s', async (expectedFault, html) => {
  await showHtml(html);
  expect(await findLayoutFaults(page, RULES)).toEqual([expectedFault]);
});

test.each([
  ['a truncated name', createText('Boulangerie du Thabor', ELLIPSIS)],
  [
    'text that scrolls',
    createView('height: 8px; overflow: auto', createText('Home') + createText('Work')) +
      createText('History'),
  ],
])('accepts %s', async (_description, html) => {
  await showHtml(html);
  expect(await findLayoutFaults(page, RULES)).toEqual([]);
});

test('reports a message key, and text of low contrast', async () => {
  await showHtml(createText('menu.favorites.title', 'color: #ccc'));
  expect(await findUntranslatedTexts(page)).toEqual([expect.stringContaining('menu.favorites')]);
  expect(await findAxeViolations(page, ['color-contrast'])).toHaveLength(1);
});
