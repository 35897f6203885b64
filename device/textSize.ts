import { useWindowDimensions } from 'react-native';

/** A font size or line height. The phone scales it by the user's text size, up to `_maxScale`. */
export function textLength(points: number, _maxScale?: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
