import { useEffect } from 'react';

import { useReportSheet } from '../../hooks/incidents/useIncidentReport.ts';
import { useIsIncidentSheetOpen, useMapIncidents } from '../../hooks/incidents/useMapIncidents.ts';
import { IncidentDetailsSheet } from './IncidentDetailsSheet.tsx';
import { ReportIncidentSheet } from './ReportIncidentSheet.tsx';

export function IncidentSheets() {
  const isReportOpen = useReportSheet().isOpen;
  const { selectedIncident, closeDetails } = useMapIncidents();
  // A selection whose incident has ended or left the view would keep the driving controls hidden.
  const isSelectionStale = useIsIncidentSheetOpen() && !isReportOpen && !selectedIncident;
  useEffect(() => {
    if (isSelectionStale) closeDetails();
  }, [isSelectionStale, closeDetails]);

  if (isReportOpen) return <ReportIncidentSheet />;
  return (
    selectedIncident && (
      <IncidentDetailsSheet
        key={selectedIncident.id}
        incident={selectedIncident}
        onClose={closeDetails}
      />
    )
  );
}
