import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, typeScale, type TypeVariant } from '@/constants/tokens';
import { textLength } from '@/device/textSize';
import { themedStyles } from './theme';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'onToast' | 'toastAction';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TypeVariant;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
  /** Caps the user's text size, for the few labels whose space is fixed. */
  maxScale?: number;
}

export function typeStyle(variant: TypeVariant, maxScale?: number): TextStyle {
  const { size, line, strong } = typeScale[variant];
  return {
    fontFamily: strong ? fonts.strong : fonts.regular,
    fontSize: textLength(size, maxScale),
    lineHeight: textLength(line, maxScale),
  };
}

const sizeStyles: Record<string, TextStyle> = {};

function sizeStyle(variant: TypeVariant, maxScale?: number): TextStyle {
  return (sizeStyles[`${variant} ${maxScale}`] ??= StyleSheet.create({
    size: typeStyle(variant, maxScale),
  }).size);
}

/** All of the app's text. */
export function AppText({
  variant = 'body',
  tone = 'text',
  strong,
  centred,
  maxScale,
  style,
  ...text
}: AppTextProps): ReactElement {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        sizeStyle(variant, maxScale),
        tones[tone],
        strong && styles.strong,
        centred && styles.centred,
        style,
      ]}
      {...text}
    />
  );
}

/** The small capital label over a card or a group. */
export function Eyebrow({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="small"
      tone="muted"
      strong
      style={styles.eyebrow}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.strong },
  centred: { textAlign: 'center' },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.4, flexShrink: 1 },
});

const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
  onToast: { color: palette.onToast },
  toastAction: { color: palette.toastAction },
}));
