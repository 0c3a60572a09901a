import { pointQuerySchema, SEARCH_QUERY_MAX_LENGTH } from '@virage/contracts';

import type { PlaceSelection } from '../../lib/trip-plan.ts';

const MAX_NAME_LENGTH = 100;

const LINK_PATTERN = /^(geo|virage):\/*([^?#]*)(?:\?([^#]*))?/i;
/** `lat,lng`, then an altitude, `;` parameters and a `(label)`, each optional. */
const GEO_POINT_PATTERN =
  /^([-+]?[\d.]+)\s*,\s*([-+]?[\d.]+)(?:,[-+]?[\d.]+)?(?:;[^(\s]*)?\s*(?:\((.*)\))?$/;
/** Links with these paths only launch the app. The second is how a development build is opened. */
const LAUNCH_PATHS = ['', 'expo-development-client'];

type LinkTarget =
  | { kind: 'place'; selection: PlaceSelection }
  | { kind: 'search'; query: string }
  | { kind: 'invalid' };

/** Returns undefined for a link that asks for nothing. */
export function parseLink(url: string): LinkTarget | undefined {
  const [, scheme, path = '', queryString] = LINK_PATTERN.exec(url.trim()) ?? [];
  if (!scheme) return undefined;
  const parameters = new URLSearchParams(queryString);
  const query = parameters.get('q')?.trim() ?? '';
  if (scheme.toLowerCase() === 'geo') return parseGeoLink(path, query);

  const command = path.replace(/\/$/, '').toLowerCase();
  if (command === 'place')
    return toPlaceTarget(parameters.get('lat'), parameters.get('lng'), parameters.get('name'));
  if (command === 'search') return toSearchTarget(query);
  return LAUNCH_PATHS.includes(command) ? undefined : { kind: 'invalid' };
}

/** Reads RFC 5870 with Android's `q` parameter, which overrides the coordinates in the path. */
function parseGeoLink(path: string, query: string): LinkTarget {
  // Unlike decodeURIComponent, URLSearchParams accepts a malformed escape.
  const decodedPath = new URLSearchParams(`path=${path}`).get('path') ?? '';
  const [, lat, lng, label] = GEO_POINT_PATTERN.exec(query || decodedPath.trim()) ?? [];
  // 0,0 is the placeholder of a link that has no coordinates.
  const hasPoint = lat !== undefined && (Number(lat) !== 0 || Number(lng) !== 0);
  return hasPoint ? toPlaceTarget(lat, lng, label) : toSearchTarget(query);
}

function toPlaceTarget(lat: unknown, lng: unknown, label?: string | null): LinkTarget {
  const { data: point } = pointQuerySchema.safeParse({ lat, lng });
  if (!point) return { kind: 'invalid' };
  const name = [...(label?.trim() ?? '')].slice(0, MAX_NAME_LENGTH).join('');
  return { kind: 'place', selection: name ? { ...point, name } : point };
}

function toSearchTarget(query: string): LinkTarget {
  if (!query || query.length > SEARCH_QUERY_MAX_LENGTH) return { kind: 'invalid' };
  return { kind: 'search', query: query.replace(/\s+/g, ' ') };
}
