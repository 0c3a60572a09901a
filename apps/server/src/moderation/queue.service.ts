import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { AuthorRecord, ModerationCase, ModerationQueue } from '@virage/contracts';
import { Not, Repository } from 'typeorm';

import { toChatMessage } from '../chat/chat-message.entity.ts';
import { MessageService } from '../chat/message.service.ts';
import { Clock } from '../common/clock.ts';
import { EntranceEditService } from '../entrances/entrance-edit.service.ts';
import { IncidentService } from '../incidents/incident.service.ts';
import { ModerationCaseEntity } from './moderation-case.entity.ts';

const OPEN_CASE_COUNT = 50;
const REVIEWED_CASE_COUNT = 20;
const ENTRANCE_EDIT_COUNT = 50;
const PRECEDING_MESSAGE_COUNT = 2;

type AuthorRow = Omit<AuthorRecord, 'bannedUntil'> & { bannedUntil: Date | null };

@Injectable()
export class QueueService {
  constructor(
    @InjectRepository(ModerationCaseEntity)
    private readonly cases: Repository<ModerationCaseEntity>,
    private readonly messages: MessageService,
    private readonly incidents: IncidentService,
    private readonly entranceEdits: EntranceEditService,
    private readonly clock: Clock,
  ) {}

  async getQueue(): Promise<ModerationQueue> {
    const [openCases, reviewedCases, edits] = await Promise.all([
      this.cases.find({
        where: { status: 'open' },
        order: { flagCount: 'DESC', updatedAt: 'DESC' },
        take: OPEN_CASE_COUNT,
      }),
      this.cases.find({
        where: { status: Not('open') },
        order: { updatedAt: 'DESC' },
        take: REVIEWED_CASE_COUNT,
      }),
      this.entranceEdits.listRecentEdits(ENTRANCE_EDIT_COUNT),
    ]);
    const entities = [...openCases, ...reviewedCases];
    const authors = await this.findAuthors(
      [...entities, ...edits].flatMap(({ authorId }) => authorId ?? []),
    );
    const findAuthor = (authorId?: string | null) => authors.find(({ id }) => id === authorId);

    const cases = [];
    const orphanedCases = [];
    for (const entity of entities) {
      const moderationCase = await this.loadCase(entity, findAuthor(entity.authorId));
      if (moderationCase) cases.push(moderationCase);
      else if (entity.status === 'open') orphanedCases.push(entity);
    }
    // A case whose content was deleted would otherwise keep its position in the queue.
    if (orphanedCases.length > 0) {
      await this.cases.remove(orphanedCases);
      return this.getQueue();
    }
    return {
      cases,
      entranceEdits: edits.map((edit) => ({ ...edit, author: findAuthor(edit.authorId) })),
    };
  }

  private async loadCase(
    { kind, id, status, flagCount }: ModerationCaseEntity,
    author: AuthorRecord | undefined,
  ): Promise<ModerationCase | undefined> {
    const summary = {
      id,
      status,
      flagCount,
      author: author && {
        ...author,
        hiddenCount: author.hiddenCount - Number(status === 'hidden'),
      },
    };
    if (kind === 'incident') {
      const [incident] = await this.incidents.findIncidents([id]);
      return incident && { ...summary, kind, incident };
    }
    const [message] = await this.messages.findMessages([id]);
    if (!message) return undefined;
    const page = await this.messages.findPage(message.channelId, {
      before: id,
      limit: PRECEDING_MESSAGE_COUNT,
    });
    return {
      ...summary,
      kind,
      message: toChatMessage(message),
      channelName: message.channel.names.local,
      precedingMessages: page.messages,
    };
  }

  private async findAuthors(userIds: string[]): Promise<AuthorRecord[]> {
    if (userIds.length === 0) return [];
    const rows = await this.cases.query<AuthorRow[]>(
      `SELECT id, nickname, banned_until AS bannedUntil,
         (SELECT COUNT(*) FROM moderation_cases WHERE author_id = users.id AND status = 'hidden') AS hiddenCount,
         (SELECT COUNT(*) FROM moderation_log WHERE author_id = users.id AND type = 'ban') AS banCount
       FROM users LEFT JOIN bans ON bans.email_hash = users.email_hash AND banned_until > ?
       WHERE id IN (?)`,
      [this.clock.getDate(), userIds],
    );
    return rows.map((row) => ({ ...row, bannedUntil: row.bannedUntil?.toISOString() }));
  }
}
