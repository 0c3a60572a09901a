import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { ModerationAction, ModerationLog } from '@virage/contracts';
import { Repository } from 'typeorm';

import { BanService } from '../auth/ban.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { EntranceEditService } from '../entrances/entrance-edit.service.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { CaseService, OFFENCE_RETENTION_S } from './case.service.ts';
import { ModerationLogEntryEntity } from './moderation-log-entry.entity.ts';

const LISTED_ENTRY_COUNT = 100;

/** The only path from a moderator to a change, so that every action is recorded. */
@Injectable()
export class ModerationActionService {
  constructor(
    @InjectRepository(ModerationLogEntryEntity)
    private readonly log: Repository<ModerationLogEntryEntity>,
    private readonly cases: CaseService,
    private readonly bans: BanService,
    private readonly entranceEdits: EntranceEditService,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({
      table: 'moderation_log',
      column: 'created_at',
      retentionS: OFFENCE_RETENTION_S,
    });
  }

  async performAction(moderatorId: string, action: ModerationAction): Promise<void> {
    if (action.type === 'ban' && action.userId === moderatorId) {
      throw new ApiException('FORBIDDEN', 'A moderator cannot ban themselves.');
    }
    const authorId = await this.applyAction(action);
    await this.log.insert({
      moderatorId,
      authorId,
      type: action.type,
      action,
      createdAt: this.clock.getDate(),
    });
  }

  async getLog(): Promise<ModerationLog> {
    const entities = await this.log.find({ order: { id: 'DESC' }, take: LISTED_ENTRY_COUNT });
    return {
      entries: entities.map(({ id, action, moderator, author, createdAt }) => ({
        id: String(id),
        action,
        moderatorNickname: moderator?.nickname,
        authorNickname: author?.nickname,
        createdAt: createdAt.toISOString(),
      })),
    };
  }

  /** Returns the id of the user whom the action concerns. */
  private async applyAction(action: ModerationAction): Promise<string | undefined> {
    switch (action.type) {
      case 'hide':
        return this.cases.reviewTarget(action.target, 'hidden');
      case 'restore':
        return this.cases.reviewTarget(action.target, 'restored');
      case 'revert_edit':
        return (await this.entranceEdits.revertEdit(action.editId)).authorId;
      case 'hide_all':
        await this.cases.hideAuthorContent(action.userId);
        break;
      case 'revert_all':
        await this.entranceEdits.revertUserEdits(action.userId);
        break;
      case 'ban':
        await this.bans.banUser(
          action.userId,
          new Date(this.clock.getTimeMs() + action.durationS * 1000),
        );
        break;
      case 'lift_ban':
        await this.bans.liftBan(action.userId);
    }
    return action.userId;
  }
}
