import { Global, Module } from '@nestjs/common';

import { InstanceEvents } from './instance-events.ts';
import { RealtimeService } from './realtime.service.ts';

@Global()
@Module({
  providers: [InstanceEvents, RealtimeService],
  exports: [InstanceEvents, RealtimeService],
})
export class RealtimeModule {}
