import { Global, Module } from '@nestjs/common';
import { Registry } from 'prom-client';

import { HealthController } from './health.controller.ts';
import { HealthService } from './health.service.ts';

@Global()
@Module({
  controllers: [HealthController],
  providers: [HealthService, { provide: Registry, useFactory: () => new Registry() }],
  exports: [HealthService, Registry],
})
export class ObservabilityModule {}
