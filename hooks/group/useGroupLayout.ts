import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 768;
const SHORT_HEIGHT = 700;
const SIDEWAYS_HEIGHT = 500;

/** `tablet` puts the list beside a group, `short` has a one-line header, and `sideways` has it beside the tabs. */
export function useGroupLayout(): 'phone' | 'short' | 'sideways' | 'tablet' {
  const { width, height, fontScale } = useWindowDimensions();
  if (height < SIDEWAYS_HEIGHT && width > height) return 'sideways';
  if (width >= TABLET_WIDTH) return 'tablet';
  return height / fontScale < SHORT_HEIGHT ? 'short' : 'phone';
}
