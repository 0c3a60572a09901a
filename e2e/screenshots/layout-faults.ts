import type { Page } from 'playwright-core';

type Box = Record<'top' | 'right' | 'bottom' | 'left', number>;
export type Insets = Partial<Box>;

interface LayoutRules {
  insets: Insets;
  minTargetSize: number;
  /** The lower-case words of the app's messages. A text with any other word holds a name, and may be cut. */
  appWords: string[];
}

/** Checks the texts and controls of the topmost screen or modal, apart from the map's markers. */
export async function findLayoutFaults(page: Page, rules: LayoutRules): Promise<string[]> {
  // tsx wraps each named function in a call to `__name`, which the page lacks.
  await page.evaluate('window.__name = (value) => value');
  return page.evaluate(inspectLayout, rules);
}

/** Runs in the page, so it can use nothing from outside its body. */
function inspectLayout({ insets, minTargetSize, appWords }: LayoutRules): string[] {
  const TOLERANCE_PX = 2;
  const CONTROL_SELECTOR =
    ':is([role=button], [role=tab], [role=link], [role=radio], [role=checkbox], [role=switch], input, textarea):not([type=checkbox])';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', screenSize: innerWidth },
    { start: 'top', end: 'bottom', overflow: 'overflowY', screenSize: innerHeight },
  ] as const;
  const faults: string[] = [];

  const getLabel = (element: HTMLElement) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`;
  const isAppText = (text: string) =>
    (text.toLowerCase().match(/\p{L}+/gu) ?? []).every((word) => appWords.includes(word));

  /** Returns the part of `element` that is scrolled into view, and reports it if it is cut off there. */
  function measureVisibleBox(element: HTMLElement): Box | undefined {
    const range = new Range();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = element.getBoundingClientRect();
    // A text's element can be wider than its lines, and a line's last space can hang outside it.
    const lines = element.matches(CONTROL_SELECTOR)
      ? { left, right }
      : range.getBoundingClientRect();
    const box = {
      left: Math.max(left, lines.left),
      right: Math.min(right, lines.right),
      top,
      bottom,
    };
    let isClipped = false;
    for (
      let parent = element.parentElement!;
      parent !== document.body;
      parent = parent.parentElement!
    ) {
      const parentBox = parent.getBoundingClientRect();
      for (const { start, end, overflow } of AXES) {
        const mode = parent.matches(CONTROL_SELECTOR)
          ? 'hidden'
          : getComputedStyle(parent)[overflow];
        if (mode === 'visible') continue;
        const overflowPx = Math.max(parentBox[start] - box[start], box[end] - parentBox[end]);
        isClipped ||= mode === 'hidden' && overflowPx > TOLERANCE_PX;
        box[start] = Math.max(box[start], parentBox[start]);
        box[end] = Math.min(box[end], parentBox[end]);
        if (box[end] <= box[start] && mode !== 'hidden') return undefined;
      }
    }
    const isOutsideSafeArea = AXES.some(
      ({ start, end, screenSize }) =>
        box[start] < (insets[start] ?? 0) - TOLERANCE_PX ||
        box[end] > screenSize - (insets[end] ?? 0) + TOLERANCE_PX,
    );
    if (isClipped) faults.push(`${getLabel(element)} is clipped`);
    else if (isOutsideSafeArea) faults.push(`${getLabel(element)} is outside the safe area`);
    return box;
  }

  function checkText(element: HTMLElement) {
    const overflowPx = Math.max(
      element.scrollWidth - element.clientWidth,
      element.scrollHeight - element.clientHeight - TOLERANCE_PX,
    );
    if (overflowPx > 0 && isAppText(element.textContent))
      faults.push(`${getLabel(element)} is truncated`);
    for (const node of element.childNodes) {
      for (const { 0: word, index } of (node.nodeValue ?? '').matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1) faults.push(`the word "${word}" is broken across lines`);
      }
    }
  }

  function checkControl(element: HTMLElement) {
    const { offsetWidth, offsetHeight } = element;
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize)
      faults.push(`${getLabel(element)} is ${offsetWidth}x${offsetHeight}, under ${minTargetSize}`);
    if (!(element instanceof HTMLInputElement) || element.value) return;
    const { font, paddingRight } = getComputedStyle(element);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d')!, { font });
    if (context.measureText(element.placeholder).width > offsetWidth - parseFloat(paddingRight))
      faults.push(`the placeholder "${element.placeholder}" is truncated`);
  }

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  // React Native for Web gives each outermost `Text` a `dir` attribute.
  const items = [...root.querySelectorAll<HTMLElement>(`[dir=auto], ${CONTROL_SELECTOR}`)]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .filter((element) => !element.closest('[aria-hidden=true], .maplibregl-map'))
    .flatMap((element) => {
      if (element.matches(CONTROL_SELECTOR)) checkControl(element);
      else checkText(element);
      const box = measureVisibleBox(element);
      // A toast covers other content by design.
      return box && !element.closest('[role=status]') ? [{ element, box }] : [];
    });

  for (const [index, first] of items.entries()) {
    for (const second of items.slice(index + 1)) {
      const isOverlapping = AXES.every(
        ({ start, end }) =>
          Math.min(first.box[end], second.box[end]) -
            Math.max(first.box[start], second.box[start]) >
          TOLERANCE_PX,
      );
      if (isOverlapping && !first.element.contains(second.element))
        faults.push(`${getLabel(first.element)} overlaps ${getLabel(second.element)}`);
    }
  }
  return faults;
}
