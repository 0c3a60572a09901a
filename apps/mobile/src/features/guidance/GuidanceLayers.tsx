export function GuidanceLayers() {
  return null;
}
