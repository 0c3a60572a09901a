.editor {
  display: grid;
  grid-template: 100dvh / min(var(--size-sidePanel), 50vw) 1fr;
}

.side-panel {
  display: grid;
  grid-template: auto minmax(12rem, 1fr) auto / minmax(0, 1fr);
  overflow-y: auto;
  border-right: 1px solid var(--color-dividerLine);

  & main {
    display: grid;
    overflow-y: auto;
  }
}

.place-search {
  position: relative;
  color: var(--color-bodyText);

  & label {
    position: absolute;
    display: grid;
    place-items: center;
    width: var(--size-control);
    height: var(--size-control);
  }

  & input {
    padding-left: var(--size-control);
  }
}

.search-results {
  position: absolute;
  z-index: 1;
  inset: calc(100% + var(--spacing-xs)) 0 auto;
  overflow: hidden;
  border: 1px solid var(--color-dividerLine);
  border-radius: var(--radius-card);
  background: var(--color-cardBackground);
  box-shadow: 0 var(--spacing-xs) var(--spacing-lg) var(--color-sheetShadow);

  & ul {
    max-height: 55vh;
    overflow-y: auto;
    cursor: pointer;
  }

  & [role='status']:not(:empty) {
    padding: var(--spacing-md);
  }
}

.building-editor {
  display: grid;
  align-content: start;
  grid-auto-rows: max-content;
  padding: var(--spacing-gutter) var(--spacing-gutter) 0;
}

.building-heading {
  display: flex;
  justify-content: space-between;
  margin-bottom: var(--spacing-md);

  & p {
    margin-top: var(--spacing-xxs);
  }

  & .icon-button {
    margin: calc(-1 * var(--spacing-xs)) calc(-1 * var(--spacing-sm)) 0 0;
  }
}

.entrance-row:has(input) {
  padding: var(--spacing-xs) var(--spacing-xxs) var(--spacing-xs) var(--spacing-md);
  scroll-margin-bottom: 9rem;

  & > div {
    flex: 1;
  }

  & .error-text {
    margin-top: var(--spacing-xs);
    font: var(--font-detail);
  }
}

.building-actions {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: var(--spacing-sm);
  padding: var(--spacing-md) 0;
  background: var(--color-screenBackground);
}

.account-bar {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  padding: var(--spacing-xs) var(--spacing-xs) var(--spacing-xs) var(--spacing-gutter);
  border-top: 1px solid var(--color-dividerLine);
  background: var(--color-cardBackground);

  & .warning-notice {
    grid-column: 1 / -1;
    margin: var(--spacing-sm) var(--spacing-sm) var(--spacing-xxs) 0;
  }
}

/* A small laptop or a zoomed page needs the height for the entrances. */
@media (height < 40rem) {
  .side-panel .site-header p {
    display: none;
  }

  .building-actions {
    position: static;
  }
}
