import { Entity, PrimaryColumn } from 'typeorm';

/** Records that a user has voted. The totals are in the incident. */
@Entity('incident_votes')
export class IncidentVoteEntity {
  @PrimaryColumn('varchar', { name: 'incident_id' })
  incidentId!: string;

  @PrimaryColumn('char', { name: 'user_id' })
  userId!: string;
}
