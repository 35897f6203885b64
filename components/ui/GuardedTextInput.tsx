import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useTouchGuard } from './doubleTap';

/** A `TextInput` that does not take the focus from the second half of a double tap. */
export function GuardedTextInput(props: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const guard = useTouchGuard();
  return (
    <TextInput
      {...props}
      onStartShouldSetResponderCapture={guard.watch}
      onFocus={(event) => (guard.isStray() ? event.currentTarget.blur() : props.onFocus?.(event))}
    />
  );
}
