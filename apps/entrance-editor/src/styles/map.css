.map-area {
  position: relative;
  overflow: clip;

  & .map-canvas {
    height: 100%;
    overflow: clip;
    font: var(--font-footnote);
  }

  & .maplibregl-ctrl.maplibregl-ctrl-attrib {
    padding: var(--spacing-xxs) var(--spacing-xs);
    border-top-left-radius: var(--radius-control);
    background: var(--color-cardBackground);

    & a {
      color: var(--color-supportingText);
    }
  }

  & canvas:focus-visible {
    outline-offset: -2px;
  }
}

/* Marks the point that Enter acts on. */
.map-canvas:has(canvas:focus-visible)::after {
  position: absolute;
  inset: 0;
  width: var(--size-icon);
  height: var(--size-icon);
  margin: auto;
  border: 2px solid var(--color-bodyText);
  border-radius: var(--radius-round);
  content: '';
  pointer-events: none;
}

.zoom-buttons {
  position: absolute;
  right: var(--spacing-gutter);
  bottom: calc(2 * var(--spacing-gutter));
  display: grid;
  gap: var(--spacing-xs);

  & .icon-button {
    border: 1px solid var(--color-dividerLine);
    border-radius: var(--radius-round);
    color: var(--color-bodyText);
    background: var(--color-cardBackground);
  }
}

.map-banner {
  position: absolute;
  inset-inline: var(--spacing-gutter);
  display: flex;
  align-items: center;
  width: fit-content;
  margin-inline: auto;
  padding-right: var(--spacing-xxs);
  border: 1px solid var(--color-dividerLine);
  border-radius: var(--radius-card);
  font: 500 var(--font-detail);
  background: var(--color-cardBackground);

  & [role='status'] {
    padding: var(--spacing-md) var(--spacing-sm) var(--spacing-md) var(--spacing-md);
  }

  &[data-tone='error'] {
    background: var(--color-errorBackground);

    &,
    & .button {
      color: var(--color-errorForeground);
    }
  }
}

.map-notice {
  top: var(--spacing-gutter);
}

.edit-status {
  /* Leaves the zoom buttons uncovered. */
  right: calc(var(--size-control) + 1.5 * var(--spacing-gutter));
  bottom: calc(2 * var(--spacing-gutter));
}

.map-marker {
  display: block;
  min-width: var(--size-pin);
  max-width: calc(4 * var(--size-pin));
  height: var(--size-pin);
  padding: 0 var(--spacing-xs);
  overflow: hidden;
  border: 2px solid var(--color-markerOutline);
  border-radius: var(--radius-round);
  font: 500 var(--font-detail);
  color: var(--color-actionForeground);
  background: var(--color-actionBackground);
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;

  &:has(.icon) {
    display: grid;
    place-content: center;
    padding: 0;
  }

  &[data-draggable='true'] {
    cursor: move;
  }

  &[data-highlighted='true'] {
    color: var(--color-cardBackground);
    background: var(--color-bodyText);
  }
}

.maplibregl-marker:has(.passive-marker) {
  pointer-events: none;
}
