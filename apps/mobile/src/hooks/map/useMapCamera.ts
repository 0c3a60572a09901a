import { useServices } from '../app/useRuntime.ts';

export const useMapCamera = () => useServices().mapCamera;
