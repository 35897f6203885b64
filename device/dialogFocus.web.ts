import { useEffect, useEffectEvent, type RefObject } from 'react';

/** A browser has Escape in place of Back, and a focus to hand back to what opened the dialog. */
export function useDialogFocus(
  inFront: boolean,
  heading: RefObject<HTMLElement | null>,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!inFront || !heading.current) return;
    const opener = document.activeElement as HTMLElement;
    heading.current.setAttribute('tabindex', '-1');
    heading.current.focus({ preventScroll: true });
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') dismiss();
    };
    addEventListener('keyup', onKey);
    return () => {
      removeEventListener('keyup', onKey);
      opener.focus({ preventScroll: true });
    };
  }, [inFront, heading]);
}
