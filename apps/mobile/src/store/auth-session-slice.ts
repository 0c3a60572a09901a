export function selectAuthToken(_state: object): string | undefined {
  return undefined;
}
