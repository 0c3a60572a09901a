import type { EntranceEdit, EntranceState } from '@virage/contracts';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Edits are never deleted: the entrances of a building are its imported ones with its edits replayed. */
@Entity('entrance_edits')
export class EntranceEditEntity {
  @PrimaryGeneratedColumn()
  id!: number;

  @Column('varchar', { name: 'entrance_id' })
  entranceId!: string;

  @Column('varchar', { name: 'building_id' })
  buildingId!: string;

  @Column('varchar')
  action!: EntranceEdit['action'];

  @Column('simple-json', { name: 'state_before', nullable: true })
  before!: EntranceState | null;

  @Column('simple-json', { name: 'state_after', nullable: true })
  after!: EntranceState | null;

  @Column('char', { name: 'author_id', nullable: true })
  authorId!: string | null;

  @Column('datetime', { name: 'created_at', precision: 3 })
  createdAt!: Date;

  @Column('datetime', { name: 'reverted_at', precision: 3, nullable: true })
  revertedAt!: Date | null;
}

export function toEntranceEdit(edit: EntranceEditEntity): EntranceEdit {
  return {
    id: String(edit.id),
    entranceId: edit.entranceId,
    buildingId: edit.buildingId,
    action: edit.action,
    before: edit.before ?? undefined,
    after: edit.after ?? undefined,
    authorId: edit.authorId ?? undefined,
    createdAt: edit.createdAt.toISOString(),
    isReverted: edit.revertedAt !== null,
  };
}
