import { createSelector } from '@reduxjs/toolkit';
import type { Incident } from '@virage/contracts';
import { isPointInBoundingBox } from '@virage/geo';
import { useCallback } from 'react';

import type { AppState } from '../../store/create-store.ts';
import { selectSnappedViewport } from '../../store/driving-selectors.ts';
import { selectActiveRoute } from '../../store/guidance-slice.ts';
import {
  closeIncidentSheets,
  openIncidentDetails,
  selectIncidents,
  selectIsIncidentSheetOpen,
  selectSelectedIncidentId,
} from '../../store/incidents-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** The route's own incidents are included, because they are stored and so also known offline. */
const selectViewportIncidents = createSelector(
  [
    selectIncidents,
    (state: AppState) => selectActiveRoute(state)?.incidents,
    selectSnappedViewport,
  ],
  (liveIncidents, routeIncidents, viewport) => {
    const incidentsById = new Map(
      [...(routeIncidents ?? []), ...liveIncidents].map((incident) => [incident.id, incident]),
    );
    return [...incidentsById.values()].filter(
      (incident) => viewport && isPointInBoundingBox(incident, viewport.bbox),
    );
  },
);

/** True while the report sheet or an incident's sheet is open. */
export const useIsIncidentSheetOpen = () => useAppSelector(selectIsIncidentSheetOpen);

export function useMapIncidents() {
  const dispatch = useAppDispatch();
  const timeMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const selectedId = useAppSelector(selectSelectedIncidentId);
  const incidents = useAppSelector(selectViewportIncidents).filter(
    ({ expiresAt }) => Date.parse(expiresAt) > timeMs,
  );
  return {
    incidents,
    selectedIncident: incidents.find(({ id }) => id === selectedId),
    openDetails: ({ id }: Incident) => void dispatch(openIncidentDetails(id)),
    closeDetails: useCallback(() => void dispatch(closeIncidentSheets()), [dispatch]),
  };
}
