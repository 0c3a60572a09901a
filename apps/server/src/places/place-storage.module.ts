import { Module } from '@nestjs/common';

import { SearchIndexService } from './index/search-index.service.ts';
import { PlaceRepository } from './place.repository.ts';

/** Separate from `PlacesModule`, which depends on the entrances that are looked up through it. */
@Module({
  providers: [PlaceRepository, SearchIndexService],
  exports: [PlaceRepository, SearchIndexService],
})
export class PlaceStorageModule {}
