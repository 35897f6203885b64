import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions and TalkBack misses ours, so they serve only the browser. */
function speak(text: string): void {
  if (text && Platform.OS !== 'web') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

const spokenOccasions = new Set<string>();

/**
 * Speaks `text` when it appears or changes. Given the id of its `occasion`, it speaks once for
 * each: again for the same words on a new one, and not again when another screen shows them.
 */
export function useAnnouncement(text: string, occasion?: string): void {
  useEffect(() => {
    if (!text || (occasion && spokenOccasions.has(occasion))) return;
    if (occasion) spokenOccasions.add(occasion);
    speak(text);
  }, [text, occasion]);
}

/** For a standing value, such as a score, which is news only once it has changed. */
export function useChangeAnnouncement(text: string): void {
  const known = useRef(text);
  useEffect(() => {
    if (text !== known.current) speak(text);
    known.current = text;
  }, [text]);
}
