import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type Text } from 'react-native';

/** While a dialog is in front, a screen reader starts at its heading, and Back dismisses it. */
export function useDialogFocus(
  inFront: boolean,
  heading: RefObject<Text | null>,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!inFront) return;
    Keyboard.dismiss();
    if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [inFront, heading]);
}
