export function FavoriteChips() {
  return null;
}
