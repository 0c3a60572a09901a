export function ReportIncidentButton() {
  return null;
}
