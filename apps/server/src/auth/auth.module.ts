import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { BanEntity } from './ban.entity.ts';
import { BanService } from './ban.service.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';
import { SignInCodeService } from './sign-in-code.service.ts';
import { SignInMailer } from './sign-in-mailer.ts';
import { TokenService } from './token.service.ts';
import { UserSocketsGateway } from './user-sockets.gateway.ts';
import { UserEntity } from './user.entity.ts';
import { UserService } from './user.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([UserEntity, SignInCodeEntity, BanEntity])],
  controllers: [AuthController],
  providers: [
    BanService,
    SignInCodeService,
    SignInMailer,
    TokenService,
    UserService,
    UserSocketsGateway,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [BanService, UserService, UserSocketsGateway],
})
export class AuthModule {}
