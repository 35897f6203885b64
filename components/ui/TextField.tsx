import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { AppText, typeStyle } from './AppText';
import { themedStyles, usePalette, useScheme } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Marks the field. Its message goes in a `Problem` below. */
  invalid?: boolean;
}

export function TextField({ label, invalid, style, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="small" tone="muted" strong aria-hidden>
        {label}
      </AppText>
      <TextInput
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
        {...input}
      />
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
  multiline: { minHeight: 140, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger, borderWidth: 2 },
}));
