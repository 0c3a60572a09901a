import 'maplibre-gl/dist/maplibre-gl.css';
import './panel/preview.css';

import { App } from '@virage/mobile/src/app/App.tsx';
import { registerRootComponent } from 'expo';

import { PreviewPage } from './panel/PreviewPage.tsx';
import { createSimulatedPhone } from './simulator/simulated-phone.ts';
import type { PreviewParameters } from './simulator/simulator-api.ts';

const parameters: PreviewParameters = Object.fromEntries(
  new URLSearchParams(window.location.search),
);

if (parameters.view === 'phone') {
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
