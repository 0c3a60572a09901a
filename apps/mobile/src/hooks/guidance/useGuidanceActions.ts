import { useServices } from '../app/useRuntime.ts';

/** The object and its functions keep their identity. */
export const useGuidanceActions = () => useServices().guidance;
