import type { ModerationCase } from '@virage/contracts';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The review state of one message or incident, whose kind and id are the key. */
@Entity('moderation_cases')
export class ModerationCaseEntity {
  @PrimaryColumn('varchar')
  kind!: ModerationCase['kind'];

  @PrimaryColumn('varchar')
  id!: string;

  @Column('char', { name: 'author_id', nullable: true })
  authorId!: string | null;

  @Column('varchar')
  status!: ModerationCase['status'];

  /** The flags since the last review. */
  @Column('int', { name: 'flag_count' })
  flagCount!: number;

  @Column('datetime', { name: 'updated_at', precision: 3 })
  updatedAt!: Date;
}
