import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure, Refusal } from '@/utils/refusal';

export interface Action {
  /** Does nothing while an earlier job is under way. */
  run(job: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last job failed. `field` is null when the input was not at fault. */
  problem: { message: string; field: Refusal['field'] | null } | null;
  clear(): void;
}

/** Runs what a button starts, and keeps its failure for a `Problem` to show. */
export function useAction(): Action {
  const { t } = useTranslation();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Action['problem']>(null);
  return {
    busy,
    problem,
    clear: () => setProblem(null),
    async run(job) {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      setProblem(null);
      try {
        await job();
      } catch (error) {
        const field = error instanceof Refusal ? error.field : null;
        setProblem({ message: explainFailure(error, t), field });
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
  };
}
