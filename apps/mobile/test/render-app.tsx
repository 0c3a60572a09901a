import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '../src/app/App.tsx';
import { createAppRuntime } from '../src/app/create-app-runtime.ts';
import { createFakeDependencies } from './fake-dependencies.ts';

// Testing Library's `findBy` and `waitFor` advance these timers, so no test waits in real time.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** Starts the whole app on a simulated phone, and resolves once the Map is shown. */
export async function renderApp(device = createFakeDependencies()) {
  // React Navigation subscribes to the back button itself.
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => ({
    remove: device.subscribeToBackPress(handler),
  }));
  const runtime = createAppRuntime(device.dependencies);
  render(<App runtime={runtime} />);
  await act(() => runtime.ready);
  await screen.findByTestId('map', { includeHiddenElements: true });
  return { ...device, runtime };
}
