import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type BuildingsQuery,
  buildingsQuerySchema,
  type BuildingsResponse,
  buildingsResponseSchema,
  type EntranceCreateRequest,
  entranceCreateRequestSchema,
  type EntranceEditResponse,
  entranceEditResponseSchema,
  type EntranceUpdateRequest,
  entranceUpdateRequestSchema,
  type User,
} from '@virage/contracts';

import { CurrentUser, RejectBannedUsers } from '../auth/access.decorators.ts';
import { Public } from '../common/public.decorator.ts';
import { EntranceService } from './entrance.service.ts';
import { EntranceEditService } from './entrance-edit.service.ts';

@Controller()
export class EntrancesController {
  constructor(
    private readonly entrances: EntranceService,
    private readonly edits: EntranceEditService,
  ) {}

  @Get('buildings')
  @Public()
  @ApiOkResponse({ standardSchema: buildingsResponseSchema })
  async findBuildings(
    @Query({ schema: buildingsQuerySchema }) { bbox }: BuildingsQuery,
  ): Promise<BuildingsResponse> {
    return { buildings: await this.entrances.findBuildings(bbox) };
  }

  @Post('entrances')
  @HttpCode(200)
  @RejectBannedUsers()
  @ApiOkResponse({ standardSchema: entranceEditResponseSchema })
  addEntrance(
    @CurrentUser() user: User,
    @Body({ schema: entranceCreateRequestSchema }) request: EntranceCreateRequest,
  ): Promise<EntranceEditResponse> {
    return this.edits.addEntrance(user.id, request);
  }

  @Put('entrances/:entranceId')
  @RejectBannedUsers()
  @ApiOkResponse({ standardSchema: entranceEditResponseSchema })
  updateEntrance(
    @CurrentUser() user: User,
    @Param('entranceId') entranceId: string,
    @Body({ schema: entranceUpdateRequestSchema }) request: EntranceUpdateRequest,
  ): Promise<EntranceEditResponse> {
    return this.edits.updateEntrance(user.id, entranceId, request);
  }

  @Delete('entrances/:entranceId')
  @RejectBannedUsers()
  @ApiOkResponse({ standardSchema: entranceEditResponseSchema })
  removeEntrance(
    @CurrentUser() user: User,
    @Param('entranceId') entranceId: string,
  ): Promise<EntranceEditResponse> {
    return this.edits.removeEntrance(user.id, entranceId);
  }

  @Post('entrance-edits/:editId/undo')
  @HttpCode(200)
  @RejectBannedUsers()
  @ApiOkResponse({ standardSchema: entranceEditResponseSchema })
  undoEdit(
    @CurrentUser() user: User,
    @Param('editId') editId: string,
  ): Promise<EntranceEditResponse> {
    return this.edits.undoEdit(user.id, editId);
  }
}
