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
  await Promise.resolve();
  expect(writtenTexts).toHaveLength(1);
  rejectFirstWrite(new Error('storage is full'));

  expect((await writes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(writtenTexts.at(-1)).toBe('{"version":2,"data":[2]}');
});

test('a damaged or unknown setting is dropped, and the others are kept', () => {
  expect(storedSettingsSchema.parse({ units: 'mi', volume: 7, colour: 'red' })).toEqual({
    units: 'mi',
  });
});
