import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';

interface NumberKeysProps<Value extends number> {
  /** Starts each key's test id. */
  name: string;
  label: string;
  numbers: readonly Value[];
  speak: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A choice of one number, six to a line. */
export function NumberKeys<Value extends number>(props: NumberKeysProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.numbers}>
      {props.numbers.map((number) => {
        const chosen = number === props.value;
        return (
          <Tap
            key={number}
            testID={`${props.name}-${number}`}
            role="radio"
            checked={chosen}
            label={props.speak(number)}
            onPress={() => {
              tick();
              props.onChange(number);
            }}
            style={styles.number}
          >
            <View style={[styles.key, chosen && styles.chosenKey]}>
              <AppText
                variant="subheading"
                centred
                maxScale={1.5}
                tone={chosen ? 'onAccent' : 'text'}
              >
                {number}
              </AppText>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Reaches into its card's padding, so that six keys of 44 points fit the smallest screen.
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -space.sm,
  },
  number: { width: '16.6%', height: 50, padding: 3 },
  key: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  chosenKey: { backgroundColor: palette.accent },
}));
