import {
  accountResponseSchema,
  type BoundingBox,
  buildingsResponseSchema,
  type EntranceCreateRequest,
  entranceEditResponseSchema,
  type EntranceUpdateRequest,
  formatBoundingBox,
  placeResponseSchema,
  placeSearchResponseSchema,
  type Point,
  sessionResponseSchema,
  tileMetadataSchema,
} from '@virage/contracts';
import { z } from 'zod';

import { sendRequest } from './http-client.ts';

export type EntranceChange =
  | { kind: 'add'; request: EntranceCreateRequest }
  | { kind: 'update'; entranceId: string; request: EntranceUpdateRequest }
  | { kind: 'remove'; entranceId: string }
  | { kind: 'undo'; editId: string };

export function fetchTileMetadata() {
  return sendRequest(tileMetadataSchema, { url: 'tiles/metadata' });
}

export async function searchPlaces(
  query: string,
  near: Point,
  language: string,
  signal: AbortSignal,
) {
  const params = { query, ...near, language };
  return (await sendRequest(placeSearchResponseSchema, { url: 'places', params, signal })).places;
}

export async function fetchPlaceAt(point: Point, language: string) {
  const params = { ...point, language };
  return (await sendRequest(placeResponseSchema, { url: 'places/reverse', params })).place;
}

export async function fetchBuildings(bounds: BoundingBox, signal: AbortSignal) {
  const params = { bbox: formatBoundingBox(bounds) };
  return (await sendRequest(buildingsResponseSchema, { url: 'buildings', params, signal }))
    .buildings;
}

export async function requestSignInCode(email: string, language: string): Promise<void> {
  await sendRequest(z.unknown(), { method: 'POST', url: 'auth/code', data: { email, language } });
}

export function verifySignInCode(email: string, code: string) {
  return sendRequest(sessionResponseSchema, {
    method: 'POST',
    url: 'auth/verify',
    data: { email, code },
  });
}

export async function fetchUser(token: string) {
  return (await sendRequest(accountResponseSchema, { url: 'account', token })).user;
}

export function sendEntranceChange(change: EntranceChange, token: string) {
  const sendEdit = (method: string, url: string, data?: unknown) =>
    sendRequest(entranceEditResponseSchema, { method, url, data, token });
  switch (change.kind) {
    case 'add':
      return sendEdit('POST', 'entrances', change.request);
    case 'update':
      return sendEdit('PUT', `entrances/${encodeURIComponent(change.entranceId)}`, change.request);
    case 'remove':
      return sendEdit('DELETE', `entrances/${encodeURIComponent(change.entranceId)}`);
    case 'undo':
      return sendEdit('POST', `entrance-edits/${encodeURIComponent(change.editId)}/undo`);
  }
}
