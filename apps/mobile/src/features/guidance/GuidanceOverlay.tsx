export function GuidanceOverlay() {
  return null;
}
