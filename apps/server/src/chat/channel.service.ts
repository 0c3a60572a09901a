import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type ChannelsQuery, type ChatChannel, LANGUAGES, type Point } from '@virage/contracts';
import { getBoundingBoxAround, getCountryCode, getDistanceM } from '@virage/geo';
import anyAscii from 'any-ascii';
import { minBy } from 'es-toolkit';
import { Between, In, Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { roundPoint } from '../places/geometry/shapes.ts';
import { SettlementService } from '../places/settlement.service.ts';
import { RoadGraphService } from '../road-graph/road-graph.service.ts';
import { ChatChannelEntity } from './chat-channel.entity.ts';
import { findCorridorRoad } from './find-corridor-road.ts';

const NEARBY_TOWN_RADIUS_M = 50_000;
const NEARBY_TOWN_COUNT = 5;
const REMOTE_TOWN_RADIUS_M = 250_000;
/** A driver joins the road's nearest channel within this distance, or starts one where they are. */
const CORRIDOR_RADIUS_M = 25_000;
/** About 10 km: a channel reveals no driver's position, and parallel requests create one channel. */
const CENTER_DECIMAL_COUNT = 1;

@Injectable()
export class ChannelService {
  constructor(
    @InjectRepository(ChatChannelEntity) private readonly channels: Repository<ChatChannelEntity>,
    private readonly settlements: SettlementService,
    private readonly roadGraph: RoadGraphService,
  ) {}

  /** Returns the region channels, the nearest first, and then the corridor channel. */
  async findChannels({ lat, lng, corridor = [], language }: ChannelsQuery): Promise<ChatChannel[]> {
    const channels = [
      ...(await this.findRegionChannels({ lat, lng })),
      ...(await this.findCorridorChannels(corridor)),
    ];
    const storedChannels = await this.channels.findBy({ id: In(channels.map(({ id }) => id)) });
    for (const channel of channels) {
      if (!storedChannels.some(({ id }) => id === channel.id))
        await this.channels.upsert(channel, ['id']);
    }
    return channels.map((channel) => ({
      id: channel.id,
      kind: channel.kind,
      name: channel.names[language] ?? channel.names.local,
      centerLat: channel.lat,
      centerLng: channel.lng,
    }));
  }

  async assertChannelExists(channelId: string): Promise<void> {
    if (!(await this.channels.existsBy({ id: channelId }))) {
      throw new ApiException('NOT_FOUND', `Channel ${channelId} does not exist.`);
    }
  }

  private async findRegionChannels(point: Point): Promise<ChatChannelEntity[]> {
    let towns = await this.settlements.findTownsNear(
      point,
      NEARBY_TOWN_RADIUS_M,
      NEARBY_TOWN_COUNT,
    );
    if (towns.length === 0)
      towns = await this.settlements.findTownsNear(point, REMOTE_TOWN_RADIUS_M, 1);
    if (towns.length === 0) return createCountryChannels(point);
    return towns.map(({ id, name, localizedNames, lat, lng }) => ({
      id: `region-${id}`,
      kind: 'region',
      roadKey: null,
      names: { ...localizedNames, local: name },
      lat,
      lng,
    }));
  }

  /** Stretches grow around their first driver, so no fixed boundary cuts a street in two. */
  private async findCorridorChannels(points: Point[]): Promise<ChatChannelEntity[]> {
    const graph = this.roadGraph.findGraph();
    const road = graph && findCorridorRoad(graph, points);
    if (!road) return [];
    const { point, names } = road;
    const roadKey = getRoadKey(names.local);
    const { south, north } = getBoundingBoxAround(point, CORRIDOR_RADIUS_M);
    const stretches = await this.channels.findBy({ roadKey, lat: Between(south, north) });
    const nearest = minBy(stretches, (stretch) => getDistanceM(point, stretch));
    if (nearest && getDistanceM(point, nearest) <= CORRIDOR_RADIUS_M) return [nearest];
    const center = roundPoint(point, CENTER_DECIMAL_COUNT);
    return [
      {
        id: `corridor-${roadKey}_${center.lat}_${center.lng}`,
        kind: 'corridor',
        roadKey,
        names,
        ...center,
      },
    ];
  }
}

/** Equal for "М-4" and "M4". */
function getRoadKey(roadName: string): string {
  const normalizedName = anyAscii(roadName).toLowerCase().replace(/\W/g, '');
  return createHash('sha256').update(normalizedName).digest('hex').slice(0, 16);
}

/** The fallback that gives every covered position a channel, also where no map is imported. */
function createCountryChannels(point: Point): ChatChannelEntity[] {
  const countryCode = getCountryCode(point);
  if (!countryCode) return [];
  const names: ChatChannelEntity['names'] = { local: countryCode };
  for (const language of LANGUAGES) {
    names[language] = new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);
  }
  return [
    {
      id: `country-${countryCode}`,
      kind: 'region',
      roadKey: null,
      names,
      ...roundPoint(point, CENTER_DECIMAL_COUNT),
    },
  ];
}
