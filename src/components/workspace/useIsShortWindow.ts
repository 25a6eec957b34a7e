import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** Returns whether rows should be merged to save height, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > height;
}
