import { COLORS } from '@virage/theme';
import { useState } from 'react';

import type { SimulatorApi } from '../simulator/simulator-api.ts';
import { CarControls } from './CarControls.tsx';
import { Inbox } from './Inbox.tsx';
import { PhoneControls } from './PhoneControls.tsx';
import { PromptLog } from './PromptLog.tsx';

const colorVariables = Object.fromEntries(
  Object.entries(COLORS.day).map(([name, color]) => [`--${name}`, color]),
);

/** The app runs in an iframe, so that its window has the size of a phone. */
export function PreviewPage() {
  const [simulator, setSimulator] = useState<SimulatorApi>();
  const phoneUrl = new URL(window.location.href);
  phoneUrl.searchParams.set('view', 'phone');
  return (
    <main className="preview" style={colorVariables}>
      <iframe
        title="Phone"
        src={phoneUrl.href}
        onLoad={(event) => setSimulator(event.currentTarget.contentWindow?.simulator)}
      />
      {simulator && (
        <aside>
          <h1>Virage preview</h1>
          <CarControls simulator={simulator} />
          <PhoneControls simulator={simulator} />
          <PromptLog simulator={simulator} />
          <Inbox />
        </aside>
      )}
    </main>
  );
}
