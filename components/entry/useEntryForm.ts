import { useAction, type Action } from '@/components/ui/useAction';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { deleteEntry, commitForm } from '@/store/entries';
import { useStoreDispatch, useWording } from '@/store/hooks';
import type { Entry, EntryKind, EntryOf } from '@/types/entry';
import type { Day } from '@/types/records';
import type { EntryParams, FormKind } from './openEntry';
import type { TimedWhen, When } from './useWhen';

export interface FormProps<Kind extends EntryKind> extends Pick<EntryParams, 'tapped' | 'show'> {
  day: Day;
  /** The entry being edited. */
  original: EntryOf<Kind> | null;
}

interface FormOptions {
  kind: FormKind;
  original: Entry | null;
  when: When | TimedWhen;
  /** Whether anything but the date and time differs from how the form opened. */
  changed: boolean;
  /** The entry or entries as they stand. Throws a `Refusal` if they cannot be made yet. */
  build(): Entry | Entry[];
  /** Whether the form has already saved what it opens with. */
  repeats?: boolean;
  /** Follows the commit. */
  onSaved?(entry: Entry): void;
}

export interface EntryForm extends FormOptions, ReturnType<typeof useLeaveGuard> {
  problem: Action['problem'];
  /** The message for the form's own fields, which it shows beside them. */
  valueProblem: string | undefined;
  clearProblem(): void;
  /** Saves, then leaves unless told what to do instead. */
  save(next?: () => void): Promise<void>;
  remove(): Promise<void>;
}

/** What all the forms share: saving, deleting, their failures, and the question on leaving. */
export function useEntryForm(options: FormOptions): EntryForm {
  const dispatch = useStoreDispatch();
  const wording = useWording();
  const { run, problem, clear } = useAction({ brief: true });
  const changed = options.changed || options.when.changed;
  const guard = useLeaveGuard(changed);
  return {
    ...options,
    ...guard,
    problem,
    valueProblem: problem?.field === 'value' ? problem.message : undefined,
    clearProblem: clear,
    save: (next = guard.leave) =>
      run(async () => {
        const entries = [options.build()].flat();
        // As after "Save and add another", where Save may have been meant as Done.
        const doubtful = options.repeats && !changed;
        await dispatch(
          commitForm({ entries, original: options.original, doubtful }, wording, next),
        );
        for (const entry of entries) options.onSaved?.(entry);
      }),
    remove: () =>
      run(async () => {
        await dispatch(deleteEntry(options.original!, wording));
        guard.leave();
      }),
  };
}
