import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';

import type { Clock } from './common/clock.ts';
import type { ServerConfig } from './config/server-config.ts';
import { AccountModule } from './account/account.module.ts';
import { AlongRouteModule } from './along-route/along-route.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { CommonModule } from './common/common.module.ts';
import { DangerZonesModule } from './danger-zones/danger-zones.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DatasetsModule } from './datasets/datasets.module.ts';
import { EntrancesModule } from './entrances/entrances.module.ts';
import { IncidentsModule } from './incidents/incidents.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { ObservabilityModule } from './observability/observability.module.ts';
import { ParkingModule } from './parking/parking.module.ts';
import { ParkingLoopModule } from './parking-loop/parking-loop.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { RateLimitModule } from './rate-limit/rate-limit.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { RedisModule } from './redis/redis.module.ts';
import { RetentionModule } from './retention/retention.module.ts';
import { RoadAheadModule } from './road-ahead/road-ahead.module.ts';
import { RoadGraphModule } from './road-graph/road-graph.module.ts';
import { RouteRefreshModule } from './route-refresh/route-refresh.module.ts';
import { RoutingModule } from './routing/routing.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TilesModule } from './tiles/tiles.module.ts';
import { TrafficModule } from './traffic/traffic.module.ts';

@Module({})
export class AppModule {
  static forRoot(config: ServerConfig, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CommonModule.forRoot(config, clock),
        ScheduleModule.forRoot(),
        DatabaseModule,
        RedisModule,
        RetentionModule,
        RateLimitModule,
        RealtimeModule,
        ObservabilityModule,
        DatasetsModule,
        RoadGraphModule,
        AuthModule,
        AccountModule,
        SyncModule,
        TilesModule,
        DangerZonesModule,
        PlacesModule,
        ParkingModule,
        EntrancesModule,
        TrafficModule,
        IncidentsModule,
        RoutingModule,
        RouteRefreshModule,
        ParkingLoopModule,
        AlongRouteModule,
        RoadAheadModule,
        ChatModule,
        ModerationModule,
      ],
    };
  }
}
