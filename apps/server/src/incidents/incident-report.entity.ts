import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Links a report's id to the incident that it created or confirmed, which makes a retry idempotent. */
@Entity('incident_reports')
export class IncidentReportEntity {
  @PrimaryColumn('varchar')
  id!: string;

  @Column('varchar', { name: 'incident_id' })
  incidentId!: string;

  @Column('char', { name: 'user_id', nullable: true })
  userId!: string | null;
}
