import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';

interface TilesProps {
  role: 'group' | 'radiogroup';
  label: string;
  children: ReactNode;
}

/** A row's one-tap controls, on one track like the segments of a control. */
export function Tiles({ role, label, children }: TilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={[styles.track, !useIsNarrow() && styles.inset]}>
      {children}
    </View>
  );
}

interface TileProps extends Pick<TapProps, 'testID' | 'label' | 'role' | 'checked' | 'onPress'> {
  svg: string;
  caption: string;
  /** Marks the answer, or the entry that was just logged. */
  lit: boolean;
  /** Starts a new group within the track. */
  divided?: boolean;
}

export function Tile(props: TileProps): ReactElement {
  const { svg, caption, lit, divided, onPress, ...tap } = props;
  const narrow = useIsNarrow();
  const styles = useStyles();
  return (
    <Tap
      onPress={() => {
        tick();
        onPress();
      }}
      style={[styles.tile, divided && styles.divided, lit && styles.lit]}
      {...tap}
    >
      <Picture svg={svg} width={narrow ? 36 : 40} />
      <AppText
        variant="caption"
        centred
        tone={lit ? 'accent' : 'text'}
        maxScale={narrow ? 1 : 1.15}
      >
        {caption}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: corner.md, backgroundColor: palette.well },
  inset: { marginHorizontal: space.sm },
  // Under 318 points seven targets cannot each be 44 wide, and all of them must be in view.
  tile: { flex: 1, minWidth: 0, height: 62, alignItems: 'center', gap: 1 },
  divided: { boxShadow: `-2px 0 0 ${palette.surface}` },
  lit: {
    borderRadius: corner.md,
    backgroundColor: palette.accentTint,
    boxShadow: `inset 0 0 0 2px ${palette.accent}`,
  },
}));
