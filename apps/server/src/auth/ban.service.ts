import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { BansResponse } from '@virage/contracts';
import { In, MoreThan, Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { BanEntity } from './ban.entity.ts';
import { UserSocketsGateway } from './user-sockets.gateway.ts';
import { UserEntity } from './user.entity.ts';
import { UserService } from './user.service.ts';

@Injectable()
export class BanService {
  constructor(
    @InjectRepository(BanEntity) private readonly bans: Repository<BanEntity>,
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly userService: UserService,
    private readonly userSockets: UserSocketsGateway,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'bans', column: 'banned_until', retentionS: 0 });
  }

  /** Returns the bans in force, the one that ends soonest first. */
  async findActiveBans(): Promise<BansResponse['bans']> {
    const bans = await this.bans.find({
      where: { bannedUntil: MoreThan(this.clock.getDate()) },
      order: { bannedUntil: 'ASC' },
    });
    const users = await this.users.findBy({
      emailHash: In(bans.map(({ emailHash }) => emailHash)),
    });
    const nicknameByEmailHash = new Map(users.map((user) => [user.emailHash, user.nickname]));
    return bans.map(({ userId, emailHash, bannedUntil }) => ({
      userId,
      nickname: nicknameByEmailHash.get(emailHash),
      bannedUntil: bannedUntil.toISOString(),
    }));
  }

  /** Replaces the user's current ban, if there is one. */
  async banUser(userId: string, bannedUntil: Date): Promise<void> {
    const user = await this.users.findOneBy({ id: userId });
    if (!user) throw new ApiException('NOT_FOUND', `User ${userId} does not exist.`);
    await this.bans.upsert({ emailHash: user.emailHash, userId, bannedUntil }, ['emailHash']);
    await this.notifyUser(user.emailHash);
  }

  async liftBan(userId: string): Promise<void> {
    const ban = await this.bans.findOneBy({ userId });
    if (!ban) throw new ApiException('NOT_FOUND', `User ${userId} has no ban.`);
    await this.bans.delete(ban.emailHash);
    await this.notifyUser(ban.emailHash);
  }

  private async notifyUser(emailHash: string): Promise<void> {
    const entity = await this.users.findOneBy({ emailHash });
    const user = entity && (await this.userService.findUser(entity.id));
    if (user) this.userSockets.publishUser(user);
  }
}
