import { router, useNavigation } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useAction } from '@/components/ui/useAction';
import type { Generation, OnProgress } from '@/store/generate';
import { useStoreDispatch } from '@/store/hooks';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';

export interface FileForm<Fields> {
  fields: Fields;
  /** Does nothing while a file is being made, so that the form always shows what is in it. */
  change(patch: Partial<Fields>): void;
  start(onProgress: OnProgress): void;
  busy: boolean;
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
  const [tried, setTried] = useState<Fields | null>(null);
  const unchanged = isEqual(tried, fields);
  const make = async (onProgress: OnProgress): Promise<void> => {
    setTried(fields);
    onProgress(0);
    const [shown, companion] = await dispatch(generate(fields, dayOf(new Date()), onProgress));
    if (!navigation.isFocused()) return;
    router.push({ pathname: '/report/[id]', params: { id: shown.id, with: companion?.id } });
  };
  return {
    fields,
    change: (patch) => void (busy || setFields({ ...fields, ...patch })),
    start: (onProgress) => void run(() => make(onProgress)),
    busy,
    problem: unchanged ? problem?.message : undefined,
    isMade: unchanged && !busy && !problem,
  };
}
