.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-xs);
  min-height: var(--size-control);
  padding: 0 var(--spacing-md);
  border-radius: var(--radius-control);
  font-weight: 500;
  background: transparent;
  cursor: pointer;

  &:hover {
    box-shadow: inset 0 0 0 var(--size-control) color-mix(in srgb, currentColor 6%, transparent);
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }

  &:disabled {
    cursor: default;
  }
}

.button-primary {
  color: var(--color-actionForeground);
  background: var(--color-actionBackground);
}

.button-secondary {
  background: var(--color-inputBackground);
}

.button-plain {
  padding: 0 var(--spacing-sm);
  font: 500 var(--font-detail);
  color: var(--color-selectionForeground);
}

.icon-button {
  width: var(--size-control);
  height: var(--size-control);
  padding: 0;
  color: var(--color-supportingText);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
}

.card {
  overflow: hidden;
  border: 1px solid var(--color-dividerLine);
  border-radius: var(--radius-card);
  background: var(--color-cardBackground);
}

.list-row {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding: var(--spacing-sm) var(--spacing-md);

  & + & {
    border-top: 1px solid var(--color-dividerLine);
  }

  &[aria-selected='true'],
  &[data-highlighted='true'] {
    background: var(--color-selectionBackground);

    & .icon-tile,
    & input {
      background: var(--color-cardBackground);
    }
  }
}

.info-notice,
.warning-notice {
  padding: var(--spacing-sm) var(--spacing-md);
  border-radius: var(--radius-card);
  font: 500 var(--font-detail);
  color: var(--color-selectionForeground);
  background: var(--color-selectionBackground);
}

.warning-notice {
  color: var(--color-warningForeground);
  background: var(--color-warningBackground);
}

.text-field,
.text-field label {
  display: grid;
  gap: var(--spacing-xs);
  font: 500 var(--font-detail);
}

.error-text {
  font-weight: 400;
  color: var(--color-errorForeground);
}

dialog {
  width: calc(var(--size-sidePanel) + 2 * var(--spacing-lg));
  padding: var(--spacing-lg);
  border: 0;
  border-radius: var(--radius-sheet);
  color: inherit;
  background: var(--color-cardBackground);

  &::backdrop {
    background: var(--color-modalBackdrop);
  }

  & form {
    display: grid;
    gap: var(--spacing-sm);
  }

  & > .icon-button {
    position: absolute;
    top: var(--spacing-sm);
    right: var(--spacing-sm);
  }
}
