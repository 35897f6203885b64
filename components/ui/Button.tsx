import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { themedStyles, usePalette } from './theme';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  look?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  look = 'primary',
  icon,
  busy,
  onPress,
  style,
  ...tap
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[look];
  return (
    <Tap
      aria-busy={busy}
      onPress={busy ? () => {} : onPress}
      style={[styles.button, styles[look], style]}
      {...tap}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText strong centred tone={tone} style={styles.label}>
        {tap.label}
      </AppText>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({
  icon,
  tone = 'accent',
  style,
  ...tap
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap style={[styles.iconOnly, style]} {...tap}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.accentTint },
  plain: {},
  danger: { backgroundColor: palette.dangerTint },
  iconOnly: { alignItems: 'center' },
}));
