import {
  accountResponseSchema,
  sessionResponseSchema,
  syncRecordSchema,
  syncResponseSchema,
} from '@virage/contracts';

import type { AccountApi } from '../../ports/api-clients.ts';
import { createValidItemsSchema } from '../storage/stored-value.ts';
import type { Transport } from './transport.ts';

/** Skips the records that only a newer app understands, such as a setting that this one lacks. */
const tolerantSyncResponseSchema = syncResponseSchema.extend({
  records: createValidItemsSchema(syncRecordSchema),
});

export function createAccountApi(transport: Transport): AccountApi {
  return {
    requestCode: (data) => transport.sendRequest({ method: 'POST', url: '/auth/code', data }),
    verifyCode: (data) =>
      transport.fetchValidated(sessionResponseSchema, {
        method: 'POST',
        url: '/auth/verify',
        data,
      }),
    refreshSession: () =>
      transport.fetchValidated(sessionResponseSchema, { method: 'POST', url: '/auth/refresh' }),
    async updateAccount(data) {
      const options = { method: 'PATCH', url: '/account', data };
      return (await transport.fetchValidated(accountResponseSchema, options)).user;
    },
    deleteAccount: () => transport.sendRequest({ method: 'DELETE', url: '/account' }),
    exchangeChanges: (data) =>
      transport.fetchValidated(tolerantSyncResponseSchema, { method: 'POST', url: '/sync', data }),
  };
}
