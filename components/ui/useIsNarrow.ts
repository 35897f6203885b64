import { useWindowDimensions } from 'react-native';

/** Under 360 points, a row of seven touch targets fits only if the margins give way. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}
