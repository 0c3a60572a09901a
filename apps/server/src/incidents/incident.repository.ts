import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  INCIDENT_LIFETIME_S,
  INCIDENT_REPORT_INTERVAL_S,
  INCIDENT_REPORTS_PER_DAY,
  type IncidentReport,
  type IncidentVote,
  QUEUED_REPORT_LIFETIME_S,
  type User,
} from '@virage/contracts';
import { getBoundingBoxAround, getDistanceM } from '@virage/geo';
import { minBy } from 'es-toolkit';
import { Between, type EntityManager, In, MoreThan, MoreThanOrEqual, Repository } from 'typeorm';

import { hashEmail } from '../auth/user-keys.ts';
import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { toServerTimeMs } from '../common/device-time.ts';
import { ActionRateLimiter } from '../rate-limit/action-rate-limiter.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { IncidentEntity } from './incident.entity.ts';
import { IncidentReportEntity } from './incident-report.entity.ts';
import {
  DUPLICATE_RADIUS_M,
  getIncidentStatus,
  getVoteChanges,
  isDuplicatePosition,
} from './incident-rules.ts';
import { IncidentVoteEntity } from './incident-vote.entity.ts';

/** An ended incident stays this long for moderators to review. */
const RETENTION_S = 7 * 86_400;
const REPORT_LIMITS = [
  { maxCount: 1, windowS: INCIDENT_REPORT_INTERVAL_S },
  { maxCount: INCIDENT_REPORTS_PER_DAY, windowS: 86_400 },
];
const ROW_LOCK = { mode: 'pessimistic_write' } as const;

export type IncidentFilter = { id: string } | { authorId: string };

/** Every write is one transaction that locks its rows, so the rules hold under parallel requests. */
@Injectable()
export class IncidentRepository {
  constructor(
    @InjectRepository(IncidentEntity) private readonly incidents: Repository<IncidentEntity>,
    private readonly rateLimiter: ActionRateLimiter,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'incidents', column: 'expires_at', retentionS: RETENTION_S });
  }

  findByIds(ids: string[]): Promise<IncidentEntity[]> {
    return this.incidents.findBy({ id: In(ids) });
  }

  findUnexpired(): Promise<IncidentEntity[]> {
    return this.incidents.findBy({ expiresAt: MoreThan(this.clock.getDate()) });
  }

  findUpdatedSince(since: Date): Promise<IncidentEntity[]> {
    return this.incidents.findBy({ updatedAt: MoreThanOrEqual(since) });
  }

  /** Returns the incident that the report created or confirmed, now or in an earlier attempt. */
  saveReport({ id: userId, email }: User, report: IncidentReport): Promise<IncidentEntity> {
    const { id = randomUUID(), type } = report;
    const emailHash = hashEmail(email);
    return this.runTransaction(async (manager) => {
      // No incident row exists yet that two simultaneous reports of one event could lock.
      await manager.query('SELECT type FROM incident_type_locks WHERE type = ? FOR UPDATE', [type]);
      const earlierReport = await manager.findOneBy(IncidentReportEntity, { id });
      if (earlierReport) {
        if (earlierReport.userId !== userId)
          throw new ApiException('CONFLICT', `Report id ${id} belongs to another user.`);
        return manager.findOneByOrFail(IncidentEntity, { id: earlierReport.incidentId });
      }

      const createdAt = this.getReportTime(report);
      await this.rateLimiter.recordAction(`incident-report:${emailHash}`, REPORT_LIMITS, manager);
      let incident = await this.lockDuplicate(manager, report);
      if (!incident) {
        incident = this.createIncident(id, userId, report, createdAt);
        await manager.insert(IncidentEntity, incident);
        await manager.insert(IncidentVoteEntity, { incidentId: id, emailHash });
      } else {
        await this.countVote(manager, incident, emailHash, 'confirm');
      }
      await manager.insert(IncidentReportEntity, { id, incidentId: incident.id, userId });
      return incident;
    });
  }

  saveVote(user: User, id: string, vote: IncidentVote): Promise<IncidentEntity> {
    return this.runTransaction(async (manager) => {
      const incident = await this.lockActiveIncident(manager, id);
      if (!incident) throw new ApiException('NOT_FOUND', `No active incident has id ${id}.`);
      if (incident.authorId === user.id) {
        throw new ApiException('FORBIDDEN', 'The author of an incident cannot vote on it.');
      }
      await this.countVote(manager, incident, hashEmail(user.email), vote);
      return incident;
    });
  }

  updateIncidents(
    where: IncidentFilter,
    changes: Partial<IncidentEntity>,
  ): Promise<IncidentEntity[]> {
    return this.runTransaction(async (manager) => {
      const incidents = await manager.find(IncidentEntity, { where, lock: ROW_LOCK });
      for (const incident of incidents) await this.saveChanges(manager, incident, changes);
      return incidents;
    });
  }

  /** This isolation level takes no gap locks, and each read sees what the last lock holder wrote. */
  private runTransaction<Result>(
    task: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.incidents.manager.transaction('READ COMMITTED', task);
  }

  /** Without `sentAt`, the client's clock is taken to be right. */
  private getReportTime({ createdAt, sentAt }: IncidentReport): Date {
    const nowMs = this.clock.getTimeMs();
    if (createdAt === undefined) return new Date(nowMs);
    const sentAtMs = sentAt === undefined ? nowMs : Date.parse(sentAt);
    const timeMs = toServerTimeMs(createdAt, { sentAtMs, receivedAtMs: nowMs });
    if (nowMs - timeMs > QUEUED_REPORT_LIFETIME_S * 1000) {
      throw new ApiException(
        'REPORT_EXPIRED',
        `createdAt is more than ${QUEUED_REPORT_LIFETIME_S} s ago.`,
      );
    }
    return new Date(timeMs);
  }

  private createIncident(
    id: string,
    authorId: string,
    { type, lat, lng, heading, comment }: IncidentReport,
    createdAt: Date,
  ): IncidentEntity {
    return {
      id,
      type,
      lat,
      lng,
      heading: heading ?? 0,
      isHeadingUnknown: heading === undefined,
      comment: comment || null,
      authorId,
      confirmations: 0,
      dismissals: 0,
      isHidden: false,
      version: 1,
      createdAt,
      updatedAt: this.clock.getDate(),
      expiresAt: new Date(createdAt.getTime() + INCIDENT_LIFETIME_S * 1000),
    };
  }

  private async lockDuplicate(
    manager: EntityManager,
    report: IncidentReport,
  ): Promise<IncidentEntity | undefined> {
    const { west, south, east, north } = getBoundingBoxAround(report, DUPLICATE_RADIUS_M);
    const nearbyIncidents = await manager.findBy(IncidentEntity, {
      type: report.type,
      lat: Between(south, north),
      lng: Between(west, east),
      isHidden: false,
      expiresAt: MoreThan(this.clock.getDate()),
    });
    const duplicate = minBy(
      nearbyIncidents.filter((incident) => isDuplicatePosition(incident, report)),
      (incident) => getDistanceM(incident, report),
    );
    return duplicate && this.lockActiveIncident(manager, duplicate.id);
  }

  private async lockActiveIncident(
    manager: EntityManager,
    id: string,
  ): Promise<IncidentEntity | undefined> {
    const incident = await manager.findOne(IncidentEntity, { where: { id }, lock: ROW_LOCK });
    const isActive = incident && getIncidentStatus(incident, this.clock.getTimeMs()) === 'active';
    return isActive ? incident : undefined;
  }

  /** Only the first vote of an email address counts, and none of the author's. */
  private async countVote(
    manager: EntityManager,
    incident: IncidentEntity,
    emailHash: string,
    vote: IncidentVote,
  ): Promise<void> {
    const voteKey = { incidentId: incident.id, emailHash };
    if (await manager.existsBy(IncidentVoteEntity, voteKey)) return;
    await manager.insert(IncidentVoteEntity, voteKey);
    await this.saveChanges(manager, incident, getVoteChanges(incident, vote, this.clock.getDate()));
  }

  private async saveChanges(
    manager: EntityManager,
    incident: IncidentEntity,
    changes: Partial<IncidentEntity>,
  ): Promise<void> {
    const columns = { ...changes, version: incident.version + 1, updatedAt: this.clock.getDate() };
    await manager.update(IncidentEntity, { id: incident.id }, columns);
    Object.assign(incident, columns);
  }
}
