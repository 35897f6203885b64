import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export interface PictureProps {
  svg: string;
  width: number;
  height?: number;
}

/** Draws an SVG from `art/` or `charts/`. The text or control beside it speaks for it. */
export const Picture = memo(function Picture({
  svg,
  width,
  height = width,
}: PictureProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="none">
      <SvgXml xml={svg} width={width} height={height} />
    </View>
  );
});
