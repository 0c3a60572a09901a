import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { AUTO_HIDE_FLAG_COUNT, type ModerationTarget, type User } from '@virage/contracts';
import { type EntityManager, Repository } from 'typeorm';

import { hashEmail } from '../auth/user-keys.ts';
import { ChatMessageEntity } from '../chat/chat-message.entity.ts';
import { MESSAGE_RETENTION_S, MessageService } from '../chat/message.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { IncidentService } from '../incidents/incident.service.ts';
import { ActionRateLimiter } from '../rate-limit/action-rate-limiter.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { FlagEntity } from './flag.entity.ts';
import { ModerationCaseEntity } from './moderation-case.entity.ts';

export const OFFENCE_RETENTION_S = 365 * 86_400;
const FLAG_LIMITS = [{ maxCount: 30, windowS: 3600 }];

/** Takes flags and moderators' decisions on messages and incidents. */
@Injectable()
export class CaseService {
  constructor(
    @InjectRepository(ModerationCaseEntity)
    private readonly cases: Repository<ModerationCaseEntity>,
    private readonly messages: MessageService,
    private readonly incidents: IncidentService,
    private readonly rateLimiter: ActionRateLimiter,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'flags', column: 'created_at', retentionS: MESSAGE_RETENTION_S });
    retention.addRule({
      table: 'moderation_cases',
      column: 'updated_at',
      retentionS: OFFENCE_RETENTION_S,
    });
  }

  /** A user's flag counts once, ever, so the same flags cannot hide a restored message again. */
  async flagTarget(user: User, target: ModerationTarget): Promise<void> {
    const authorId = await this.getAuthorId(target);
    if (authorId === user.id)
      throw new ApiException('FORBIDDEN', `An author cannot flag their own ${target.kind}.`);
    await this.rateLimiter.recordAction(`flag:${user.id}`, FLAG_LIMITS);
    const hidesMessage = await this.updateCase(target, authorId, async (manager, stored) => {
      const flag = { ...target, emailHash: hashEmail(user.email) };
      if (stored.status === 'hidden' || (await manager.existsBy(FlagEntity, flag))) return false;
      const flagCount = stored.flagCount + 1;
      await manager.insert(FlagEntity, { ...flag, createdAt: this.clock.getDate() });
      await manager.update(ModerationCaseEntity, target, { status: 'open', flagCount });
      if (target.kind !== 'message') return false;
      const hidden = flagCount === AUTO_HIDE_FLAG_COUNT;
      await manager.update(ChatMessageEntity, target.id, { flagCount, ...(hidden && { hidden }) });
      return hidden;
    });
    if (hidesMessage) await this.messages.publishVisibility(target.id);
  }

  /** Hides or restores the target, and returns its author's id. */
  async reviewTarget(
    target: ModerationTarget,
    status: 'hidden' | 'restored',
  ): Promise<string | undefined> {
    const authorId = await this.getAuthorId(target);
    const hidden = status === 'hidden';
    if (target.kind === 'incident') {
      await (hidden
        ? this.incidents.hideIncident(target.id)
        : this.incidents.restoreIncident(target.id));
    }
    await this.updateCase(target, authorId, async (manager) => {
      await manager.update(ModerationCaseEntity, target, { status, flagCount: 0 });
      if (target.kind === 'message')
        await manager.update(ChatMessageEntity, target.id, { hidden, flagCount: 0 });
    });
    if (target.kind === 'message') await this.messages.publishVisibility(target.id);
    return authorId;
  }

  async hideAuthorContent(authorId: string): Promise<void> {
    await this.messages.hideAuthorMessages(authorId);
    await this.incidents.hideIncidentsByAuthor(authorId);
    await this.cases.update({ authorId }, { status: 'hidden', flagCount: 0 });
  }

  /** Returns undefined for an incident whose author has deleted their account. */
  private async getAuthorId({ kind, id }: ModerationTarget): Promise<string | undefined> {
    const [content] = await (kind === 'message'
      ? this.messages.findMessages([id])
      : this.incidents.findIncidents([id]));
    if (!content) throw new ApiException('NOT_FOUND', `The ${kind} ${id} does not exist.`);
    return content.authorId || undefined;
  }

  /** Runs `update` with the target's case, which the upsert creates and locks. */
  private updateCase<Result>(
    target: ModerationTarget,
    authorId: string | undefined,
    update: (manager: EntityManager, stored: ModerationCaseEntity) => Promise<Result>,
  ): Promise<Result> {
    return this.cases.manager.transaction('READ COMMITTED', async (manager) => {
      await manager.upsert(
        ModerationCaseEntity,
        { ...target, authorId, updatedAt: this.clock.getDate() },
        ['kind', 'id'],
      );
      return update(manager, await manager.findOneByOrFail(ModerationCaseEntity, target));
    });
  }
}
