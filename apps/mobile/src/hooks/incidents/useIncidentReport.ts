import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { selectExactPosition } from '../../store/driving-selectors.ts';
import {
  closeIncidentSheets,
  openReportSheet,
  selectQueuedReports,
  selectReportSheet,
} from '../../store/incidents-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useDependencies, useRuntime } from '../app/useRuntime.ts';
import { useTextDraft } from '../app/useTextDraft.tsx';
import { useErrorToast } from '../app/useToast.ts';

export const useQueuedReportCount = () => useAppSelector(selectQueuedReports).length;

export const useReportComment = () => useTextDraft('report-comment');

export function useReportSheet() {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const { clock, createUuid } = useDependencies();
  const sheet = useAppSelector(selectReportSheet);

  /** Fixes the position now: the car is hundreds of metres further on when a type is picked. */
  function openSheet() {
    const position = selectExactPosition(store.getState());
    const draft = position && {
      id: createUuid(),
      lat: position.lat,
      lng: position.lng,
      heading: position.headingDeg,
      createdAt: new Date(clock.getTimeMs()).toISOString(),
    };
    dispatch(openReportSheet(draft));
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
  const showErrorToast = useErrorToast();
  const commentDraft = useReportComment();
  const isDraftOpen = (id: string) => selectReportSheet(store.getState())?.draft?.id === id;

  return useMutation({
    mutationFn: services.incidentReports.submitReport,
    onSuccess: (outcome, { id }) => {
      if (isDraftOpen(id)) store.dispatch(closeIncidentSheets());
      // A sheet that is still open belongs to a later report.
      if (!selectReportSheet(store.getState())) commentDraft.clearDraft();
      showToast(t(`incidents.report.${outcome}`), outcome === 'sent' ? 'success' : 'warning');
    },
    // An open sheet shows the refusal itself, and keeps the comment.
    onError: (error, { id }) => {
      if (!isDraftOpen(id)) showErrorToast(error);
    },
  });
}
