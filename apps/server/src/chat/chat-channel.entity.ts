import type { ChatChannel, Language } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Belongs to no map dataset, so a channel and its messages survive an import. */
@Entity('chat_channels')
export class ChatChannelEntity {
  @PrimaryColumn('varchar')
  id!: string;

  @Column('varchar')
  kind!: ChatChannel['kind'];

  /** Shared by the corridor channels of one road. */
  @Column('char', { name: 'road_key', nullable: true })
  roadKey!: string | null;

  @Column('simple-json', { name: 'names_json' })
  names!: { local: string } & Partial<Record<Language, string>>;

  @Column('double', { name: 'center_lat' })
  lat!: number;

  @Column('double', { name: 'center_lng' })
  lng!: number;
}
