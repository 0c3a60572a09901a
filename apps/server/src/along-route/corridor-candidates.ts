import type { PoiCategory, Point } from '@virage/contracts';
import {
  expandBoundingBox,
  getBoundingBox,
  getPositionAtOffset,
  isPointInBoundingBox,
  METERS_PER_DEGREE,
  projectOntoPolyline,
  RADIANS_PER_DEGREE,
} from '@virage/geo';
import { groupBy, sortBy } from 'es-toolkit';
import Flatbush from 'flatbush';

import type { IndexReader } from '../places/index/index-reader.ts';
import { getTypeTerm } from '../places/index/terms.ts';
import type { RouteTimeline } from './route-timeline.ts';

const CORRIDOR_HALF_WIDTH_M = 3000;
/** The car passes a nearer place before the driver can choose it. */
const MIN_DISTANCE_AHEAD_M = 50;
const MIN_SAMPLE_SPACING_M = 100;
const MAX_SAMPLE_COUNT = 1000;
const FIRST_SECTION_DURATION_S = 180;
const MAX_CANDIDATE_COUNT = 24;

interface Sample extends Point {
  offsetM: number;
  timeS: number;
}

/**
 * Cuts the route ahead into sections that double in duration, so that results spread along it.
 * Returns, for each section that has any, the ids of its nearest places of `category`, nearest first.
 */
export async function findCorridorCandidates(
  index: IndexReader,
  timeline: RouteTimeline,
  category: PoiCategory,
): Promise<number[][]> {
  const { line, carOffsetM } = timeline;
  const spacingM = Math.max(MIN_SAMPLE_SPACING_M, line.lengthM / MAX_SAMPLE_COUNT);
  const samples = sampleRoute(timeline, spacingM);
  const lngScale = Math.cos(samples[0]!.lat * RADIANS_PER_DEGREE);
  const tree = new Flatbush(samples.length);
  for (const { lat, lng } of samples) tree.add(lng * lngScale, lat);
  tree.finish();

  const corridorBox = expandBoundingBox(getBoundingBox(line.polyline), CORRIDOR_HALF_WIDTH_M);
  const entries = await index.findInArea(
    [[getTypeTerm(category)]],
    (box) => {
      const { west, south, east, north } = expandBoundingBox(box, CORRIDOR_HALF_WIDTH_M);
      return tree.search(west * lngScale, south, east * lngScale, north).length > 0;
    },
    (point) => isPointInBoundingBox(point, corridorBox),
  );

  const maxDistanceDeg = CORRIDOR_HALF_WIDTH_M / METERS_PER_DEGREE;
  const candidates = entries.flatMap((entry) => {
    const [sampleIndex] = tree.neighbors(entry.lng * lngScale, entry.lat, 1, maxDistanceDeg);
    if (sampleIndex === undefined) return [];
    const { offsetM, timeS } = samples[sampleIndex]!;
    const projection = projectOntoPolyline(line, entry, offsetM - spacingM, offsetM + spacingM);
    if (projection.offsetM < carOffsetM + MIN_DISTANCE_AHEAD_M) return [];
    const sectionIndex = Math.floor(Math.log2(1 + Math.max(0, timeS) / FIRST_SECTION_DURATION_S));
    return [{ id: entry.id, sectionIndex, lateralDistanceM: projection.distanceM }];
  });
  const sections = Object.values(groupBy(candidates, ({ sectionIndex }) => sectionIndex));
  return sections.map((section) =>
    sortBy(section, ['lateralDistanceM'])
      .slice(0, Math.ceil(MAX_CANDIDATE_COUNT / sections.length))
      .map(({ id }) => id),
  );
}

/** Returns at least one sample. */
function sampleRoute({ line, carOffsetM, stretches }: RouteTimeline, spacingM: number): Sample[] {
  const createSample = (offsetM: number, timeS: number) => ({
    offsetM,
    timeS,
    ...getPositionAtOffset(line, offsetM).point,
  });
  const samples = [createSample(carOffsetM, 0)];
  for (const { start, lengthM, durationS } of stretches) {
    while (samples.length * spacingM < start.distanceM + lengthM) {
      const distanceM = samples.length * spacingM;
      const timeS = start.timeS + (durationS * (distanceM - start.distanceM)) / lengthM;
      samples.push(createSample(carOffsetM + distanceM, timeS));
    }
  }
  return samples;
}
