/* Lays out a React Native `Text` as Yoga does: it shrinks only on request, and then below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

.map-marker {
  all: unset;
  display: flex;
}
button.map-marker {
  cursor: pointer;
}
button.map-marker:focus-visible {
  outline: auto;
}

.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  padding: 16px;
  background: var(--dividerLine);
  color: var(--bodyText);
  font:
    14px/20px system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid var(--headerBackground);
  border-radius: 40px;
  background: var(--screenBackground);
}
.preview aside {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 360px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
.preview section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: var(--cardBackground);
}
.preview :is(h1, h2, p, ol) {
  margin: 0;
  padding: 0;
}
.preview h1 {
  font-size: 22px;
  font-weight: 500;
  line-height: 28px;
}
.preview h2 {
  font-size: 16px;
  font-weight: 500;
}
.preview :is(p, time) {
  color: var(--supportingText);
}
.preview ol {
  display: grid;
  gap: 4px;
  max-height: 180px;
  overflow: auto;
  list-style: none;
}
.preview :is(label, .row) {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.preview :is(button, select, input[type='text']) {
  min-height: 36px;
  min-width: 0;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--inputBackground);
  color: inherit;
  font: inherit;
}
.preview .row > * {
  flex: auto;
}
.preview button {
  cursor: pointer;
}
.preview button.primary {
  background: var(--actionBackground);
  color: var(--actionForeground);
}
.preview input {
  accent-color: var(--actionBackground);
}
