import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isPointInBoundingBox } from '@virage/geo';
import { describe, expect, onTestFinished, test } from 'vitest';

import { RoadGraphBuilder } from '../road-graph-builder.ts';
import { selectRoadTags } from '../select-road-tags.ts';
import { TimeZoneGrid } from '../time-zone-grid.ts';

describe('selectRoadTags', () => {
  test.each([
    [{ highway: 'residential' }, true],
    [{ highway: 'service', access: 'private' }, true],
    [{ highway: 'service', access: 'no', motorcar: 'yes' }, true],
    [{ highway: 'tertiary', access: 'no', 'access:conditional': 'yes @ (May-Oct)' }, true],
    [{ highway: 'pedestrian', motor_vehicle: 'destination' }, true],
    [{ route: 'ferry', motorcar: 'yes' }, true],
    [{ route: 'ferry', ferry: 'primary' }, true],
    [{ route: 'ferry', ferry: 'primary', motor_vehicle: 'no' }, false],
    [{ route: 'ferry' }, true],
    [{ route: 'ferry', foot: 'yes' }, false],
    [{ highway: 'footway' }, false],
    [{ highway: 'service', motor_vehicle: 'no' }, false],
    [{ highway: 'construction', motorcar: 'yes' }, false],
    [{ amenity: 'parking', motorcar: 'yes' }, false],
  ])('%o is a road: %s', (tags, isExpected) => {
    expect(selectRoadTags(tags) !== undefined).toBe(isExpected);
  });

  test('makes a motorway one-way unless it is tagged otherwise', () => {
    expect(selectRoadTags({ highway: 'motorway' }).oneway).toBe('yes');
    expect(selectRoadTags({ highway: 'motorway', oneway: 'no' }).oneway).toBe('no');
  });

  test('sets a free-flow speed below an implicit limit', () => {
    const tags = selectRoadTags({ highway: 'primary', maxspeed: 'RU:urban' });
    expect(tags['maxspeed:practical']).toBe('45');
  });
});

test('TimeZoneGrid separates two towns on either side of a zone boundary', () => {
  const towns = [
    { lat: 54.78, lng: 32.05, timeZone: 'Europe/Moscow' },
    { lat: 54.57, lng: 30.69, timeZone: 'Europe/Minsk' },
    { lat: 54.69, lng: 31.06, timeZone: 'Europe/Moscow' },
    { lat: 54.68, lng: 30.93, timeZone: 'Europe/Minsk' },
  ];
  const grid = new TimeZoneGrid();
  grid.addCoordinates(towns.map(({ lat, lng }) => [lat, lng]));
  const rectangles = grid.getRectangles();
  for (const town of towns) {
    const matches = rectangles.filter((rectangle) => isPointInBoundingBox(town, rectangle));
    expect(matches.map(({ timeZone }) => timeZone)).toEqual([town.timeZone]);
  }
});

describe('RoadGraphBuilder', () => {
  async function createBuilder() {
    const directory = await mkdtemp(join(tmpdir(), 'virage-builder-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const roadsFile = join(directory, 'roads.osm.pbf');
    await writeFile(roadsFile, 'not a PBF file');
    return { builder: new RoadGraphBuilder(directory, directory), roadsFile };
  }

  test('refuses a map without roads', async () => {
    const { builder, roadsFile } = await createBuilder();
    await expect(builder.buildGraph(roadsFile)).rejects.toThrow('no road that a car can use');
  });

  test('reports a failure of the Valhalla binary', async () => {
    const { builder, roadsFile } = await createBuilder();
    builder.addWay({ id: 1, tags: { highway: 'primary' }, coordinates: [[47, 2]] });
    await expect(builder.buildGraph(roadsFile)).rejects.toThrow('valhalla_build_tiles failed');
  });
});
