import { afterEach, expect, jest, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

jest.mock('@notifee/react-native', () => ({
  registerForegroundService: jest.fn(),
  onBackgroundEvent: jest.fn(),
  stopForegroundService: jest.fn(),
  cancelNotification: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('socket.io-client', () => ({
  io: () =>
    jest
      .requireActual('../test/fake-socket.ts')
      .createFakeSocket()
      .createSocket(() => undefined),
}));

jest.mock('axios', () => ({
  create: () => ({ request: () => Promise.reject(new Error('offline')) }),
}));

/** Libraries are not linted, so the entry runs without the APIs that Node has and Hermes lacks. */
function deleteApisMissingInHermes() {
  const hermesIntlNames = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!hermesIntlNames.includes(name)) delete Intl[name];
  }
  delete Array.prototype.toSorted;
  delete globalThis.FinalizationRegistry;
}

jest.useFakeTimers();
process.env.EXPO_PUBLIC_API_URL = 'https://virage.test';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
deleteApisMissingInHermes();
// With an empty Jest cache this transforms the whole app, which can take longer than `testTimeout`.
jest.requireActual('../index.ts');

afterEach(() => void jest.clearAllTimers());

test('the entry defines its headless tasks before any view mounts, and then shows the Google map', async () => {
  expect(new Intl.PluralRules('ru').select(3)).toBe('few');
  expect(defineTask).toHaveBeenCalledTimes(1);
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);

  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);
  await screen.findByText('Where to?');
  expect(screen.UNSAFE_getByType('NativeMapView').props.provider).toBe('google');
});
