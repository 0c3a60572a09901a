export function FreeDriveOverlay() {
  return null;
}
