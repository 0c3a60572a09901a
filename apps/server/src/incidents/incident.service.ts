import { Injectable } from '@nestjs/common';
import type { Incident, IncidentReport, IncidentVote, User } from '@virage/contracts';

import { ApiException } from '../common/api-exception.ts';
import { ActiveIncidentService } from './active-incident.service.ts';
import type { IncidentEntity } from './incident.entity.ts';
import { type IncidentFilter, IncidentRepository } from './incident.repository.ts';

/** Changes incidents. When a method resolves, sockets have been notified and routes reflect the change. */
@Injectable()
export class IncidentService {
  constructor(
    private readonly repository: IncidentRepository,
    private readonly activeIncidents: ActiveIncidentService,
  ) {}

  async reportIncident(user: User, report: IncidentReport): Promise<Incident> {
    if (this.activeIncidents.isTypeDisabled(report)) {
      throw new ApiException(
        'FEATURE_DISABLED',
        `Reports of type ${report.type} are turned off in this country.`,
      );
    }
    return this.publishIncident(await this.repository.saveReport(user, report));
  }

  async voteOnIncident(user: User, id: string, vote: IncidentVote): Promise<Incident> {
    return this.publishIncident(await this.repository.saveVote(user, id, vote));
  }

  /** Returns incidents of any status, and omits unknown ids. */
  async findIncidents(ids: string[]): Promise<Incident[]> {
    const incidents = await this.repository.findByIds(ids);
    return incidents.map((incident) => this.activeIncidents.toIncident(incident));
  }

  hideIncident(id: string): Promise<void> {
    return this.updateIncidents({ id }, { isHidden: true });
  }

  restoreIncident(id: string): Promise<void> {
    return this.updateIncidents({ id }, { isHidden: false });
  }

  hideIncidentsByAuthor(authorId: string): Promise<void> {
    return this.updateIncidents({ authorId }, { isHidden: true });
  }

  /** Call it before deleting a user. The foreign key alone would not update the instances' copies. */
  detachAuthor(authorId: string): Promise<void> {
    return this.updateIncidents({ authorId }, { authorId: null });
  }

  private publishIncident(incident: IncidentEntity): Incident {
    this.activeIncidents.publishChanges([incident]);
    return this.activeIncidents.toIncident(incident);
  }

  private async updateIncidents(
    filter: IncidentFilter,
    changes: Partial<IncidentEntity>,
  ): Promise<void> {
    this.activeIncidents.publishChanges(await this.repository.updateIncidents(filter, changes));
  }
}
