export function TrafficLayer() {
  return null;
}
