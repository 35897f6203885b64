import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  top: string;
  bottom: string;
  /** The share of the height at which `bottom` is reached. */
  end?: number;
  style: StyleProp<ViewStyle>;
}

export const Gradient = memo(function Gradient(props: GradientProps): ReactElement {
  const { top, bottom, end = 1, style } = props;
  return <LinearGradient colors={[top, bottom]} locations={[0, end]} style={style} />;
});
