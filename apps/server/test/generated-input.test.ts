import {
  channelReferenceSchema,
  formatBoundingBox,
  formatCorridor,
  getRouteAhead,
  messageDraftSchema,
  routeSubscriptionSchema,
  viewportSubscriptionSchema,
} from '@virage/contracts';
import { getBoundingBoxAround, toCoordinate } from '@virage/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { createSampleMap, getPlanPoint, SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import { createSchemaArbitrary } from './schema-arbitrary.ts';
import { startTestServer } from './test-server.ts';

const PROPERTY_OPTIONS = { seed: 20, numRuns: 60, endOnFailure: true };

const SCHEMA_BY_SOCKET_EVENT = {
  join: channelReferenceSchema,
  leave: channelReferenceSchema,
  'message:send': messageDraftSchema,
  'incident:subscribe-viewport': viewportSubscriptionSchema,
  'incident:subscribe-route': routeSubscriptionSchema,
};

const pointArbitrary = fc
  .tuple(fc.integer({ min: -700, max: 700 }), fc.integer({ min: -700, max: 700 }))
  .map(getPlanPoint);
const boundsArbitrary = pointArbitrary.map((point) => getBoundingBoxAround(point, 300));

let server, token, arbitraryByName;

function createInputArbitrary(schema, extraArbitraries) {
  return fc.oneof(
    ...[false, true, true].map((hasFaults) =>
      createSchemaArbitrary(schema, { ...arbitraryByName, ...extraArbitraries }, hasFaults),
    ),
  );
}

function createRequestSchema({ parameters = [], requestBody }) {
  const createParameterSchema = (location) => {
    const selected = parameters.filter((parameter) => parameter.in === location);
    return {
      type: 'object',
      properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
      required: selected.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const properties = {
    path: createParameterSchema('path'),
    parameters: createParameterSchema('query'),
  };
  if (requestBody) properties.body = requestBody.content['application/json'].schema;
  return { type: 'object', properties, required: Object.keys(properties) };
}

const formatParameter = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

beforeAll(async () => {
  server = await startTestServer({
    mapFiles: [createSampleMap()],
    variables: { IP_RATE_LIMIT_MULTIPLIER: '1000' },
  });
  const { client } = server;
  const other = await server.signIn('other@virage.test', 'other_driver');
  ({ token } = await server.signIn('moderator@virage.test', 'on_duty'));
  await server.dataSource.query("UPDATE users SET role = 'moderator' WHERE id <> ?", [
    other.user.id,
  ]);

  const { southApproach: origin, pharmacy: destination } = SAMPLE_LOCATIONS;
  const [route] = (await client.fetchBody('POST', '/routes', { body: { origin, destination } }))
    .routes;
  const { place } = await client.fetchBody('GET', '/places/reverse', { query: destination });
  const { channels } = await client.fetchBody('GET', '/chat/channels', { token, query: origin });
  const { buildings } = await client.fetchBody('GET', '/buildings', {
    query: { bbox: formatBoundingBox(getBoundingBoxAround(destination, 30)) },
  });
  const { incident } = await client.fetchBody('POST', '/incidents', {
    token: other.token,
    body: { type: 'hazard', ...origin, heading: 0 },
  });

  arbitraryByName = {
    lat: pointArbitrary.map(({ lat }) => lat),
    lng: pointArbitrary.map(({ lng }) => lng),
    polyline: fc.oneof(
      fc.constant(route.polyline),
      fc.array(pointArbitrary.map(toCoordinate), { minLength: 2, maxLength: 5 }),
    ),
    bbox: boundsArbitrary.map(formatBoundingBox),
    corridor: fc.array(pointArbitrary, { minLength: 1 }).map(formatCorridor),
    zoom: fc.integer({ min: 0, max: 18 }),
    x: fc.nat(9),
    y: fc.nat(9),
    limit: fc.integer({ min: 1, max: 50 }),
    before: fc.constant('5'),
    edgeIndex: fc.nat(route.edges.ids.length),
    email: fc.nat(50).map((index) => `user${index}@virage.test`),
    code: fc.stringMatching(/^\d{6}$/),
    route: fc.constant(getRouteAhead(route, 0)),
    routeId: fc.constantFrom(route.id, 'unknown'),
    datasetId: fc.constant(route.edges.datasetId),
    edgeId: fc.oneof(fc.constantFrom(...route.edges.ids), fc.nat()),
    placeId: fc.constant(place.providerId),
    providerId: fc.constant(place.providerId),
    buildingId: fc.constant(buildings[0].id),
    channelId: fc.constant(channels[0].id),
    userId: fc.oneof(fc.constant(other.user.id), fc.uuid()),
    id: fc.oneof(
      fc.constantFrom(incident.id, channels[0].id, other.user.id, place.entrances[0].id, '1'),
      fc.uuid(),
    ),
  };
});
afterAll(() => server.stop());

test.each(Object.entries(SCHEMA_BY_SOCKET_EVENT))(
  'the %s event is acknowledged without an internal error',
  async (eventName, schema) => {
    const socket = await server.client.connectSocket({ token });
    let acceptedCount = 0;
    await fc.assert(
      fc.asyncProperty(
        createInputArbitrary(z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }), {
          bbox: boundsArbitrary,
        }),
        async (payload) => {
          server.clock.advanceSeconds(5);
          const { ok, reason } = await socket.emitWithAck(eventName, payload);
          expect(reason).not.toBe('INTERNAL_ERROR');
          if (ok) acceptedCount++;
        },
      ),
      PROPERTY_OPTIONS,
    );
    expect(acceptedCount).toBeGreaterThan(0);
  },
);

test('no endpoint in the OpenAPI document answers with a server error', async () => {
  const { paths } = await server.client.fetchBody('GET', '/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      operation,
    })),
  );
  const isAccountDeletion = ({ method, path }) => method === 'DELETE' && path === '/account';
  const acceptingEndpoints = new Set();

  for (const { method, path: pathPattern, operation } of operations.sort(
    (first, second) => isAccountDeletion(first) - isAccountDeletion(second),
  )) {
    const endpoint = `${method} ${pathPattern}`;
    const property = fc.asyncProperty(
      createInputArbitrary(createRequestSchema(operation)),
      async (input) => {
        const { path, parameters, body } = input ?? {};
        await server.dataSource.query('DELETE FROM action_logs');
        const { status } = await server.client.sendRequest(
          method,
          pathPattern.replace(/\{(\w+)\}/g, (_match, name) =>
            encodeURIComponent(formatParameter(path?.[name])),
          ),
          {
            query: Object.fromEntries(
              Object.entries(parameters ?? {}).map(([name, value]) => [
                name,
                formatParameter(value),
              ]),
            ),
            body,
            token:
              pathPattern === '/traffic/feed'
                ? server.environment.variables.TRAFFIC_FEED_TOKEN
                : token,
          },
        );
        if (status < 300) acceptingEndpoints.add(endpoint);
        return status < 500;
      },
    );
    expect.soft((await fc.check(property, PROPERTY_OPTIONS)).counterexample, endpoint).toBeNull();
  }
  expect(acceptingEndpoints.size / operations.length).toBeGreaterThan(0.8);
}, 180_000);
