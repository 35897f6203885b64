import { commitChanges, revertChanges, type Committed } from '@/storage/changes';
import type { Change, Entry } from '@/types/entry';
import { dayOf, dayPath } from '@/utils/days';
import { dayOfEntry } from '@/utils/entries';
import { describeDeleted, describeSaved } from '@/wording/describeChange';
import type { Wording } from '@/wording/phrases';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { entriesChanged } from './followUps';
import { clockRead } from './session';
import { addToast, offerUndo } from './toasts';

/** Shows what a commit returned, with no second read. */
export function showCommitted({ changes, days }: Committed): Thunk<void> {
  return (dispatch, getState) => {
    const today = dayOf(new Date());
    dispatch(
      diaryApi.util.upsertQueryEntries(
        days.map((value) => ({ endpointName: 'day', arg: value.day, value })),
      ),
    );
    const todayAlone = days.every(({ day }) => day === today);
    dispatch(diaryApi.util.invalidateTags(todayAlone ? ['Derived'] : ['Derived', 'OtherDays']));
    dispatch(entriesChanged(changes));
    if (today !== getState().session.today) dispatch(clockRead(today));
  };
}

export function undoChanges(changes: Change[]): Thunk {
  return async (dispatch) => dispatch(showCommitted(await revertChanges(changes)));
}

interface FormResult {
  entries: Entry[];
  /** The entry that they replace. */
  original: Entry | null;
  /** It may not have been meant, so Undo is offered. */
  doubtful?: boolean;
}

/** Saves a form's entries, all or none. Rejects if one is refused or the write fails. */
export function commitForm(
  { entries, original, doubtful }: FormResult,
  wording: Wording,
  onCommitted: () => void,
): Thunk {
  return async (dispatch, getState) => {
    const committed = await commitChanges(entries.map((after) => ({ before: original, after })));
    dispatch(showCommitted(committed));
    const day = dayOfEntry(entries[0]);
    const moved = original !== null && dayOfEntry(original) !== day;
    const severalAlike = entries[1]?.kind === entries[0].kind;
    const words = describeSaved(entries, moved, getState().session.today, wording);
    dispatch(
      addToast({
        message: words.here,
        elsewhere: { path: dayPath(day), message: words.elsewhere },
        undo: moved || severalAlike || doubtful ? undoChanges(committed.changes) : undefined,
      }),
    );
    // In the same turn, so that React draws the entry, the toast and the form's exit at once.
    onCommitted();
  };
}

/** Deletes at once, so that it holds even if the app is killed while Undo is on offer. */
export function deleteEntry(entry: Entry, wording: Wording): Thunk {
  return async (dispatch) => {
    const committed = await commitChanges([{ before: entry, after: null }]);
    dispatch(showCommitted(committed));
    dispatch(offerUndo(describeDeleted(entry, wording), undoChanges(committed.changes)));
  };
}
