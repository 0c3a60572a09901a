import { Injectable } from '@nestjs/common';
import type { AlongRouteResult, ParsedAlongRouteRequest, Place } from '@virage/contracts';
import { compact, groupBy, minBy, sortBy } from 'es-toolkit';

import { SearchIndexService } from '../places/index/search-index.service.ts';
import { PlaceRepository } from '../places/place.repository.ts';
import { PlaceService } from '../places/place.service.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import type { EdgeProjection } from '../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { canCarStop, findRoadPosition, MAX_WALKING_DISTANCE_M } from '../routing/road-position.ts';
import { findCorridorCandidates } from './corridor-candidates.ts';
import { DetourSearch } from './detour-search.ts';
import { RouteTimeline } from './route-timeline.ts';

const MAX_RESULT_COUNT = 10;

@Injectable()
export class AlongRouteService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
    private readonly places: PlaceService,
  ) {}

  async findPlacesAhead(request: ParsedAlongRouteRequest): Promise<AlongRouteResult[]> {
    const graph = this.roadGraph.getGraph();
    const index = this.searchIndex.createReader();
    const timeline = new RouteTimeline(graph, request.route, request.position);
    const candidates = await findCorridorCandidates(index, timeline, request.category);
    const ids = candidates.map(({ id }) => id);
    const storedPlaces = await this.repository.findByIds(index.dataset, ids);
    const places = await this.places.describePlaces(index.dataset, storedPlaces, request.language);

    const search = new DetourSearch(graph, timeline, request);
    const stops = places.flatMap((place, placeIndex) => {
      const position = findStopPosition(graph.reader, place);
      const detour = position && search.measureDetour(position);
      if (!detour) return [];
      const { detourS, distanceM, score } = detour;
      return {
        sectionIndex: candidates[placeIndex]!.sectionIndex,
        score,
        result: { ...place, detourS: Math.round(detourS), distanceM: Math.round(distanceM) },
      };
    });

    // The best stop of every section comes before the second best of any.
    const sections = groupBy(sortBy(stops, ['score']), ({ sectionIndex }) => sectionIndex);
    const selectedStops = sortBy(stops, [
      (stop) => sections[stop.sectionIndex]!.indexOf(stop),
      'score',
    ]).slice(0, MAX_RESULT_COUNT);
    return sortBy(selectedStops, ['score']).map(({ result }) => result);
  }
}

/** A motorway is the stop only for a place with no other road nearby, as it is in routing. */
function findStopPosition(reader: GraphReader, place: Place): EdgeProjection | undefined {
  const positions = (place.entrances.length > 0 ? place.entrances : [place]).map((point) =>
    findRoadPosition(reader, point, MAX_WALKING_DISTANCE_M, ({ edge }) => canCarStop(edge)),
  );
  return (
    minBy(compact(positions), ({ distanceM }) => distanceM) ??
    findRoadPosition(reader, place, MAX_WALKING_DISTANCE_M, () => true)
  );
}
