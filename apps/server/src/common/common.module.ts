import { type DynamicModule, Module } from '@nestjs/common';

import { ServerConfig } from '../config/server-config.ts';
import { Clock } from './clock.ts';

/** Makes the configuration and the clock injectable in every module. */
@Module({})
export class CommonModule {
  static forRoot(config: ServerConfig, clock: Clock): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      providers: [
        { provide: ServerConfig, useValue: config },
        { provide: Clock, useValue: clock },
      ],
      exports: [ServerConfig, Clock],
    };
  }
}
