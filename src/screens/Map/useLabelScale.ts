import { useWindowDimensions } from 'react-native';

/** Larger labels would cover the map, and displace most of each other. */
const MAX_LABEL_SCALE = 1.5;

/** Returns the factor by which the phone's text size enlarges map labels. */
export function useLabelScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_LABEL_SCALE);
}
