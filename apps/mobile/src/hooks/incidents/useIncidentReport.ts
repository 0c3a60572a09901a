import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { selectDrivingStatus } from '../../store/guidance-slice.ts';
import {
  closeIncidentSheets,
  openReportSheet,
  selectQueuedReports,
  selectReportSheet,
} from '../../store/incidents-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useErrorMessage } from '../app/useErrorMessage.ts';
import { useDependencies, useRuntime } from '../app/useRuntime.ts';
import { useGetPosition } from '../location/useGetPosition.ts';

export const useQueuedReportCount = () => useAppSelector(selectQueuedReports).length;

export function useReportSheet() {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const { clock, createUuid } = useDependencies();
  const getPosition = useGetPosition();
  const sheet = useAppSelector(selectReportSheet);

  /** Fixes the position now: the car is hundreds of metres further on when a type is picked. */
  function openSheet() {
    // Guidance knows the road's direction also for a standing car, whose fixes have no heading.
    const status = selectDrivingStatus(store.getState());
    const position = status?.vehicle ?? getPosition();
    const draft = position && {
      id: createUuid(),
      lat: position.lat,
      lng: position.lng,
      heading: position.headingDeg ?? 0,
      createdAt: new Date(clock.getTimeMs()).toISOString(),
    };
    // With a weak signal the position is the last trusted one, which may be kilometres behind.
    dispatch(openReportSheet(status?.signal === 'weak' ? undefined : draft));
  }

  return {
    isOpen: sheet !== undefined,
    draft: sheet?.draft,
    openSheet,
    closeSheet: () => void dispatch(closeIncidentSheets()),
  };
}

export function useReportSubmission() {
  const { t } = useTranslation();
  const { services, store, showToast } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const isDraftOpen = (id: string) => selectReportSheet(store.getState())?.draft?.id === id;

  return useMutation({
    mutationFn: services.incidentReports.submitReport,
    onSuccess: (outcome, { id }) => {
      if (isDraftOpen(id)) store.dispatch(closeIncidentSheets());
      showToast(t(`incidents.report.${outcome}`), outcome === 'sent' ? 'success' : 'warning');
    },
    // An open sheet shows the refusal itself, and keeps the comment.
    onError: (error, { id }) => {
      if (!isDraftOpen(id)) showToast(getErrorMessage(error), 'error');
    },
  });
}
