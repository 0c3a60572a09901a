import { errorResponseSchema, isErrorCode } from '@virage/contracts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ApiError } from '../../lib/api-error.ts';

const REQUEST_TIMEOUT_MS = 15_000;

/** Both methods reject with an `ApiError`. */
export interface Transport {
  fetchValidated<Body>(schema: z.ZodType<Body>, options: AxiosRequestConfig): Promise<Body>;
  /** Ignores the response body. */
  sendRequest(options: AxiosRequestConfig): Promise<void>;
}

export function createTransport(baseUrl: string, getToken: () => string | undefined): Transport {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function fetchBody(options: AxiosRequestConfig): Promise<unknown> {
    const token = getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await client.request<unknown>({ ...options, headers }).catch(() => {
      throw new ApiError('NO_CONNECTION');
    });
    if (response.status >= 300) throw toApiError(response);
    return response.data;
  }

  return {
    async fetchValidated(schema, options) {
      const result = schema.safeParse(await fetchBody(options));
      if (!result.success) throw new ApiError('INTERNAL_ERROR');
      return result.data;
    },
    async sendRequest(options) {
      await fetchBody(options);
    },
  };
}

function toApiError({ data }: AxiosResponse<unknown>): ApiError {
  const { data: body } = errorResponseSchema.safeParse(data);
  // A body in another format comes from a proxy that could not reach the server.
  if (!body) return new ApiError('SERVICE_UNAVAILABLE');
  return new ApiError(isErrorCode(body.code) ? body.code : 'INTERNAL_ERROR', body);
}
