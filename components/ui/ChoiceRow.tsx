import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Swell } from './motion';
import { Tap, type TapProps } from './Tap';
import { themedStyles } from './theme';
import { useLargeText } from './useLargeText';

interface ChoiceRowProps extends Pick<TapProps, 'testID' | 'onPress' | 'style' | 'disabled'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  title: string;
  detail?: string;
  picture?: ReactNode;
}

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** One answer in a list, with an optional picture and a line that helps to choose. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { title, detail, picture, onPress, style, ...tap } = props;
  const styles = useStyles();
  // Large text takes the full width, under the picture and the mark.
  const stacked = useLargeText() && detail !== undefined;
  const words = (
    <View style={stacked ? styles.wordsBelow : styles.words}>
      <AppText strong>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
  return (
    <Tap
      label={detail ? `${title}. ${detail}` : title}
      onPress={() => {
        tick();
        onPress();
      }}
      style={[
        styles.row,
        !!picture && styles.pictured,
        stacked && styles.stacked,
        tap.checked && styles.chosen,
        style,
      ]}
      {...tap}
    >
      {picture && <Swell active={tap.checked}>{picture}</Swell>}
      {!stacked && words}
      <Icon
        name={MARKS[tap.role][tap.checked ? 'on' : 'off']}
        tone={tap.checked ? 'accent' : 'muted'}
      />
      {stacked && words}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  pictured: { paddingVertical: 2, paddingLeft: space.sm },
  stacked: { flexWrap: 'wrap', paddingVertical: space.sm },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  wordsBelow: { width: '100%' },
}));
