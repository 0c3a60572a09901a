import { useIsGuidanceOpen } from '../guidance/useIsGuidanceOpen.ts';
import { useTripPlanning } from '../trip/useTripPlanning.ts';

type MapMode = 'browse' | 'category' | 'place' | 'preview' | 'guidance';

/** Returns what is drawn over the map. */
export function useMapMode(): MapMode {
  const { categorySearch, selection, plan } = useTripPlanning();
  if (useIsGuidanceOpen()) return 'guidance';
  if (plan) return 'preview';
  if (selection) return 'place';
  return categorySearch ? 'category' : 'browse';
}
