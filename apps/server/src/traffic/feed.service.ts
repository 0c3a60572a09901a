import { hash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { FeedSegment, TrafficFeedResponse } from '@virage/contracts';

import { Clock } from '../common/clock.ts';
import { InstanceEvents } from '../realtime/instance-events.ts';
import { CLOSED_SPEED_KMH, SPEED_STEP_KMH } from '../road-graph/live-speeds/live-speed-file.ts';
import { TrafficService } from './traffic.service.ts';

const FEED_TOPIC = 'traffic-feed';

@Injectable()
export class FeedService {
  constructor(
    private readonly traffic: TrafficService,
    private readonly instanceEvents: InstanceEvents,
    private readonly clock: Clock,
  ) {
    instanceEvents.addListener(FEED_TOPIC, () => traffic.findReplica()?.poller.pollChanges());
  }

  async applyFeed(segments: FeedSegment[]): Promise<TrafficFeedResponse> {
    const replica = this.traffic.getReplica();
    const matchedSegments = [];
    for (const segment of segments) {
      const stretches = await replica.matchFeedPolyline(segment.polyline);
      if (stretches.length > 0) matchedSegments.push({ ...segment, stretches });
    }

    const updatedAt = this.clock.getDate();
    await replica.saveFeedRecords(
      matchedSegments.map(({ polyline, stretches, closed, speedKmh = 0, ttlS }) => ({
        key: hash('sha256', polyline.join(), 'base64url'),
        datasetId: replica.graph.datasetId,
        content: {
          kind: 'feed',
          speedKmh: closed ? CLOSED_SPEED_KMH : Math.max(speedKmh, SPEED_STEP_KMH),
          polyline,
          stretches,
        },
        updatedAt,
        expiresAt: new Date(updatedAt.getTime() + ttlS * 1000),
      })),
    );
    this.instanceEvents.publishEvent(FEED_TOPIC);
    return {
      matchedCount: matchedSegments.length,
      unmatchedCount: segments.length - matchedSegments.length,
    };
  }
}
