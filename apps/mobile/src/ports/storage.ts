/** The part of AsyncStorage that the app uses. Android allows about 2 MB an entry and 6 MB in all. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Text files in the app's private directory, for values too large for `KeyValueStorage`. */
export interface FileStorage {
  readFile(fileName: string): Promise<string | undefined>;
  /** Replaces the file whole: a crash never leaves it partly written. */
  writeFile(fileName: string, content: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
