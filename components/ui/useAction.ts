import { useRef, useState } from 'react';
import { useWording } from '@/store/hooks';
import { explainFailure, Refusal } from '@/utils/refusal';

export interface Action {
  /** Does nothing while an earlier job is under way. */
  run(job: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last job failed. `field` is null when the input was not at fault. */
  problem: { message: string; field: Refusal['field'] | null } | null;
  clear(): void;
}

/**
 * Runs what a button starts, and keeps its failure for a `Problem` to show.
 * A `brief` job never shows as busy, which spares its screen a render.
 */
export function useAction({ brief = false } = {}): Action {
  const { t } = useWording();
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
      setBusy(!brief);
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
