import './polyfills.ts';

import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { PositionFix } from '@virage/guidance';
import { createI18n } from '@virage/i18n';

import type { AppDependencies } from '../ports/app-dependencies.ts';
import { createServices } from '../services/create-services.ts';
import type { ServiceContext } from '../services/service-context.ts';
import { selectAuthToken } from '../store/auth-session-slice.ts';
import { type AppState, createStore } from '../store/create-store.ts';
import { selectLanguage } from '../store/settings-slice.ts';
import { setToast } from '../store/toast-slice.ts';
import { createQueryClient, persistQueries } from './query-client.ts';

/** Builds and starts everything but the views, so that a background task can run without them. */
export function createAppRuntime(dependencies: AppDependencies) {
  const { middleware, startListening } = createListenerMiddleware<AppState>();
  const store = createStore(middleware);
  const context: ServiceContext = {
    dependencies,
    store,
    startListening,
    api: dependencies.createApiClients(() => selectAuthToken(store.getState())),
    queryClient: createQueryClient(dependencies),
    i18n: createI18n(selectLanguage(store.getState())),
    showToast: (message, tone) => store.dispatch(setToast({ message, tone })),
  };
  const { services, startServices, receiveBackgroundFixes } = createServices(context);
  const ready = persistQueries(context.queryClient, dependencies).then(startServices);

  return {
    ...context,
    services,
    /** Resolves once the stored state is restored. */
    ready,
    receiveBackgroundFixes: (fixes: PositionFix[]): Promise<void> =>
      ready.then(() => receiveBackgroundFixes(fixes)),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
