import { createPool } from 'mysql2';
import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';

import { createDataSourceOptions } from '../data-source.ts';

test('the driver receives an IPv6 host, and the decoded password and database name', async () => {
  const options = createDataSourceOptions('mysql://virage:p%40s%25@[::1]:3307/virage%2Dprod');
  let connectionConfig;
  const driver = {
    createPool(poolOptions) {
      ({ connectionConfig } = createPool(poolOptions).config);
      throw new Error('The test opens no connection.');
    },
  };
  await expect(new DataSource({ ...options, driver }).initialize()).rejects.toThrow(
    'no connection',
  );
  expect(connectionConfig).toMatchObject({
    host: '::1',
    port: 3307,
    user: 'virage',
    password: 'p@s%',
    database: 'virage-prod',
  });
});
