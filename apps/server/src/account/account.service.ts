import { Injectable } from '@nestjs/common';
import type { User } from '@virage/contracts';

import { UserSocketsGateway } from '../auth/user-sockets.gateway.ts';
import { UserService } from '../auth/user.service.ts';
import { MessageService } from '../chat/message.service.ts';
import { IncidentService } from '../incidents/incident.service.ts';

@Injectable()
export class AccountService {
  constructor(
    private readonly users: UserService,
    private readonly userSockets: UserSocketsGateway,
    private readonly messages: MessageService,
    private readonly incidents: IncidentService,
  ) {}

  async setNickname(user: User, nickname: string): Promise<User> {
    await this.users.setNickname(user.id, nickname);
    const renamedUser = { ...user, nickname, hasChosenNickname: true };
    this.userSockets.publishUser(renamedUser);
    return renamedUser;
  }

  async deleteAccount(userId: string): Promise<void> {
    await this.incidents.detachAuthor(userId);
    await this.messages.removeAuthorMessages(userId, () => this.users.deleteUser(userId));
    this.userSockets.closeSockets(userId);
  }
}
