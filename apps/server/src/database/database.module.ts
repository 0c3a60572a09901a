import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ServerConfig } from '../config/server-config.ts';
import { createDataSourceOptions, openDatabase } from './data-source.ts';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [ServerConfig],
      useFactory: ({ settings }: ServerConfig) => ({
        ...createDataSourceOptions(settings.DATABASE_URL),
        autoLoadEntities: true,
        toRetry: () => false,
      }),
      dataSourceFactory: (options) => openDatabase(options!),
    }),
  ],
})
export class DatabaseModule {}
