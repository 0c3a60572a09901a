import { createAccountServices } from './auth/create-account-services.ts';
import { createGuidanceServices } from './guidance/create-guidance-services.ts';
import { startIncidentSubscriptions } from './incidents/incident-subscriptions.ts';
import { createReportService } from './incidents/report-service.ts';
import { createMapCameraService } from './map/map-camera-service.ts';
import type { ServiceContext } from './service-context.ts';
import { startSettingsService } from './settings/settings-service.ts';

export function createServices(context: ServiceContext) {
  const account = createAccountServices(context);
  const { submitReport, startReportQueue } = createReportService(context);
  const guidance = createGuidanceServices(context, account.services);

  return {
    services: {
      ...account.services,
      ...guidance.services,
      incidentReports: { submitReport },
      mapCamera: createMapCameraService(context),
    },
    /** Each group restores its stored state before the groups that read it start. */
    startServices: async () => {
      await startSettingsService(context);
      await account.start();
      startIncidentSubscriptions(context, account.services.socket);
      await startReportQueue();
      await guidance.start();
    },
    receiveBackgroundFixes: guidance.receiveBackgroundFixes,
  };
}

export type AppServices = ReturnType<typeof createServices>['services'];
