import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Tone } from './AppText';
import { usePalette } from './theme';

export type { IconName };

export const iconFont = { ionicons: font };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'text',
}: IconProps): ReactElement {
  const style = { fontFamily: 'ionicons', fontSize: size, color: usePalette()[tone] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});
