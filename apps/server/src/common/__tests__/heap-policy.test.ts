import { execa } from 'execa';
import { expect, test } from 'vitest';

import { HEAP_POLICY_FLAGS } from '../heap-policy.ts';

test("Node's V8 knows every flag, which setFlagsFromString does not require", async () => {
  const { stdout } = await execa(process.execPath, [...HEAP_POLICY_FLAGS, '--print', '1']);
  expect(stdout).toBe('1');
});
