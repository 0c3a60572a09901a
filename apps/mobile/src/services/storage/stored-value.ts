import { z } from 'zod';

import type { FileStorage, KeyValueStorage } from '../../ports/storage.ts';

export interface StoredValueOptions<Value> {
  key: string;
  /** The format of the entry. A release that raises it must also migrate every earlier version. */
  version: number;
  schema: z.ZodType<Value>;
}

interface StoredValue<Value> {
  /** Resolves to undefined when the entry is missing or cannot be read. */
  readValue: () => Promise<Value | undefined>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

/** One versioned JSON entry. Its operations run in call order. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version, schema }: StoredValueOptions<Value>,
): StoredValue<Value> {
  const entrySchema = z.object({ version: z.literal(version), data: schema });
  let lastOperation: Promise<unknown> = Promise.resolve();
  let hasReadFailed = false;
  let unreadableText: string | undefined;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readEntry(): Promise<Value | undefined> {
    const readText = () => storage.getItem(key);
    // A failing storage must not keep the app from starting.
    const text = await readText()
      .catch(readText)
      .catch(() => undefined);
    hasReadFailed = text === undefined;
    if (!text) return undefined;
    try {
      return entrySchema.parse(JSON.parse(text)).data;
    } catch {
      unreadableText = text;
      return undefined;
    }
  }

  /** Runs before each change, which would otherwise destroy data that the app has not loaded. */
  async function protectUnreadEntry(): Promise<void> {
    if (hasReadFailed && (await storage.getItem(key)) !== null) {
      throw new Error(`Stored entry "${key}" cannot be changed, because reading it failed`);
    }
    if (unreadableText) await storage.setItem(`${key}.unreadable`, unreadableText);
    hasReadFailed = false;
    unreadableText = undefined;
  }

  const changeEntry = (change: () => Promise<void>) =>
    enqueueOperation(() => protectUnreadEntry().then(change));

  return {
    readValue: () => enqueueOperation(readEntry),
    writeValue: (data) =>
      changeEntry(() => storage.setItem(key, JSON.stringify({ version, data }))),
    removeValue: () => changeEntry(() => storage.removeItem(key)),
  };
}

/** An array schema that drops the items which fail `itemSchema` and keeps the rest. */
export function createValidItemsSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}

/** Stores each key in a file of its own. */
export function toKeyValueStorage(files: FileStorage): KeyValueStorage {
  return {
    getItem: async (key) => (await files.readFile(`${key}.json`)) ?? null,
    setItem: (key, value) => files.writeFile(`${key}.json`, value),
    removeItem: (key) => files.deleteFile(`${key}.json`),
  };
}
