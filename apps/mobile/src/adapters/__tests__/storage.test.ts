import { expect, jest, test } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';

import { documentFileStorage, secureTokenStorage } from '../storage.ts';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

test('keeps the token under one key that a locked phone can read', async () => {
  expect(await secureTokenStorage.readToken()).toBeUndefined();
  await secureTokenStorage.writeToken('token');
  await secureTokenStorage.deleteToken();

  const [key, options] = SecureStore.getItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(key, 'token', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key, options);
});

test('writes, replaces and deletes a file', async () => {
  await documentFileStorage.writeFile('route.json', 'first');
  await documentFileStorage.writeFile('route.json', 'second');
  expect(await documentFileStorage.readFile('route.json')).toBe('second');
  expect(await documentFileStorage.readFile('route.json.tmp')).toBeUndefined();

  await documentFileStorage.deleteFile('route.json');
  await documentFileStorage.deleteFile('route.json');
  expect(await documentFileStorage.readFile('route.json')).toBeUndefined();
});
