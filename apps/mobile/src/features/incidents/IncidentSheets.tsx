import { useEffect } from 'react';

import { useReportSheet } from '../../hooks/incidents/useIncidentReport.ts';
import { useMapIncidents } from '../../hooks/incidents/useMapIncidents.ts';
import { IncidentDetailsSheet } from './IncidentDetailsSheet.tsx';
import { ReportIncidentSheet } from './ReportIncidentSheet.tsx';

export function IncidentSheets() {
  const isReportOpen = useReportSheet().isOpen;
  const { selectedIncident, closeDetails } = useMapIncidents();
  // A selection whose incident has ended or left the view must not reopen the sheet later.
  const hasSheet = isReportOpen || selectedIncident !== undefined;
  useEffect(() => {
    if (!hasSheet) closeDetails();
  }, [hasSheet, closeDetails]);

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
