export function FreeDriveLayers() {
  return null;
}
