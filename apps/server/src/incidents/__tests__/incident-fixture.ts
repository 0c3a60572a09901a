import {
  formatBoundingBox,
  incidentResponseSchema,
  incidentsResponseSchema,
} from '@virage/contracts';
import { getBoundingBoxAround } from '@virage/geo';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { TRAFFIC_VARIABLES } from '../../traffic/__tests__/traffic-helpers.ts';
import { ActiveIncidentService } from '../active-incident.service.ts';

/** Starts a server with six users. Each test starts a day later, with no incident and no limit reached. */
export function setUpIncidentTests(mapFiles, defaultPosition) {
  const fixture = {
    server: undefined,
    users: [],
    advanceTime(seconds) {
      fixture.server.clock.advanceSeconds(seconds);
      fixture.server.application.get(ActiveIncidentService).expireIncidents();
    },
    sendReport: ({ token }, fields) =>
      fixture.server.client.sendRequest('POST', '/incidents', {
        token,
        body: { type: 'accident', ...defaultPosition, ...fields },
      }),
    createIncident: async (user, fields) =>
      incidentResponseSchema.parse((await fixture.sendReport(user, fields)).body).incident,
    sendVote: ({ token }, { id }, vote) =>
      fixture.server.client.sendRequest('POST', `/incidents/${id}/votes`, {
        token,
        body: { vote },
      }),
    async listIncidents(center = defaultPosition) {
      const body = await fixture.server.client.fetchBody('GET', '/incidents', {
        query: { bbox: formatBoundingBox(getBoundingBoxAround(center, 4000)) },
      });
      return incidentsResponseSchema.parse(body).incidents;
    },
  };

  beforeAll(async () => {
    fixture.server = await startTestServer({ mapFiles, variables: TRAFFIC_VARIABLES });
    for (let index = 0; index < 6; index++) {
      fixture.users.push(await fixture.server.signIn(`driver${index}@example.com`));
    }
  });
  afterAll(() => fixture.server?.stop());
  beforeEach(() => {
    fixture.server.client.closeSockets();
    fixture.advanceTime(86_400);
  });
  return fixture;
}
