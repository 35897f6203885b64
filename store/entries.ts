import { commitChanges, revertChanges, type Committed } from '@/storage/changes';
import type { Change, Entry } from '@/types/entry';
import { dayOf } from '@/utils/days';
import { dayOfEntry } from '@/utils/entries';
import { describeChanges, describeUndone } from '@/wording/describeChange';
import type { Wording } from '@/wording/phrases';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { entriesChanged } from './followUps';
import { clockRead } from './session';
import { addToast } from './toasts';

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

/** Takes back a commit, and says what that did. */
export function undoChanges(changes: Change[], wording: Wording): Thunk {
  return async (dispatch, getState) => {
    dispatch(showCommitted(await revertChanges(changes)));
    dispatch(addToast(describeUndone(changes, getState().session.today, wording)));
  };
}

/** A delete, a move and several alike are each more work to put right than one new entry. */
function deservesUndo(changes: Change[]): boolean {
  const leavesItsDay = ({ before, after }: Change): boolean =>
    before !== null && (after === null || dayOfEntry(before) !== dayOfEntry(after));
  return changes.some(leavesItsDay) || changes[1]?.after?.kind === 'bowel';
}

interface SaveOptions {
  /** Runs in the same turn as the commit, so that React draws both at once. */
  onCommitted?: (undo: Thunk) => void;
  /** The caller offers Undo itself, so the message does not. */
  ownUndo?: boolean;
}

/** Saves all the changes or none, and says so. Rejects if one is refused or the write fails. */
export function saveChanges(changes: Change[], wording: Wording, options: SaveOptions = {}): Thunk {
  return async (dispatch, getState) => {
    const committed = await commitChanges(changes);
    dispatch(showCommitted(committed));
    const undo = undoChanges(committed.changes, wording);
    dispatch(
      addToast({
        ...describeChanges(changes, getState().session.today, wording),
        undo: deservesUndo(changes) && !options.ownUndo ? undo : undefined,
      }),
    );
    options.onCommitted?.(undo);
  };
}

/** Deletes at once, so that it holds even if the app is killed while Undo is on offer. */
export function deleteEntry(entry: Entry, wording: Wording): Thunk {
  return saveChanges([{ before: entry, after: null }], wording);
}
