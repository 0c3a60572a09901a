import type {
  FileStorage,
  KeyValueStorage,
  TokenStorage,
} from '@virage/mobile/src/ports/storage.ts';
import { del, get, set } from 'idb-keyval';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** IndexedDB, because a long route exceeds the quota of `localStorage`. */
export const fileStorage: FileStorage = { readFile: get, writeFile: set, deleteFile: del };

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem('token') ?? undefined),
  writeToken: (token) => keyValueStorage.setItem('token', token),
  deleteToken: () => keyValueStorage.removeItem('token'),
};
