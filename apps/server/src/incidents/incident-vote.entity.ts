import { Entity, PrimaryColumn } from 'typeorm';

/**
 * Records that an email address has reported an incident or voted on it; the totals are in the incident.
 * It outlives the account, so that signing up again gives no second vote.
 */
@Entity('incident_votes')
export class IncidentVoteEntity {
  @PrimaryColumn('varchar', { name: 'incident_id' })
  incidentId!: string;

  @PrimaryColumn('char', { name: 'email_hash' })
  emailHash!: string;
}
