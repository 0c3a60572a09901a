import { formatBoundingBox, trafficResponseSchema } from '@virage/contracts';

import type { TrafficApi } from '../../ports/api-clients.ts';
import type { Transport } from './transport.ts';

export function createTrafficApi(transport: Transport): TrafficApi {
  return {
    async findSegments({ bbox, zoom }, signal) {
      const options = { url: '/traffic', params: { bbox: formatBoundingBox(bbox), zoom }, signal };
      return (await transport.fetchValidated(trafficResponseSchema, options)).segments;
    },
    sendProbes: (data) => transport.sendRequest({ method: 'POST', url: '/traffic/probes', data }),
  };
}
