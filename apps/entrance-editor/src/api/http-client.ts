import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** The server serves this site at /editor/. */
export const SERVER_URL = new URL('..', location.href).href;

const httpClient = axios.create({ baseURL: SERVER_URL, timeout: 15_000 });

export async function sendRequest<Body>(
  schema: z.ZodType<Body>,
  { token, ...config }: AxiosRequestConfig & { token?: string },
): Promise<Body> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return schema.parse((await httpClient.request({ ...config, headers })).data);
}
