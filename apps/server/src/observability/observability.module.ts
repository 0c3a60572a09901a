import { Global, Module } from '@nestjs/common';
import { Registry } from 'prom-client';

import { HealthController } from './health.controller.ts';
import { HealthService } from './health.service.ts';
import { MetricsController } from './metrics.controller.ts';

@Global()
@Module({
  controllers: [HealthController, MetricsController],
  providers: [HealthService, { provide: Registry, useFactory: () => new Registry() }],
  exports: [HealthService, Registry],
})
export class ObservabilityModule {}
