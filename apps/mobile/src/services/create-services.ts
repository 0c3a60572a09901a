import { createAccountServices } from './auth/create-account-services.ts';
import { createGuidanceServices } from './guidance/create-guidance-services.ts';
import { createRoadServices } from './incidents/create-road-services.ts';
import { createMapCameraService } from './map/map-camera-service.ts';
import type { ServiceContext } from './service-context.ts';
import { startSettingsService } from './settings/settings-service.ts';

export function createServices(context: ServiceContext) {
  const account = createAccountServices(context);
  const road = createRoadServices(context, account.services);
  const guidance = createGuidanceServices(context, { ...account.services, ...road.services });

  return {
    services: {
      ...account.services,
      ...road.services,
      ...guidance.services,
      mapCamera: createMapCameraService(context),
    },
    /** Each group restores its stored state before the groups that read it start. */
    startServices: async () => {
      await startSettingsService(context);
      await account.start();
      await road.start();
      await guidance.start();
    },
    receiveBackgroundFixes: guidance.receiveBackgroundFixes,
  };
}

export type AppServices = ReturnType<typeof createServices>['services'];
