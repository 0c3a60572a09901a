/** A browser scrolls a view with `overflow: hidden` to reveal a control in it. A phone never does. */
export function preventHiddenOverflowScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
        target.scrollTo(0, 0);
    },
    { capture: true },
  );
}
