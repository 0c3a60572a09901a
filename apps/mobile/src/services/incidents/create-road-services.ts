import { z } from 'zod';

import {
  restoreSpeedSharingAnswered,
  selectIsSpeedSharingAnswered,
} from '../../store/traffic-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { persistState } from '../storage/persist-state.ts';
import { startIncidentSubscriptions } from './incident-subscriptions.ts';
import { createReportService } from './report-service.ts';

export function createRoadServices(context: ServiceContext, { socket }: { socket: SocketService }) {
  const { submitReport, startReportQueue } = createReportService(context);

  async function startServices(): Promise<void> {
    startIncidentSubscriptions(context, socket);
    await Promise.all([
      startReportQueue(),
      persistState(context, {
        key: 'speed-sharing-answered',
        version: 1,
        schema: z.boolean(),
        select: selectIsSpeedSharingAnswered,
        restore: restoreSpeedSharingAnswered,
      }),
    ]);
  }

  return { services: { incidentReports: { submitReport } }, start: startServices };
}
