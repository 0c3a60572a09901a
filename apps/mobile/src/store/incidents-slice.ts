import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Incident, IncidentReport } from '@virage/contracts';

import { clearUserData } from './user-data-actions.ts';

/** Where and when the driver tapped Report. */
export type ReportDraft = Omit<IncidentReport, 'type' | 'comment'> & {
  id: string;
  createdAt: string;
};

export interface QueuedReport {
  /** A report is sent only under the account that made it. */
  authorId: string;
  report: IncidentReport & ReportDraft;
}

interface IncidentsState {
  /** The active incidents of the viewport, and those that have arrived since it last changed. */
  incidents: Incident[];
  votedIncidentIds: string[];
  selectedIncidentId?: string;
  /** Present while the report sheet is open. It has no draft if the position was unknown. */
  reportSheet?: { draft?: ReportDraft };
  /** Oldest first. */
  queuedReports: QueuedReport[];
}

const initialState: IncidentsState = { incidents: [], votedIncidentIds: [], queuedReports: [] };

export const incidentsSlice = createSlice({
  name: 'incidents',
  initialState,
  reducers: {
    /** Every incident from the server passes through this action. One that is not active is removed. */
    receiveIncidents(state, { payload: incidents }: PayloadAction<Incident[]>) {
      const receivedIds = new Set(incidents.map(({ id }) => id));
      state.incidents = [
        ...state.incidents.filter(({ id }) => !receivedIds.has(id)),
        ...incidents.filter(({ status }) => status === 'active'),
      ];
    },
    retainIncidents(state, { payload: ids }: PayloadAction<string[]>) {
      state.incidents = state.incidents.filter(({ id }) => ids.includes(id));
    },
    recordVote(state, { payload: incidentId }: PayloadAction<string>) {
      state.votedIncidentIds.push(incidentId);
    },
    openIncidentDetails(state, { payload: incidentId }: PayloadAction<string>) {
      state.selectedIncidentId = incidentId;
    },
    openReportSheet(state, { payload: draft }: PayloadAction<ReportDraft | undefined>) {
      state.selectedIncidentId = undefined;
      state.reportSheet = { draft };
    },
    closeIncidentSheets(state) {
      state.selectedIncidentId = undefined;
      state.reportSheet = undefined;
    },
    enqueueReports(state, { payload: reports }: PayloadAction<QueuedReport[]>) {
      state.queuedReports.push(...reports);
    },
    dequeueReport(state, { payload: reportId }: PayloadAction<string>) {
      state.queuedReports = state.queuedReports.filter(({ report }) => report.id !== reportId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clearUserData, (state) => {
      state.votedIncidentIds = [];
    }),
  selectors: {
    selectIncidents: ({ incidents }) => incidents,
    selectVotedIncidentIds: ({ votedIncidentIds }) => votedIncidentIds,
    selectSelectedIncidentId: ({ selectedIncidentId }) => selectedIncidentId,
    selectReportSheet: ({ reportSheet }) => reportSheet,
    selectIsIncidentSheetOpen: (state) => !!(state.reportSheet ?? state.selectedIncidentId),
    selectQueuedReports: ({ queuedReports }) => queuedReports,
  },
});

export const {
  receiveIncidents,
  retainIncidents,
  recordVote,
  openIncidentDetails,
  openReportSheet,
  closeIncidentSheets,
  enqueueReports,
  dequeueReport,
} = incidentsSlice.actions;
export const {
  selectIncidents,
  selectVotedIncidentIds,
  selectSelectedIncidentId,
  selectReportSheet,
  selectIsIncidentSheetOpen,
  selectQueuedReports,
} = incidentsSlice.selectors;
