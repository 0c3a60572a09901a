import { expect, test } from '@jest/globals';
import { storedSettingsSchema } from '@virage/contracts';
import { z } from 'zod';

import { createStoredValue, createValidItemsSchema } from '../stored-value.ts';

const OPTIONS = { key: 'numbers', version: 2, schema: createValidItemsSchema(z.number()) };

test.each([
  ['a missing entry', null, undefined],
  ['truncated JSON', '{"version":2,"da', undefined],
  ['another version', '{"version":1,"data":[1]}', undefined],
  ['one damaged item', '{"version":2,"data":[1,"two",3]}', [1, 3]],
])('reads %s', async (_name, text, expected) => {
  expect(await createStoredValue({ getItem: async () => text }, OPTIONS).readValue()).toEqual(
    expected,
  );
});

test('writes in call order, also after a slow write that fails', async () => {
  const writtenTexts = [];
  let rejectFirstWrite;
  const firstWrite = new Promise((_resolve, reject) => (rejectFirstWrite = reject));
  const setItem = async (_key, text) => (writtenTexts.push(text) === 1 ? firstWrite : undefined);
  const { writeValue } = createStoredValue({ setItem }, OPTIONS);

  const writes = Promise.allSettled([writeValue([1]), writeValue([2])]);
  await new Promise(setImmediate);
  expect(writtenTexts).toHaveLength(1);
  rejectFirstWrite(new Error('storage is full'));

  expect((await writes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(writtenTexts.at(-1)).toBe('{"version":2,"data":[2]}');
});

function createStorage(entries, failingReadCount = 0) {
  return {
    async getItem(key) {
      if (failingReadCount-- > 0) throw new Error('storage is locked');
      return entries[key] ?? null;
    },
    setItem: async (key, text) => void (entries[key] = text),
    removeItem: async (key) => void delete entries[key],
  };
}

test('a failed read is tried again', async () => {
  const storage = createStorage({ numbers: '{"version":2,"data":[1]}' }, 1);
  expect(await createStoredValue(storage, OPTIONS).readValue()).toEqual([1]);
});

test('an entry whose read failed is neither overwritten nor removed', async () => {
  const entries = { numbers: '{"version":2,"data":[1]}' };
  const { readValue, writeValue, removeValue } = createStoredValue(
    createStorage(entries, 2),
    OPTIONS,
  );
  expect(await readValue()).toBeUndefined();
  await expect(writeValue([2])).rejects.toThrow('reading it failed');
  await expect(removeValue()).rejects.toThrow('reading it failed');
  expect(entries).toEqual({ numbers: '{"version":2,"data":[1]}' });
});

test('after a failed read, an entry that proves to be missing is written', async () => {
  const entries = {};
  const { readValue, writeValue } = createStoredValue(createStorage(entries, 2), OPTIONS);
  await readValue();
  await writeValue([1]);
  await writeValue([2]);
  expect(entries).toEqual({ numbers: '{"version":2,"data":[2]}' });
});

test.each(['{"version":2,"da', '{"version":3,"data":[1]}'])(
  '%s is copied before it is replaced',
  async (text) => {
    const entries = { numbers: text };
    const { readValue, writeValue } = createStoredValue(createStorage(entries), OPTIONS);
    await readValue();
    await writeValue([2]);
    expect(entries).toEqual({ numbers: '{"version":2,"data":[2]}', 'numbers.unreadable': text });
  },
);

test('a damaged or unknown setting is dropped, and the others are kept', () => {
  expect(storedSettingsSchema.parse({ units: 'mi', volume: 7, colour: 'red' })).toEqual({
    units: 'mi',
  });
});
