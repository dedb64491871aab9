import { useWindowDimensions } from 'react-native';

/** Follows the window and not the device, so that it is also right in split screen and in a browser. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
