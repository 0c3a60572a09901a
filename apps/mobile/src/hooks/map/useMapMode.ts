import { useTripPlanning } from '../trip/useTripPlanning.ts';

export type MapMode = 'browse' | 'category' | 'place' | 'preview' | 'guidance';

/** Returns what is drawn over the map. */
export function useMapMode(): MapMode {
  const { category, selection, plan } = useTripPlanning();
  if (plan) return 'preview';
  if (selection) return 'place';
  return category ? 'category' : 'browse';
}
