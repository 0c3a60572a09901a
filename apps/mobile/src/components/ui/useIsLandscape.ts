import { useWindowDimensions } from 'react-native';

/** A square window counts as portrait. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
