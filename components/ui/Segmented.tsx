import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner } from '@/constants/tokens';
import { AppText } from './AppText';
import { Tap } from './Tap';
import { themedStyles } from './theme';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A choice of one. Its segments wrap when large text needs the room. */
export function Segmented<Value>(props: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.options.map(({ value, label, testID }) => {
        const chosen = value === props.value;
        return (
          <Tap
            key={label}
            testID={testID}
            role="radio"
            label={label}
            checked={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="small" strong centred tone={chosen ? 'accent' : 'muted'}>
              {label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.accentTint, borderColor: palette.accent },
}));
