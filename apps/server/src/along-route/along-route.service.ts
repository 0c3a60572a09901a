import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import type { AlongRouteResult, ParsedAlongRouteRequest, Place } from '@virage/contracts';
import { sortBy, zip } from 'es-toolkit';

import { SearchIndexService } from '../places/index/search-index.service.ts';
import { PlaceRepository } from '../places/place.repository.ts';
import { PlaceService } from '../places/place.service.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import { MAX_WALKING_DISTANCE_M } from '../routing/road-position.ts';
import { TargetResolver } from '../routing/target-resolver.ts';
import { findCorridorCandidates } from './corridor-candidates.ts';
import { type Detour, DetourSearch } from './detour-search.ts';
import { RouteTimeline } from './route-timeline.ts';

const MAX_RESULT_COUNT = 10;
/** For each better stop in the same section, so that the list also covers the later sections. */
const SECTION_RANK_PENALTY_S = 60;

interface Stop extends Detour {
  place: Place;
}

@Injectable()
export class AlongRouteService {
  constructor(
    private readonly roadGraph: RoadGraphService,
    private readonly searchIndex: SearchIndexService,
    private readonly repository: PlaceRepository,
    private readonly places: PlaceService,
    private readonly targets: TargetResolver,
  ) {}

  async findPlacesAhead(request: ParsedAlongRouteRequest): Promise<AlongRouteResult[]> {
    const graph = this.roadGraph.getGraph();
    const index = this.searchIndex.createReader();
    const timeline = new RouteTimeline(graph, request.route, request.position);
    const sections = await findCorridorCandidates(index, timeline, request.category);
    const ids = sections.flat();
    const storedPlaces = await this.repository.findByIds(index.dataset, ids);
    const places = await this.places.describePlaces(index.dataset, storedPlaces, request.language);
    const placeById = new Map(zip(ids, places));

    const search = new DetourSearch(graph, timeline, request);
    const sectionQuota = Math.ceil(MAX_RESULT_COUNT / sections.length);
    const stops: (Stop & { rank: number })[] = [];
    for (const sectionIds of sections) {
      const sectionStops: Stop[] = [];
      for (const place of sectionIds.map((id) => placeById.get(id)!)) {
        // The searches are synchronous, so other requests run between two candidates.
        await setImmediate();
        const target = await this.targets.resolvePlace(graph.reader, place, place.entrances);
        if (!target || target.position.distanceM > MAX_WALKING_DISTANCE_M) continue;
        const maxDetourS = sortBy(sectionStops, ['detourS'])[sectionQuota - 1]?.detourS ?? Infinity;
        const detour = search.measureDetour(target.position, maxDetourS);
        if (detour) sectionStops.push({ place, ...detour });
      }
      stops.push(...sortBy(sectionStops, ['score']).map((stop, rank) => ({ rank, ...stop })));
    }

    const selectedStops = sortBy(stops, [
      ({ rank, detourS }) => detourS + rank * SECTION_RANK_PENALTY_S,
      'score',
    ]).slice(0, MAX_RESULT_COUNT);
    return sortBy(selectedStops, ['score']).map(({ place, detourS, distanceM }) => ({
      ...place,
      detourS: Math.round(detourS),
      distanceM: Math.round(distanceM),
    }));
  }
}
