import { createContext, useContext } from 'react';

import type { AppServices } from '../../services/create-services.ts';
import type { ServiceContext } from '../../services/service-context.ts';

type Runtime = ServiceContext & { services: AppServices };

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export const useServices = () => useRuntime().services;
export const useDependencies = () => useRuntime().dependencies;
export const useApi = () => useRuntime().api;
