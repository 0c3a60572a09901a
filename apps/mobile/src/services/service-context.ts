import type { TypedStartListening } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Tone } from '@virage/theme';
import type { i18n } from 'i18next';

import type { ApiClients } from '../ports/api-clients.ts';
import type { AppDependencies } from '../ports/app-dependencies.ts';
import type { AppState, AppStore } from '../store/create-store.ts';

/** What every service is built from. */
export interface ServiceContext {
  dependencies: AppDependencies;
  store: AppStore;
  api: ApiClients;
  queryClient: QueryClient;
  /** Follows the language setting. */
  i18n: i18n;
  showToast: (message: string, tone?: Tone) => void;
  startListening: TypedStartListening<AppState>;
}
