import type { BoundingBox, Point } from '@virage/contracts';
import { remove } from 'es-toolkit';
import FlatQueue from 'flatqueue';
import { Subject } from 'rxjs';

import { CLOSED_SPEED_KMH, type LiveSpeedFile } from '../road-graph/live-speeds/live-speed-file.ts';
import { getRoadClassRank, type GraphEdge, ROAD_CLASSES } from '../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../road-graph/tiles/graph-reader.ts';
import { createEdgeTraffic, type EdgeTraffic } from './edge-traffic.ts';
import { estimateTraffic, type TrafficEstimate } from './estimate-traffic.ts';
import { Grid } from './grid.ts';
import { GridIndex } from './grid-index.ts';
import type { Observation } from './observation.ts';

/** The delay that stands for a closed edge where routes are compared. It outweighs any detour. */
export const CLOSURE_DELAY_S = 1e6;

/** Beyond this many edges, probes on further ones are dropped, so that a flood cannot exhaust memory. */
const MAX_PROBED_EDGE_COUNT = 400_000;
const MAX_SOURCE_COUNT_BY_KIND = { probe: 5, feed: 64, incident: Infinity };
const RECOVERY_CELL_SIZE_DEG = 0.1;

/**
 * The live traffic on one graph. Every operation costs in proportion to the edges that it changes.
 * Observations and estimates are overwritten in place: a replaced object would already be in V8's old
 * generation, and would hold its memory until the next full collection.
 */
export class TrafficState {
  /** The edges that have just closed, once routes avoid them. */
  readonly closures = new Subject<EdgeTraffic[]>();
  private readonly trafficByEdgeId = new Map<number, EdgeTraffic>();
  private readonly changedTraffic = new Set<EdgeTraffic>();
  private readonly expiryQueue = new FlatQueue<number>();
  /** The measured edges, by road class rank. */
  private readonly congestedIndexes = ROAD_CLASSES.map(() => new GridIndex<EdgeTraffic>());
  private readonly freeIndexes = ROAD_CLASSES.map(() => new GridIndex<EdgeTraffic>());
  private readonly recoveredTimeGrid = new Grid<number>(RECOVERY_CELL_SIZE_DEG);

  constructor(
    private readonly reader: GraphReader,
    private readonly liveSpeeds: LiveSpeedFile,
    private readonly isTrafficDisabledAt: (point: Point) => boolean,
  ) {}

  getEstimate(edgeId: number): TrafficEstimate | undefined {
    return this.trafficByEdgeId.get(edgeId)?.estimate;
  }

  getEdgeCount(): number {
    return this.trafficByEdgeId.size;
  }

  /** Where more than `maxCount` match, congested edges take precedence, and then more important roads. */
  findMeasuredEdges(box: BoundingBox, maxClassRank: number, maxCount: number): EdgeTraffic[] {
    const matches: EdgeTraffic[] = [];
    for (const indexes of [this.congestedIndexes, this.freeIndexes]) {
      for (const index of indexes.slice(0, maxClassRank + 1)) {
        matches.push(...index.findItems(box, maxCount - matches.length));
      }
    }
    return matches;
  }

  /**
   * Returns the running total of all reductions in delay within `box`. Between two calls, no route
   * in `box` has become faster by more than the difference.
   */
  getRecoveredTimeS(box: BoundingBox): number {
    let totalS = 0;
    for (const timeS of this.recoveredTimeGrid.listCells(box)) totalS += timeS;
    return totalS;
  }

  /** Returns whether the observation was accepted. It takes effect in `applyChanges`. */
  addObservation(edge: GraphEdge, observation: Observation): boolean {
    const { kind, sourceKey } = observation;
    let traffic = this.trafficByEdgeId.get(edge.id);
    if (!traffic) {
      if (kind === 'probe' && this.trafficByEdgeId.size >= MAX_PROBED_EDGE_COUNT) return false;
      traffic = createEdgeTraffic(edge, this.reader.getShape(edge), this.isTrafficDisabledAt);
    }
    // A closure is a matter of safety, and applies also in a country where traffic is turned off.
    const isClosure = observation.speedKmh === CLOSED_SPEED_KMH;
    if (!isClosure && traffic.isDisabled) return false;

    const sameKind = traffic.observations.filter((other) => other.kind === kind);
    // Closures neither count toward the limit nor are evicted by it.
    const evictable = isClosure
      ? []
      : sameKind.filter((other) => other.speedKmh !== CLOSED_SPEED_KMH);
    const replaced =
      sameKind.find((other) => other.sourceKey === sourceKey) ??
      evictable[MAX_SOURCE_COUNT_BY_KIND[kind] - 1];
    if (replaced && replaced.observedAtMs > observation.observedAtMs) return false;
    if (replaced) Object.assign(replaced, observation);
    else traffic.observations = traffic.observations.toSpliced(0, 0, { ...observation });
    // Within one feed request, the slower of two overlapping segments counts as the newer.
    traffic.observations.sort(
      (first, second) =>
        second.observedAtMs - first.observedAtMs || first.speedKmh - second.speedKmh,
    );
    this.trafficByEdgeId.set(edge.id, traffic);
    this.changedTraffic.add(traffic);
    return true;
  }

  /** Takes effect in `applyChanges`. */
  removeObservation(edgeId: number, kind: Observation['kind'], sourceKey: string): void {
    const traffic = this.trafficByEdgeId.get(edgeId);
    if (!traffic) return;
    traffic.observations = traffic.observations.filter(
      (other) => other.kind !== kind || other.sourceKey !== sourceKey,
    );
    this.changedTraffic.add(traffic);
  }

  /** Drops expired observations, estimates the affected edges again, and writes their speeds. */
  applyChanges(nowMs: number): void {
    while ((this.expiryQueue.peekValue() ?? Infinity) <= nowMs) {
      const traffic = this.trafficByEdgeId.get(this.expiryQueue.pop()!);
      if (!traffic || traffic.nextExpiryMs > nowMs) continue;
      traffic.nextExpiryMs = Infinity;
      this.changedTraffic.add(traffic);
    }
    const changedTraffic = [...this.changedTraffic];
    this.changedTraffic.clear();

    const previousDelaysS = changedTraffic.map(({ edge }) => this.getDelayS(edge));
    for (const traffic of changedTraffic) this.updateEstimate(traffic, nowMs);
    this.liveSpeeds.writeEdgeSpeeds(changedTraffic.map(({ edge, estimate }) => [edge, estimate]));
    changedTraffic.forEach(({ edge, box }, index) => {
      const recoveredS = previousDelaysS[index]! - this.getDelayS(edge);
      if (recoveredS > 0) this.addRecoveredTime(box, recoveredS);
    });
    const closures = changedTraffic.filter(
      ({ edge }, index) =>
        this.liveSpeeds.isClosed(edge.id) && previousDelaysS[index] !== CLOSURE_DELAY_S,
    );
    if (closures.length > 0) this.closures.next(closures);
  }

  private updateEstimate(traffic: EdgeTraffic, nowMs: number): void {
    const previousIndex = this.selectIndex(traffic);
    remove(traffic.observations, ({ expiresAtMs }) => expiresAtMs <= nowMs);
    const estimate = estimateTraffic(traffic.edge, traffic.observations);
    traffic.estimate = estimate && Object.assign(traffic.estimate ?? {}, estimate);
    const index = this.selectIndex(traffic);
    if (index !== previousIndex) {
      previousIndex?.deleteItem(traffic);
      if (!traffic.isDisabled) index?.addItem(traffic);
    }

    if (traffic.observations.length === 0) this.trafficByEdgeId.delete(traffic.edge.id);
    const nextExpiryMs = Math.min(...traffic.observations.map(({ expiresAtMs }) => expiresAtMs));
    if (nextExpiryMs < traffic.nextExpiryMs) {
      traffic.nextExpiryMs = nextExpiryMs;
      this.expiryQueue.push(traffic.edge.id, nextExpiryMs);
    }
  }

  private selectIndex({ edge, estimate }: EdgeTraffic): GridIndex<EdgeTraffic> | undefined {
    if (!estimate?.isMeasured) return undefined;
    const indexes = estimate.level === 'free' ? this.freeIndexes : this.congestedIndexes;
    return indexes[getRoadClassRank(edge)];
  }

  private getDelayS(edge: GraphEdge): number {
    return this.liveSpeeds.isClosed(edge.id) ? CLOSURE_DELAY_S : this.liveSpeeds.getDelayS(edge);
  }

  private addRecoveredTime(box: BoundingBox, timeS: number): void {
    const { cellByKey } = this.recoveredTimeGrid;
    for (const key of this.recoveredTimeGrid.listCellKeys(box)) {
      cellByKey.set(key, (cellByKey.get(key) ?? 0) + timeS);
    }
  }
}
