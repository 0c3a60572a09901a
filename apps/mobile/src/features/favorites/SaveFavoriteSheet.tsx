import type { NamedTarget } from '@virage/contracts';

export function SaveFavoriteSheet(_props: { target: NamedTarget; onClose: () => void }) {
  return null;
}
