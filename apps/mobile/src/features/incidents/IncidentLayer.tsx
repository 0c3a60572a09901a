export function IncidentLayer() {
  return null;
}
