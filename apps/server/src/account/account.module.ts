import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';

@Module({ imports: [AuthModule], controllers: [AccountController], providers: [AccountService] })
export class AccountModule {}
