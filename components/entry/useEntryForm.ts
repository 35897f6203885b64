import { useAction, type Action } from '@/components/ui/useAction';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import type { Thunk } from '@/store';
import { deleteEntry, saveChanges } from '@/store/entries';
import { useStoreDispatch, useWording } from '@/store/hooks';
import type { Change, Entry, EntryKind, EntryOf } from '@/types/entry';
import type { Day } from '@/types/records';
import type { EntryParams, FormKind } from './openEntry';
import type { TimedWhen, When } from './useWhen';

export interface FormProps<Kind extends EntryKind> extends Pick<
  EntryParams,
  'tapped' | 'show' | 'draftKey'
> {
  day: Day;
  /** The entry being edited. */
  original: EntryOf<Kind> | null;
}

interface FormOptions {
  kind: FormKind;
  original: Entry | null;
  when: When | TimedWhen;
  /** What is chosen belongs to the whole day, so the form's time does not apply. */
  wholeDay?: boolean;
  /** Whether anything but the date and time differs from how the form opened. */
  changed: boolean;
  /** What Save would write. Throws a `Refusal` if the form is not ready. */
  build(): Change[];
  /** Follows the commit. */
  onSaved?(changes: Change[]): void;
}

export interface EntryForm extends FormOptions, ReturnType<typeof useLeaveGuard> {
  problem: Action['problem'];
  /** The message for the form's own fields, which it shows beside them. */
  valueProblem: string | undefined;
  clearProblem(): void;
  /** Saves and leaves. Given `stay`, the form stays open and is handed the Undo to offer. */
  save(stay?: (undo: Thunk) => void): Promise<void>;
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
    changed,
    problem,
    valueProblem: problem?.field === 'value' ? problem.message : undefined,
    clearProblem: clear,
    save: (stay) =>
      run(async () => {
        const changes = options.build();
        if (changes.length === 0) return guard.leave();
        const onCommitted = stay ?? guard.leave;
        await dispatch(saveChanges(changes, wording, { onCommitted, ownUndo: !!stay }));
        options.onSaved?.(changes);
      }),
    remove: () =>
      run(async () => {
        await dispatch(deleteEntry(options.original!, wording));
        guard.leave();
      }),
  };
}
