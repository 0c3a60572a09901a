import 'maplibre-gl/dist/maplibre-gl.css';
import './panel/preview.css';

import { App } from '@virage/mobile/src/app/App.tsx';
import { registerRootComponent } from 'expo';

import { applyFontScale } from './font-scale.ts';
import { disableAutomaticDrawing } from './map/manual-drawing.ts';
import { PreviewPage } from './panel/PreviewPage.tsx';
import { createSimulatedPhone } from './simulator/simulated-phone.ts';
import type { PreviewParameters } from './simulator/simulator-api.ts';

const parameters: PreviewParameters = Object.fromEntries(
  new URLSearchParams(window.location.search),
);

if (parameters.view === 'phone') {
  if (parameters.fontScale) applyFontScale(Number(parameters.fontScale));
  if (parameters.mapDrawing === 'manual') disableAutomaticDrawing();
  const { runtime, simulator } = createSimulatedPhone({
    server: process.env.EXPO_PUBLIC_API_URL,
    position: process.env.EXPO_PUBLIC_START_POSITION,
    ...parameters,
  });
  window.simulator = simulator;
  registerRootComponent(() => <App runtime={runtime} />);
} else {
  registerRootComponent(PreviewPage);
}
