import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type Building,
  ENTRANCE_EDITS_PER_DAY,
  ENTRANCE_EDITS_PER_MINUTE,
  ENTRANCE_MAX_SNAP_DISTANCE_M,
  type EntranceCreateRequest,
  type EntranceEdit,
  type EntranceEditResponse,
  type EntranceState,
  type EntranceUpdateRequest,
  MAX_ENTRANCES_PER_BUILDING,
  type Point,
} from '@virage/contracts';
import { type EntityManager, IsNull, Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { DatasetService } from '../datasets/dataset.service.ts';
import { projectOntoLines, roundPoint } from '../places/geometry/shapes.ts';
import { type ActionLimit, ActionRateLimiter } from '../rate-limit/action-rate-limiter.ts';
import { BuildingRepository } from './building.repository.ts';
import { EntranceService } from './entrance.service.ts';
import { EntranceEditEntity, toEntranceEdit } from './entrance-edit.entity.ts';
import { createUserEntranceId, hasSamePosition } from './replay-edits.ts';

const EDIT_LIMITS: ActionLimit[] = [
  { maxCount: ENTRANCE_EDITS_PER_MINUTE, windowS: 60 },
  { maxCount: ENTRANCE_EDITS_PER_DAY, windowS: 24 * 3600 },
];

type Change = Pick<EntranceEditEntity, 'entranceId' | 'action' | 'before' | 'after'>;
type EditTarget = { buildingId: string } | { entranceId: string };

@Injectable()
export class EntranceEditService {
  constructor(
    @InjectRepository(EntranceEditEntity) private readonly edits: Repository<EntranceEditEntity>,
    private readonly datasets: DatasetService,
    private readonly buildings: BuildingRepository,
    private readonly entrances: EntranceService,
    private readonly rateLimiter: ActionRateLimiter,
    private readonly clock: Clock,
  ) {}

  addEntrance(userId: string, request: EntranceCreateRequest): Promise<EntranceEditResponse> {
    return this.recordEdit(userId, request, (building) => {
      if (building.entrances.length >= MAX_ENTRANCES_PER_BUILDING) {
        const message = `A building has at most ${MAX_ENTRANCES_PER_BUILDING} entrances.`;
        throw new ApiException('CONFLICT', message);
      }
      const after = { ...snapToOutline(request, building), label: request.label || undefined };
      return { entranceId: createUserEntranceId(), action: 'add', before: null, after };
    });
  }

  updateEntrance(
    userId: string,
    entranceId: string,
    request: EntranceUpdateRequest,
  ): Promise<EntranceEditResponse> {
    return this.recordEdit(userId, { entranceId }, (building) => {
      const before = getEntranceState(building, entranceId);
      const isMove = !hasSamePosition(before, request);
      const { lat, lng } = isMove ? snapToOutline(request, building) : before;
      const after = { lat, lng, label: request.label || undefined };
      return { entranceId, action: isMove ? 'move' : 'label', before, after };
    });
  }

  removeEntrance(userId: string, entranceId: string): Promise<EntranceEditResponse> {
    return this.recordEdit(userId, { entranceId }, (building) => {
      const before = getEntranceState(building, entranceId);
      return { entranceId, action: 'remove', before, after: null };
    });
  }

  /** Not rate-limited, so that a user who has reached the limit can still undo a wrong edit. */
  async undoEdit(userId: string, editId: string): Promise<EntranceEditResponse> {
    const edit = await this.getEdit(editId);
    if (edit.authorId !== userId) {
      throw new ApiException('FORBIDDEN', 'Only its author can undo an edit.');
    }
    return this.changeBuilding({ entranceId: edit.entranceId }, (manager) =>
      this.markReverted(edit, manager),
    );
  }

  /** Returns the newest edits first. */
  async listRecentEdits(limit: number): Promise<EntranceEdit[]> {
    return (await this.edits.find({ order: { id: 'DESC' }, take: limit })).map(toEntranceEdit);
  }

  async revertEdit(editId: string): Promise<EntranceEdit> {
    return toEntranceEdit(await this.markReverted(await this.getEdit(editId), this.edits.manager));
  }

  /** Returns the number of edits that it reverted. */
  async revertUserEdits(userId: string): Promise<number> {
    const { affected = 0 } = await this.edits.update(
      { authorId: userId, revertedAt: IsNull() },
      { revertedAt: this.clock.getDate() },
    );
    return affected;
  }

  private async getEdit(editId: string): Promise<EntranceEditEntity> {
    const edit = /^\d{1,15}$/.test(editId) && (await this.edits.findOneBy({ id: Number(editId) }));
    if (!edit) throw new ApiException('NOT_FOUND', `Entrance edit ${editId} does not exist.`);
    return edit;
  }

  private markReverted(edit: EntranceEditEntity, manager: EntityManager) {
    edit.revertedAt ??= this.clock.getDate();
    return manager.save(edit);
  }

  private recordEdit(
    authorId: string,
    target: EditTarget,
    createChange: (building: Building) => Change,
  ): Promise<EntranceEditResponse> {
    return this.changeBuilding(target, async (manager, readBuilding) => {
      await this.rateLimiter.recordAction(`entrance-edit:${authorId}`, EDIT_LIMITS, manager);
      const building = await readBuilding();
      const edit = this.edits.create({
        ...createChange(building),
        buildingId: building.id,
        authorId,
        createdAt: this.clock.getDate(),
        revertedAt: null,
      });
      return manager.save(edit);
    });
  }

  private async changeBuilding(
    target: EditTarget,
    saveEdit: (
      manager: EntityManager,
      readBuilding: () => Promise<Building>,
    ) => Promise<EntranceEditEntity>,
  ): Promise<EntranceEditResponse> {
    const dataset = this.datasets.getActiveDataset();
    const buildingId =
      'buildingId' in target
        ? target.buildingId
        : await this.entrances.findSiteId(dataset, target.entranceId);
    const building = buildingId && (await this.buildings.findById(dataset, buildingId));
    if (!building) throw new ApiException('NOT_FOUND', 'The building or entrance does not exist.');
    return this.edits.manager.transaction(async (manager) => {
      const readBuilding = async () =>
        (await this.entrances.describeBuildings(dataset, [building], manager))[0]!;
      const edit = toEntranceEdit(await saveEdit(manager, readBuilding));
      return { edit, building: await readBuilding() };
    });
  }
}

function getEntranceState({ entrances }: Building, entranceId: string): EntranceState {
  const entrance = entrances.find(({ id }) => id === entranceId);
  if (!entrance) throw new ApiException('NOT_FOUND', 'The entrance has been removed.');
  const { id, ...state } = entrance;
  return state;
}

function snapToOutline(position: Point, { outline }: Building): Point {
  const { point, distanceM } = projectOntoLines(position, outline);
  if (distanceM <= ENTRANCE_MAX_SNAP_DISTANCE_M) return roundPoint(point);
  throw new ApiException(
    'ENTRANCE_TOO_FAR',
    `The point is more than ${ENTRANCE_MAX_SNAP_DISTANCE_M} m from the building's outline.`,
  );
}
