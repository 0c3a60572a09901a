import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { Platform, View } from 'react-native';

import { registerApp } from '../root-component.ts';

jest.mock('expo', () => ({ registerRootComponent: jest.fn(), reloadAppAsync: jest.fn() }));

test('on Android, reloads the app when a second Activity mounts it', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerApp(<View />);
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  render(<Root />);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
