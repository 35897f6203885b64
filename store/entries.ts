import type { BristolType } from '@/constants/scales';
import { i18n } from '@/locales';
import { commitChanges, revertChanges } from '@/storage/changes';
import type { Change, DailyEntry, Entry, EntryOf } from '@/types/entry';
import type { DiaryDay } from '@/types/records';
import { dayOf } from '@/utils/days';
import { stampRecord } from '@/utils/stamps';
import type { Thunk } from '.';
import { diaryApi } from './api';
import { clockRead } from './session';
import { addToast, orToast } from './toasts';

/** Shows what a commit returned, with no second read. */
function showCommitted(days: DiaryDay[]): Thunk<void> {
  return (dispatch, getState) => {
    dispatch(
      diaryApi.util.upsertQueryEntries(
        days.map((value) => ({ endpointName: 'day', arg: value.day, value })),
      ),
    );
    dispatch(diaryApi.util.invalidateTags(['Derived']));
    const today = dayOf(new Date());
    if (today !== getState().session.today) dispatch(clockRead(today));
  };
}

function commit(
  change: Change,
  message: string,
  kind: 'notice' | 'logged' | 'deleted',
  onCommitted?: () => void,
): Thunk {
  return async (dispatch) => {
    dispatch(showCommitted((await commitChanges([change])).days));
    dispatch(
      addToast({
        message,
        undo:
          kind === 'notice'
            ? undefined
            : async (send) => send(showCommitted((await revertChanges([change])).days)),
      }),
    );
    // In the same turn, so that React draws the entry, the toast and the form's exit at once.
    onCommitted?.();
  };
}

/** Saves a form. Rejects, with nothing changed, if the entry is refused or the write fails. */
export function saveEntry(entry: Entry, original: Entry | null, onCommitted: () => void): Thunk {
  const message = i18n.t('today.saved', { what: i18n.t(`entry.kind.${entry.kind}`) });
  return commit({ before: original, after: entry }, message, 'notice', onCommitted);
}

/** Deletes at once, so that it holds even if the app is killed while Undo is on offer. */
export function deleteEntry(entry: Entry): Thunk {
  const message = i18n.t('today.deleted', { what: i18n.t(`entry.kind.${entry.kind}`) });
  return commit({ before: entry, after: null }, message, 'deleted');
}

function logMovement(movement: EntryOf<'bowel'>): Thunk {
  const message = i18n.t('today.movementLogged', { type: movement.bristolType });
  return orToast(commit({ before: null, after: movement }, message, 'logged'));
}

export function logMovementNow(bristolType: BristolType): Thunk {
  const stamps = stampRecord(new Date());
  return logMovement({ kind: 'bowel', ...stamps, bristolType, urgent: false, blood: false });
}

export function logDailyValue(entry: DailyEntry, replaced: Entry | null): Thunk {
  const message = i18n.t('today.saved', { what: i18n.t(`entry.kind.${entry.kind}`) });
  return orToast(commit({ before: replaced, after: entry }, message, 'logged'));
}
