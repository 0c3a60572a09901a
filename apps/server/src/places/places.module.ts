import { Module } from '@nestjs/common';

import { EntrancesModule } from '../entrances/entrances.module.ts';
import { PlaceService } from './place.service.ts';
import { PlaceStorageModule } from './place-storage.module.ts';
import { PlacesController } from './places.controller.ts';
import { ReverseGeocoder } from './reverse-geocoder.ts';
import { PlaceSearchService } from './search/place-search.service.ts';
import { SettlementService } from './settlement.service.ts';

@Module({
  imports: [PlaceStorageModule, EntrancesModule],
  controllers: [PlacesController],
  providers: [PlaceService, PlaceSearchService, ReverseGeocoder, SettlementService],
  exports: [PlaceStorageModule, PlaceService, SettlementService],
})
export class PlacesModule {}
