import { join } from 'node:path';

import polylineCodec from '@mapbox/polyline';
import { Actor } from '@valhallajs/valhallajs';
import {
  getPositionAtOffset,
  measurePolyline,
  movePoint,
  projectOntoPolyline,
  toCoordinate,
} from '@virage/geo';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSampleMap } from '../../../../../../dev/sample-map/index.ts';
import { getPlanPoint } from '../../../../../../dev/sample-map/town-plan.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { DatasetService } from '../../../datasets/dataset.service.ts';
import { hasFasterPath } from '../../faster-path/has-faster-path.ts';
import { LiveSpeedFile } from '../../live-speeds/live-speed-file.ts';
import { createServiceConfig, getTileArchivePath } from '../../valhalla/valhalla-config.ts';
import { findEdgesNear } from '../find-edges-near.ts';
import { findShortcut } from '../find-shortcut.ts';
import { getTravelTimeS } from '../graph-edge.ts';
import { createGraphId, getIndexInTile, getTileId } from '../graph-id.ts';
import { GraphIdCache } from '../graph-id-cache.ts';
import { GraphReader } from '../graph-reader.ts';
import { matchPolyline } from '../match-polyline.ts';
import { tracePolyline } from '../trace-polyline.ts';
import { getTurnTimeS } from '../turn-time.ts';

const POINTS = fc
  .sample(
    fc.noBias(fc.tuple(fc.integer({ min: -1500, max: 1500 }), fc.integer({ min: -700, max: 900 }))),
    { seed: 1, numRuns: 60 },
  )
  .map(getPlanPoint);

let server;
let reader;
let liveSpeeds;
let valhalla;
let allEdges;
let routes;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createSampleMap()] });
  const archivePath = getTileArchivePath(
    server.application.get(DatasetService).getActiveDataset().directory,
  );
  const liveSpeedsPath = join(server.environment.temporaryDirectory, 'traffic.tar');
  reader = new GraphReader(archivePath);
  liveSpeeds = new LiveSpeedFile(liveSpeedsPath, reader);
  valhalla = new Actor(await createServiceConfig(archivePath, liveSpeedsPath));
  allEdges = reader
    .getTileIds()
    .flatMap((tileId) =>
      range(reader.findTile(tileId).edgeCount).map((index) =>
        reader.getEdge(createGraphId(tileId, index)),
      ),
    );

  const midpoints = fc
    .sample(
      fc.noBias(
        fc.constantFrom(...allEdges.filter((edge) => edge.isDrivable && edge.lengthM > 100)),
      ),
      { seed: 1, numRuns: 41 },
    )
    .map(
      (edge, index) =>
        getPositionAtOffset(measurePolyline(reader.getShape(edge)), 30 + index).point,
    );
  routes = await Promise.all(
    range(40).map((index) => findRoute(midpoints.slice(index, index + 2))),
  );
});
afterAll(async () => {
  liveSpeeds?.close();
  reader?.close();
  await server?.stop();
});

async function findRoute(points, { shortest = true } = {}) {
  const { trip } = await valhalla.route({
    locations: points.map(({ lat, lng }) => ({ lat, lon: lng })),
    costing: 'auto',
    costing_options: { auto: { shortest } },
    date_time: { type: 3, value: 'current' },
  });
  const { shape } = trip.legs[0];
  return { points, shape, polyline: polylineCodec.decode(shape, 6), durationS: trip.summary.time };
}

const listEdgeIds = (items) => items.map(({ edge }) => edge.id);

test('a traced route has the edges and attributes that Valhalla reports', async () => {
  for (const { shape, polyline } of routes) {
    const { edges } = await valhalla.traceAttributes({
      encoded_polyline: shape,
      costing: 'auto',
      shape_match: 'walk_or_snap',
    });
    expect(tracePolyline(reader, polyline).map(({ edge }) => edge)).toMatchObject(
      edges.map((edge) => ({
        id: edge.id,
        wayId: edge.way_id,
        roadClass: edge.road_class.replace('_other', ''),
        isTunnel: Boolean(edge.tunnel),
        isBridge: Boolean(edge.bridge),
        isToll: Boolean(edge.toll),
        isUnpaved: Boolean(edge.unpaved),
        isRoundabout: Boolean(edge.roundabout),
      })),
    );
  }
});

test('a polyline that leaves the roads is neither traced nor matched', () => {
  const { polyline } = routes[0];
  const detour = polyline.toSpliced(1, 0, toCoordinate(getPlanPoint([0, 5000])));
  expect(tracePolyline(reader, detour)).toBeUndefined();
  expect(matchPolyline(reader, detour)).toEqual([]);
});

test('a resampled and shifted polyline matches the same edges', () => {
  for (const [index, { polyline }] of routes.entries()) {
    const line = measurePolyline(polyline);
    const roughPolyline = [...range(0, line.lengthM, 30), line.lengthM].map((offsetM) =>
      toCoordinate(movePoint(getPositionAtOffset(line, offsetM).point, index * 37, 6)),
    );
    expect(listEdgeIds(matchPolyline(reader, roughPolyline))).toEqual(
      listEdgeIds(tracePolyline(reader, polyline)),
    );
  }
});

test('the spatial index finds what a scan of all edges finds', () => {
  const lines = allEdges
    .filter(({ isDrivable }) => isDrivable)
    .map((edge) => ({ edge, line: measurePolyline(reader.getShape(edge)) }));
  for (const point of POINTS) {
    const expected = lines.filter(({ line }) => projectOntoPolyline(line, point).distanceM <= 150);
    expect(listEdgeIds(findEdgesNear(reader, point, 150)).sort()).toEqual(
      listEdgeIds(expected).sort(),
    );
  }
});

test('previous edges are the inverse of next edges', () => {
  const edges = allEdges.filter(({ isDrivable }) => isDrivable);
  const forwardTurns = edges.flatMap((edge) =>
    reader.getNextEdges(edge).map(({ id }) => `${edge.id}>${id}`),
  );
  const backwardTurns = edges.flatMap((edge) =>
    reader.getPreviousEdges(edge).map(({ id }) => `${id}>${edge.id}`),
  );
  expect(backwardTurns.sort()).toEqual(forwardTurns.sort());
});

test('every shortcut is found from each edge that it covers', () => {
  const shortcutIds = new Set();
  for (const edge of allEdges.filter(({ isShortcut }) => !isShortcut)) {
    const shortcut = findShortcut(reader, edge);
    if (!shortcut) continue;
    shortcutIds.add(shortcut.shortcutEdge.id);
    expect(shortcut.edges).toContainEqual(edge);
    expect(findShortcut(reader, shortcut.edges.at(-1))).toEqual(shortcut);
  }
  expect(shortcutIds.size).toBeGreaterThan(0);
  expect(shortcutIds.size).toBe(allEdges.filter(({ isShortcut }) => isShortcut).length);
});

test('a written speed delays a route in Valhalla as getDelayS predicts', async () => {
  const { points, polyline, durationS } = routes.find(
    ({ polyline }) => tracePolyline(reader, polyline).length > 5,
  );
  const innerEdges = tracePolyline(reader, polyline)
    .map(({ edge }) => edge)
    .slice(1, -1);
  liveSpeeds.writeEdgeSpeeds(innerEdges.map((edge) => [edge, { speedKmh: 5 }]));
  const expectedDelayS = innerEdges.reduce((sumS, edge) => sumS + liveSpeeds.getDelayS(edge), 0);
  expect(((await findRoute(points)).durationS - durationS) / expectedDelayS).toBeCloseTo(1, 1);

  liveSpeeds.writeEdgeSpeeds(innerEdges.map((edge) => [edge, undefined]));
  expect((await findRoute(points)).durationS).toBe(durationS);
});

test('a node lies at the end of the edges that reach it', () => {
  for (const edge of allEdges) {
    const node = reader
      .findTile(getTileId(edge.endNodeId))
      .readNode(getIndexInTile(edge.endNodeId));
    const [lat, lng] = reader.getShape(edge).at(-1);
    expect(Math.hypot(node.lat - lat, node.lng - lng)).toBeLessThan(3e-6);
  }
});

test('ids that share a cache slot evict each other', () => {
  const cache = new GraphIdCache(4);
  const ids = [createGraphId(10, 1), createGraphId(10, 5)];
  for (const id of ids) cache.set(id, `value ${id}`);
  expect(ids.map((id) => cache.get(id))).toEqual([undefined, `value ${ids[1]}`]);
});

function getTimedEdges(polyline) {
  const { offsetsM } = measurePolyline(polyline);
  let arrivalS = 0;
  return tracePolyline(reader, polyline).map(({ edge, fromIdx, toIdx }, index, tracedEdges) => {
    const speedKmh = liveSpeeds.getSpeedKmh(edge.id) ?? edge.speedKmh;
    arrivalS += getTravelTimeS(offsetsM[toIdx] - offsetsM[fromIdx], speedKmh);
    if (index > 0) arrivalS += getTurnTimeS(reader, tracedEdges[index - 1].edge, edge);
    return { edge, arrivalS };
  });
}

test("travel and turn times add up to Valhalla's duration, or less at a gate or toll", () => {
  const errorsS = routes.map(
    ({ polyline, durationS }) => getTimedEdges(polyline).at(-1).arrivalS - durationS,
  );
  expect(Math.max(...errorsS)).toBeLessThan(1);
  expect(errorsS.filter((errorS) => errorS > -2).length).toBeGreaterThanOrEqual(30);
});

test("hasFasterPath finds Valhalla's saving round a jam, and seldom 30 s more", async () => {
  const counts = { savingCount: 0, excessCount: 0 };
  for (const { points, polyline } of routes) {
    const jammedEdges = tracePolyline(reader, polyline)
      .slice(1, -1)
      .filter((_edge, index) => index % 4 === 1);
    liveSpeeds.writeEdgeSpeeds(jammedEdges.map(({ edge }) => [edge, { speedKmh: 4 }]));
    const edges = getTimedEdges(polyline);
    const fastestRoute = await findRoute(points, { shortest: false });
    const savingS = edges.at(-1).arrivalS - fastestRoute.durationS;
    const hasSameStart =
      tracePolyline(reader, fastestRoute.polyline)[0].edge.id === edges[0].edge.id;
    const hasDestinationOnlyEdge = edges.some(({ edge }) => edge.isDestinationOnly);
    if (savingS > 60 && hasSameStart && !hasDestinationOnlyEdge) {
      const path = { origin: points[0], destination: points[1], edges };
      expect(hasFasterPath({ reader, liveSpeeds }, path, savingS - 10)).toBe(true);
      counts.savingCount++;
      if (hasFasterPath({ reader, liveSpeeds }, path, savingS + 30)) counts.excessCount++;
    }
    liveSpeeds.writeEdgeSpeeds(jammedEdges.map(({ edge }) => [edge, undefined]));
  }
  expect(counts.savingCount).toBeGreaterThanOrEqual(10);
  expect(counts.excessCount).toBeLessThanOrEqual(counts.savingCount / 4);
});
