import type { IncidentType } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('incidents')
export class IncidentEntity {
  @PrimaryColumn('varchar')
  id!: string;

  @Column('varchar')
  type!: IncidentType;

  @Column('double')
  lat!: number;

  @Column('double')
  lng!: number;

  @Column('double')
  heading!: number;

  /** The report had no heading, and `heading` is 0. */
  @Column('boolean', { name: 'is_heading_unknown' })
  isHeadingUnknown!: boolean;

  @Column('text', { nullable: true })
  comment!: string | null;

  @Column('char', { name: 'author_id', nullable: true })
  authorId!: string | null;

  @Column('int')
  confirmations!: number;

  @Column('int')
  dismissals!: number;

  @Column('boolean', { name: 'is_hidden' })
  isHidden!: boolean;

  /** Grows with every change, so that an instance can tell a new state from a stale one. */
  @Column('int')
  version!: number;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;

  @Column('datetime', { name: 'updated_at', precision: 3 })
  updatedAt!: Date;

  @Column('datetime', { name: 'expires_at', precision: 3 })
  expiresAt!: Date;
}
