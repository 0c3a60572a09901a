import { useCallback } from 'react';

import type { SimulatorApi } from '../simulator/simulator-api.ts';
import { usePolledValue } from './usePolledValue.ts';

export function PromptLog({ simulator }: { simulator: SimulatorApi }) {
  const output = usePolledValue(useCallback(() => simulator.getDeviceOutput(), [simulator]));
  const items = output?.spokenPrompts.map(({ text, timeMs }, index) => (
    <li key={index}>
      <time>{new Date(timeMs).toLocaleTimeString()}</time> {text}
    </li>
  ));
  const sharedText = output?.sharedTexts.at(-1);
  return (
    <section>
      <h2>Spoken prompts</h2>
      {items?.length ? <ol tabIndex={0}>{items.reverse()}</ol> : <p>None yet.</p>}
      {output?.notification && (
        <p>
          Notification: {output.notification.title} · {output.notification.body}
        </p>
      )}
      {sharedText && <p>Shared: {sharedText}</p>}
    </section>
  );
}
