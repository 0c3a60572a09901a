import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { RoadGraphModule } from '../road-graph/road-graph.module.ts';
import { BlockService } from './block.service.ts';
import { ChannelService } from './channel.service.ts';
import { ChatChannelEntity } from './chat-channel.entity.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import { ChatController } from './chat.controller.ts';
import { ChatGateway } from './chat.gateway.ts';
import { MessageSender } from './message-sender.ts';
import { MessageService } from './message.service.ts';
import { UserBlockEntity } from './user-block.entity.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ChatChannelEntity, ChatMessageEntity, UserBlockEntity]),
    AuthModule,
    PlacesModule,
    RoadGraphModule,
  ],
  controllers: [ChatController],
  providers: [BlockService, ChannelService, ChatGateway, MessageSender, MessageService],
  exports: [MessageService],
})
export class ChatModule {}
