export function useIsFreeDriving(): boolean {
  return false;
}
