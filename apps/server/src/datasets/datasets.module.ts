import { Global, Module } from '@nestjs/common';

import { DatasetService } from './dataset.service.ts';

@Global()
@Module({ providers: [DatasetService], exports: [DatasetService] })
export class DatasetsModule {}
