import { TimeoutError, withTimeout } from 'es-toolkit';

import { isDatabaseUnavailableError } from '../database/database-errors.ts';

const DATABASE_TIMEOUT_MS = 2000;

/** Returns no rows while MySQL is down or stalled: a less refined route is better than an error. */
export async function queryOptionalRows<Row>(queryRows: () => Promise<Row[]>): Promise<Row[]> {
  try {
    return await withTimeout(queryRows, DATABASE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError || isDatabaseUnavailableError(error)) return [];
    throw error;
  }
}
