import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { AppText, typeStyle } from './AppText';
import { GuardedTextInput } from './GuardedTextInput';
import { Problem } from './Problem';
import { themedStyles, usePalette, useScheme } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Marks the field. Its message goes in a `Problem` below. */
  invalid?: boolean;
}

/** Far more than any field accepts, so that a little too much can still be edited down. */
const MOST_TEXT = 20_000;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, invalid, style, onChangeText, ...input } = props;
  const { t } = useWording();
  const [refused, setRefused] = useState(false);
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="small" tone="muted" strong aria-hidden>
        {label}
      </AppText>
      <GuardedTextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          invalid && styles.invalid,
          style,
        ]}
        // This spares the field laying out megabytes. What it cuts is over the limit, and refused whole.
        maxLength={MOST_TEXT + 1000}
        onChangeText={(text) => {
          setRefused(text.length > MOST_TEXT);
          if (text.length <= MOST_TEXT) onChangeText?.(text);
        }}
        {...input}
      />
      <Problem message={refused ? t('common.tooMuchText') : null} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  input: {
    ...typeStyle('body'),
    minHeight: 48,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    color: palette.text,
  },
  // A phone's field grows with its text unasked, and a browser's with `fieldSizing`.
  multiline: { minHeight: 140, textAlignVertical: 'top', fieldSizing: 'content' },
  invalid: { borderColor: palette.danger, borderWidth: 2 },
}));
