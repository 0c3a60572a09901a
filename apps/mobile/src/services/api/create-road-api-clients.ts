import {
  formatBoundingBox,
  incidentResponseSchema,
  trafficResponseSchema,
} from '@virage/contracts';

import type { RoadApiClients } from '../../ports/road-api-clients.ts';
import type { Transport } from './transport.ts';

export function createRoadApiClients(transport: Transport): RoadApiClients {
  const postIncident = async (url: string, data: object) =>
    (await transport.fetchValidated(incidentResponseSchema, { method: 'POST', url, data }))
      .incident;

  return {
    // Both requests reveal where the driver is, so neither carries the token.
    traffic: {
      async findSegments({ bbox, zoom }, signal) {
        const params = { bbox: formatBoundingBox(bbox), zoom };
        const options = { url: '/traffic', params, signal, isAnonymous: true };
        return (await transport.fetchValidated(trafficResponseSchema, options)).segments;
      },
      sendProbes: (data) =>
        transport.sendRequest({ method: 'POST', url: '/traffic/probes', data, isAnonymous: true }),
    },
    incidents: {
      sendReport: (report) => postIncident('/incidents', report),
      sendVote: (incidentId, vote) =>
        postIncident(`/incidents/${encodeURIComponent(incidentId)}/votes`, { vote }),
    },
  };
}
