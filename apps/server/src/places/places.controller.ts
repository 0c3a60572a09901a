import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type LanguageQuery,
  languageQuerySchema,
  type LocalPlacesQuery,
  localPlacesQuerySchema,
  type LocalPlacesResponse,
  localPlacesResponseSchema,
  type PlaceResponse,
  placeResponseSchema,
  type PlaceSearchQuery,
  placeSearchQuerySchema,
  type PlaceSearchResponse,
  placeSearchResponseSchema,
  type ReverseGeocodeQuery,
  reverseGeocodeQuerySchema,
} from '@virage/contracts';

import { Public } from '../common/public.decorator.ts';
import { PlaceService } from './place.service.ts';
import { PlaceSearchService } from './search/place-search.service.ts';

@Controller('places')
export class PlacesController {
  constructor(
    private readonly search: PlaceSearchService,
    private readonly places: PlaceService,
  ) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: placeSearchResponseSchema })
  async searchPlaces(
    @Query({ schema: placeSearchQuerySchema }) query: PlaceSearchQuery,
  ): Promise<PlaceSearchResponse> {
    return { places: await this.search.searchPlaces(query) };
  }

  @Get('reverse')
  @Public()
  @ApiOkResponse({ standardSchema: placeResponseSchema })
  async getPlaceAt(
    @Query({ schema: reverseGeocodeQuerySchema }) { language, ...point }: ReverseGeocodeQuery,
  ): Promise<PlaceResponse> {
    return { place: await this.places.getPlaceAt(point, language) };
  }

  @Get('local')
  @Public()
  @ApiOkResponse({ standardSchema: localPlacesResponseSchema })
  async findLocalPlaces(
    @Query({ schema: localPlacesQuerySchema }) { bbox, language }: LocalPlacesQuery,
  ): Promise<LocalPlacesResponse> {
    return { places: await this.places.findLocalPlaces(bbox, language) };
  }

  @Get(':providerId')
  @Public()
  @ApiOkResponse({ standardSchema: placeResponseSchema })
  async getPlace(
    @Param('providerId') providerId: string,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<PlaceResponse> {
    return { place: await this.places.getPlace(providerId, language) };
  }
}
