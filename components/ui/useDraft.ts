import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { dropDraft, keepDraft, loadDraft } from '@/store/drafts';
import { useStoreDispatch } from '@/store/hooks';

const KEEP_EVERY_MS = 400;

export interface Draft {
  /** Whether the form came back from a run of the app that was killed. */
  restored: boolean;
  discard(): void;
}

/**
 * Lets a form outlive a kill. Leaving the screen, saved or not, removes the draft. `fields` is null
 * while nothing is worth keeping, and `fill` is given null to put the form back as it opened.
 */
export function useDraft<Fields>(
  key: string,
  fields: Fields | null,
  fill: (fields: Fields | null) => void,
): Draft {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [restored, setRestored] = useState(false);
  const stored = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const text = fields === null ? null : JSON.stringify(fields);

  const keep = useEffectEvent((latest: string | null = text) => {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (latest) void keepDraft(key, latest);
    else if (stored.current) void dispatch(dropDraft(key));
    stored.current = !!latest;
  });
  const offer = useEffectEvent((draft: string | null) => {
    if (draft === null) return;
    stored.current = true;
    fill(JSON.parse(draft));
    setRestored(true);
  });

  useEffect(() => {
    if (text ?? stored.current) timer.current ??= setTimeout(() => keep(), KEEP_EVERY_MS);
  }, [text]);
  useEffect(() => {
    void loadDraft(key).then((draft) => offer(draft));
    return () => {
      clearTimeout(timer.current);
      // A screen that goes while it is in front has crashed, and was not left.
      if (!navigation.isFocused()) keep(null);
    };
  }, [key, navigation]);

  return {
    restored,
    discard() {
      fill(null);
      setRestored(false);
    },
  };
}
