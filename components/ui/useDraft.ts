import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { dropDraft, keepDraft, loadDraft } from '@/store/drafts';
import { useStoreDispatch } from '@/store/hooks';

const KEEP_EVERY_MS = 400;

export interface Draft {
  text: string;
  setText(text: string): void;
  /** Whether the text came back from a run of the app that was killed. */
  restored: boolean;
  /** Goes back to the initial text. */
  discard(): void;
}

/** A field's text, which outlives a kill. Leaving the screen, saved or not, removes it. */
export function useDraft(key: string, initial: string): Draft {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [typed, setTyped] = useState<string | null>(null);
  const [restored, setRestored] = useState(false);
  const latest = useRef<string | null>(null);
  const stored = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const drop = (): void => {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (stored.current) void dispatch(dropDraft(key));
    stored.current = false;
  };

  useEffect(() => {
    void loadDraft(key).then((draft) => {
      if (draft === null) return;
      stored.current = true;
      if (draft.trim() === '') return;
      // Whatever was typed while the draft loaded follows it.
      latest.current = latest.current === null ? draft : `${draft} ${latest.current}`;
      setTyped(latest.current);
      setRestored(true);
    });
    return () => {
      // A screen that goes while it is in front has crashed, and was not left.
      if (navigation.isFocused()) return;
      clearTimeout(timer.current);
      if (stored.current) void dispatch(dropDraft(key));
    };
  }, [key, navigation, dispatch]);

  return {
    text: typed ?? initial,
    restored,
    setText(text) {
      latest.current = text;
      setTyped(text);
      timer.current ??= setTimeout(() => {
        timer.current = undefined;
        stored.current = true;
        void keepDraft(key, latest.current ?? '');
      }, KEEP_EVERY_MS);
    },
    discard() {
      drop();
      latest.current = null;
      setTyped(null);
      setRestored(false);
    },
  };
}
