import { incidentResponseSchema } from '@virage/contracts';

import type { IncidentApi } from '../../ports/api-clients.ts';
import type { Transport } from './transport.ts';

export function createIncidentApi(transport: Transport): IncidentApi {
  const postIncident = async (url: string, data: object) =>
    (await transport.fetchValidated(incidentResponseSchema, { method: 'POST', url, data }))
      .incident;

  return {
    sendReport: (report) => postIncident('/incidents', report),
    sendVote: (incidentId, vote) =>
      postIncident(`/incidents/${encodeURIComponent(incidentId)}/votes`, { vote }),
  };
}
