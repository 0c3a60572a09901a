*,
::before,
::after {
  box-sizing: border-box;
}

html {
  color-scheme: light dark;
  font: var(--font-paragraph);
  font-size: 100%;
  color: var(--color-bodyText);
  background: var(--color-screenBackground);
  overflow-wrap: anywhere;
}

body,
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1,
h2 {
  font: var(--font-title);
}

h1,
h2,
strong {
  font-weight: 500;
}

button,
input,
select {
  font: inherit;
  color: inherit;
  border: 0;
}

input {
  width: 100%;
  min-width: 0;
  min-height: var(--size-control);
  padding: 0 var(--spacing-sm);
  border-radius: var(--radius-control);
  font: var(--font-paragraph);
  color: var(--color-bodyText);
  background: var(--color-inputBackground);

  &::placeholder {
    color: var(--color-supportingText);
  }

  &[aria-invalid='true'] {
    outline: 2px solid var(--color-errorForeground);
  }
}

:focus-visible {
  outline: 2px solid var(--color-actionBackground);
}

button:focus-visible {
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.supporting-text {
  font: var(--font-detail);
  color: var(--color-supportingText);
}

.icon {
  display: block;
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  background: currentColor;
  mask-size: contain;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-iconTile);
  height: var(--size-iconTile);
  border-radius: var(--radius-control);
  color: var(--color-selectionForeground);
  background: var(--color-selectionBackground);
}

.empty-state {
  --size-icon: var(--spacing-xl);
  --size-iconTile: calc(2 * var(--spacing-xl));

  display: grid;
  justify-items: center;
  gap: var(--spacing-xs);
  max-width: var(--size-sidePanel);
  margin: auto;
  padding: var(--spacing-xl);
  text-align: center;

  & .icon-tile {
    margin-bottom: var(--spacing-xs);
    border-radius: var(--radius-sheet);
  }

  & h2 {
    font: 500 var(--font-subtitle);
  }
}

.site-header {
  display: grid;
  gap: var(--spacing-md);
  padding: var(--spacing-gutter);
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  color: var(--color-headerText);
  background: var(--color-headerBackground);

  & p {
    margin-top: var(--spacing-xxs);
    font: var(--font-detail);
    color: var(--color-headerSupportingText);
  }

  & :focus-visible {
    outline-color: var(--color-headerSupportingText);
  }
}

.brand-row {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  font: 500 var(--font-subtitle);

  & img {
    width: var(--size-iconTile);
  }

  & select {
    min-height: var(--size-iconTile);
    margin-left: auto;
    padding: 0 var(--spacing-xs);
    border-right: var(--spacing-xs) solid transparent;
    border-radius: var(--radius-control);
    font: var(--font-detail);
    background: var(--color-headerInsetBackground);
    cursor: pointer;
  }
}

.notice-page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;

  & main {
    display: grid;
  }

  & select {
    min-height: var(--size-control);
  }
}
