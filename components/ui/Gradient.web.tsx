import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from './Gradient';

// The library measures itself and draws again, for every card, each time a screen is shown.
export const Gradient = memo(function Gradient(props: GradientProps): ReactElement {
  const { top, bottom, end = 1, style } = props;
  const backgroundImage = `linear-gradient(${top}, ${bottom} ${end * 100}%)`;
  return <View style={[style, { backgroundImage } as ViewStyle]} />;
});
