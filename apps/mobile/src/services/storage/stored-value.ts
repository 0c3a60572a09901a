import { z } from 'zod';

import type { FileStorage, KeyValueStorage } from '../../ports/storage.ts';

export interface StoredValueOptions<Value> {
  key: string;
  /** Raise it for a change that `schema` cannot read. Data of another version is ignored. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredValue<Value> {
  /** Resolves to undefined when the entry is missing, damaged or of another version. */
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

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readEntry(): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    if (text === null) return undefined;
    try {
      return entrySchema.parse(JSON.parse(text)).data;
    } catch {
      return undefined;
    }
  }

  return {
    // A failing storage must not keep the app from starting.
    readValue: () => enqueueOperation(readEntry).catch(() => undefined),
    writeValue: (data) =>
      enqueueOperation(() => storage.setItem(key, JSON.stringify({ version, data }))),
    removeValue: () => enqueueOperation(() => storage.removeItem(key)),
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
