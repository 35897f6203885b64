import { router, useNavigation } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useAction } from '@/components/ui/useAction';
import type { Generation, OnProgress } from '@/store/generate';
import { useStoreDispatch } from '@/store/hooks';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';

/** Progress moves in this many steps, so that it costs few renders. */
const STEPS = 10;

export interface FileForm<Fields> {
  fields: Fields;
  /** Does nothing while a file is being made, so that the form always shows what is in it. */
  change(patch: Partial<Fields>): void;
  start(): void;
  /** How much is done, from 0 to 1. Null unless a file is being made. */
  progress: number | null;
  /** A failure shows only while the form is unchanged. */
  problem: string | undefined;
  /** Whether the form, as it now stands, has been made into a file. */
  isMade: boolean;
}

/** Holds a form's fields, makes them into files, and opens those over the form. */
export function useFileForm<Fields>(
  opened: Fields,
  generate: (fields: Fields, today: Day, onProgress: OnProgress) => Generation,
): FileForm<Fields> {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { run, busy, problem } = useAction();
  const [fields, setFields] = useState(opened);
  const [progress, setProgress] = useState(0);
  const [tried, setTried] = useState<Fields | null>(null);
  const unchanged = isEqual(tried, fields);
  const make = async (): Promise<void> => {
    setTried(fields);
    setProgress(0);
    const onProgress: OnProgress = (done) => setProgress(Math.floor(done * STEPS) / STEPS);
    const [shown, companion] = await dispatch(generate(fields, dayOf(new Date()), onProgress));
    if (!navigation.isFocused()) return;
    router.push({ pathname: '/report/[id]', params: { id: shown.id, with: companion?.id } });
  };
  return {
    fields,
    change: (patch) => void (busy || setFields({ ...fields, ...patch })),
    start: () => void run(make),
    progress: busy ? progress : null,
    problem: unchanged ? problem?.message : undefined,
    isMade: unchanged && !busy && !problem,
  };
}
