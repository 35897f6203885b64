import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions and TalkBack misses ours, so they serve only the browser. */
function speak(text: string): void {
  if (text && Platform.OS !== 'web') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Speaks `text` when it appears, when it changes, and again for each new `occasion`. */
export function useAnnouncement(text: string, occasion?: unknown): void {
  useEffect(() => speak(text), [text, occasion]);
}

/** For a standing value, such as a score, which is news only once it has changed. */
export function useChangeAnnouncement(text: string): void {
  const known = useRef(text);
  useEffect(() => {
    if (text !== known.current) speak(text);
    known.current = text;
  }, [text]);
}
