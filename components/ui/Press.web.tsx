import type { KeyboardEvent, ReactElement } from 'react';
import { View } from 'react-native';
import type { PressProps } from './Press';

/** Pressable renders again on each hover, focus and press. Here public/index.html does the dimming. */
export function Press({ onPress, disabled, ...view }: PressProps): ReactElement {
  const web = !disabled && {
    dataSet: { press: '' },
    onClick: () => onPress(),
    onKeyDown(event: KeyboardEvent): void {
      // A button is the browser's own element, which turns these keys into a click.
      if (view.role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
      event.preventDefault();
      onPress();
    },
  };
  return <View tabIndex={disabled ? -1 : 0} aria-disabled={disabled} {...web} {...view} />;
}
