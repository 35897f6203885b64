import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { Tone } from './AppText';
import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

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
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
