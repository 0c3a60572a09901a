import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { UserSummary } from '@virage/contracts';
import { Repository } from 'typeorm';

import { UserService } from '../auth/user.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { UserBlockEntity } from './user-block.entity.ts';

/** Keeps each user's block list. Their devices apply it, so a channel needs only one broadcast. */
@Injectable()
export class BlockService {
  constructor(
    @InjectRepository(UserBlockEntity) private readonly blocks: Repository<UserBlockEntity>,
    private readonly users: UserService,
  ) {}

  async findBlockedUsers(userId: string): Promise<UserSummary[]> {
    const blocks = await this.blocks.findBy({ userId });
    return blocks.map(({ blockedUser: { id, nickname } }) => ({ id, nickname }));
  }

  async blockUser(userId: string, blockedUserId: string): Promise<void> {
    if (blockedUserId === userId)
      throw new ApiException('FORBIDDEN', 'A user cannot block themselves.');
    if (!(await this.users.findUser(blockedUserId))) {
      throw new ApiException('NOT_FOUND', `User ${blockedUserId} does not exist.`);
    }
    await this.blocks.upsert({ userId, blockedUserId }, ['userId', 'blockedUserId']);
  }

  async unblockUser(userId: string, blockedUserId: string): Promise<void> {
    await this.blocks.delete({ userId, blockedUserId });
  }
}
