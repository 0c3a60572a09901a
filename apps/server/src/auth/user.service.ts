import { randomInt, randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { User } from '@virage/contracts';
import { Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { isDuplicateKeyError } from '../database/database-errors.ts';
import { getNicknameKey, hashEmail } from './user-keys.ts';
import { UserEntity } from './user.entity.ts';

interface UserRow extends Pick<UserEntity, 'id' | 'email' | 'nickname' | 'role' | 'createdAt'> {
  hasChosenNickname: number;
  bannedUntil: Date | null;
}

@Injectable()
export class UserService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly clock: Clock,
  ) {}

  /** Runs for every authenticated request and socket event, so it is one plain statement. */
  async findUser(userId: string): Promise<User | undefined> {
    const [row] = await this.users.query<UserRow[]>(
      `SELECT id, email, nickname, role, has_chosen_nickname AS hasChosenNickname,
         created_at AS createdAt, banned_until AS bannedUntil
       FROM users LEFT JOIN bans ON bans.email_hash = users.email_hash AND banned_until > ?
       WHERE id = ?`,
      [this.clock.getDate(), userId],
    );
    return (
      row && {
        ...row,
        hasChosenNickname: Boolean(row.hasChosenNickname),
        createdAt: row.createdAt.toISOString(),
        bannedUntil: row.bannedUntil?.toISOString(),
      }
    );
  }

  async findOrCreateUser(email: string): Promise<User> {
    const emailHash = hashEmail(email);
    const entity = await this.users.findOneBy({ emailHash });
    const user = entity && (await this.findUser(entity.id));
    if (user) return user;
    const nickname = `driver_${randomInt(1e8, 1e9)}`;
    try {
      await this.users.insert({
        id: randomUUID(),
        email,
        emailHash,
        nickname,
        nicknameKey: getNicknameKey(nickname),
        hasChosenNickname: false,
        role: 'driver',
        createdAt: this.clock.getDate(),
      });
    } catch (error) {
      // A parallel request created the account, or the random nickname is taken.
      if (!isDuplicateKeyError(error)) throw error;
    }
    return this.findOrCreateUser(email);
  }

  async setNickname(userId: string, nickname: string): Promise<void> {
    try {
      await this.users.update(userId, {
        nickname,
        nicknameKey: getNicknameKey(nickname),
        hasChosenNickname: true,
      });
    } catch (error) {
      if (!isDuplicateKeyError(error)) throw error;
      throw new ApiException('NICKNAME_TAKEN', 'Another account has this nickname.');
    }
  }

  /** Foreign keys delete or detach the rest of the account's data. */
  async deleteUser(userId: string): Promise<void> {
    await this.users.delete(userId);
  }
}
