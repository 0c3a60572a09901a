import { expect, jest, test } from '@jest/globals';
import { render, waitFor } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { Platform, View } from 'react-native';

import { registerApp, subscribeToActivityDestroy } from '../root-component.ts';

jest.mock('expo', () => ({ registerRootComponent: jest.fn(), reloadAppAsync: jest.fn() }));

test('on Android, reports a destroyed Activity, and reloads the app in the next one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const prepareReload = jest.fn(async () => {});
  registerApp(<View />, prepareReload);
  const [Root] = registerRootComponent.mock.lastCall;
  const handleDestroy = jest.fn();
  subscribeToActivityDestroy(handleDestroy);

  render(<Root />).unmount();
  expect(handleDestroy).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  render(<Root />);
  expect(prepareReload).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});
