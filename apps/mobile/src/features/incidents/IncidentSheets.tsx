export function IncidentSheets() {
  return null;
}
