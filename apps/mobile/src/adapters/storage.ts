import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { FileStorage, TokenStorage } from '../ports/storage.ts';

const TOKEN_KEY = 'virage.token';

/** The default keychain class is unreadable while the phone is locked, as in a background launch. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS)) ?? undefined,
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

/** Turns an exception of expo-file-system's synchronous calls into a rejection. */
function runFileOperation(operation: () => void): Promise<void> {
  return new Promise((resolve) => resolve(operation()));
}

export const documentFileStorage: FileStorage = {
  async readFile(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? await file.text() : undefined;
  },

  writeFile: (fileName, content) =>
    runFileOperation(() => {
      const temporaryFile = new File(Paths.document, `${fileName}.tmp`);
      temporaryFile.write(content);
      temporaryFile.moveSync(new File(Paths.document, fileName), { overwrite: true });
    }),

  deleteFile: (fileName) =>
    runFileOperation(() => {
      const file = new File(Paths.document, fileName);
      if (file.exists) file.delete();
    }),
};
