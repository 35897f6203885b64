import { router, useNavigation } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useAction } from '@/components/ui/useAction';
import type { Generation, OnProgress } from '@/store/generate';
import { useStoreDispatch, useWording } from '@/store/hooks';
import type { Wording } from '@/wording/phrases';

/** Progress moves in this many steps, so that it costs few renders. */
const STEPS = 10;

export type Generate<Request> = (
  request: Request,
  wording: Wording,
  onProgress: OnProgress,
) => Generation;

interface GenerationState {
  start(): void;
  /** How much is done, from 0 to 1. Null unless a file is being made. */
  share: number | null;
  problem: string | undefined;
  /** Whether the form, as it now stands, has been made into a file. */
  isMade: boolean;
}

/** Makes a form's files and opens them over it. A failure shows only while the form is unchanged. */
export function useGeneration<Request>(
  request: Request,
  generate: Generate<Request>,
): GenerationState {
  const wording = useWording();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { run, busy, problem } = useAction();
  const [share, setShare] = useState(0);
  const [tried, setTried] = useState<Request | null>(null);
  const unchanged = isEqual(tried, request);
  const make = async (): Promise<void> => {
    setTried(request);
    setShare(0);
    const onProgress: OnProgress = (done) => setShare(Math.floor(done * STEPS) / STEPS);
    const [shown, companion] = await dispatch(generate(request, wording, onProgress));
    if (!navigation.isFocused()) return;
    router.push({ pathname: '/report/[id]', params: { id: shown.id, with: companion?.id } });
  };
  return {
    start: () => void run(make),
    share: busy ? share : null,
    problem: unchanged ? problem?.message : undefined,
    isMade: unchanged && !busy && !problem,
  };
}
