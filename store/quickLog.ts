import type { BristolType, PainRegion, PainScore } from '@/constants/scales';
import { commitChanges } from '@/storage/changes';
import type { Entry, EntryOf } from '@/types/entry';
import type { DayRow } from '@/utils/dayRows';
import { createJobQueue } from '@/utils/jobQueue';
import { stampRecord } from '@/utils/stamps';
import type { Wording } from '@/wording/phrases';
import type { Thunk } from '.';
import { showCommitted, undoChanges } from './entries';
import { followUpOffered } from './followUps';
import { orToast } from './toasts';

export { loadValidation } from '@/storage/changes';

const queue = createJobQueue();

/** Taps take turns, so that Urgent builds on a Blood that is still being written. */
function inTurn(action: Thunk): Thunk {
  return (dispatch) => queue(() => dispatch(orToast(action)));
}

/** Logs a row's entries in one change, and has the row offer its follow-ups. */
export function logInRow(entries: Entry[]): Thunk {
  return inTurn(async (dispatch) => {
    const committed = await commitChanges(entries.map((after) => ({ before: null, after })));
    dispatch(showCommitted(committed));
    dispatch(followUpOffered({ changes: committed.changes, loggedAt: Date.now() }));
  });
}

export function logMovementNow(bristolType: BristolType): Thunk {
  const stamps = stampRecord(new Date());
  return logInRow([{ kind: 'bowel', ...stamps, bristolType, urgent: false, blood: false }]);
}

export function logPainNow(score: PainScore): Thunk {
  return logInRow([{ kind: 'pain', ...stampRecord(new Date()), score, regions: [] }]);
}

/** Adds to the entry that a row has just logged. Its follow-ups stay. */
function amendLogged<Kind extends 'bowel' | 'pain'>(
  row: Kind,
  amend: (logged: EntryOf<Kind>) => Entry,
): Thunk {
  return inTurn(async (dispatch, getState) => {
    const followUp = getState().followUps[row];
    if (!followUp) return;
    const [logged] = followUp.changes;
    const before = logged.after as EntryOf<Kind>;
    const committed = await commitChanges([{ before, after: amend(before) }]);
    dispatch(showCommitted(committed));
    const changes = [{ ...logged, after: committed.changes[0].after }];
    dispatch(followUpOffered({ ...followUp, changes }));
  });
}

export function toggleOnLogged(flag: 'blood' | 'urgent'): Thunk {
  return amendLogged('bowel', (movement) => ({ ...movement, [flag]: !movement[flag] }));
}

export function togglePlacesOnLogged(regions: PainRegion[]): Thunk {
  return amendLogged('pain', (pain) => ({
    ...pain,
    regions: pain.regions.length > 0 ? [] : regions,
  }));
}

/** Takes back the whole entry, with whatever was added to it. */
export function undoLogged(row: DayRow, wording: Wording): Thunk {
  return inTurn(async (dispatch, getState) => {
    const followUp = getState().followUps[row];
    if (followUp) await dispatch(undoChanges(followUp.changes, wording));
  });
}
