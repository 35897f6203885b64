import isEqual from 'fast-deep-equal';
import {
  askForNotifications,
  cancelAllBut,
  notificationAccess,
  scheduledIds,
  scheduleWeekly,
  type NotificationAccess,
} from '@/device/notifications';
import { i18n } from '@/locales';
import { read, write } from '@/storage/database';
import {
  changeReminder,
  putReminders,
  readReminders,
  removeReminder,
  switchOffReminders,
} from '@/storage/reminders';
import type { Reminder } from '@/types/records';
import { createJobQueue } from '@/utils/jobQueue';
import { Refusal } from '@/utils/refusal';
import {
  keepWithin,
  NOTIFICATION_LIMIT,
  sameSchedule,
  slotIdsOf,
  slotsOf,
} from '@/utils/reminders';
import type { Thunk } from '.';
import { diaryApi, fromStorage } from './api';
import { dismissToastsOn, offerUndo, orToast, showToast } from './toasts';

interface ReminderList {
  reminders: Reminder[];
  /** Null if the phone does not answer. */
  access: NotificationAccess | null;
  /** The notifications that the phone is known to hold. */
  scheduled: string[];
}

const readAccess = (): Promise<NotificationAccess> => notificationAccess(i18n.t('reminders.title'));
const askAccess = (): Promise<NotificationAccess> => askForNotifications(i18n.t('reminders.title'));

function refuse(cause: 'noAnswer' | 'notScheduled' | 'notCancelled'): () => Promise<never> {
  return () => Promise.reject(new Refusal(`reminders.${cause}`));
}

export const { useRemindersQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    reminders: build.query<ReminderList, void>({
      async queryFn() {
        const [access, scheduled] = await Promise.all([
          readAccess().catch(() => null),
          scheduledIds().catch(() => []),
        ]);
        return fromStorage(async (db) => ({
          reminders: await readReminders(db),
          access,
          scheduled,
        }));
      },
      providesTags: ['Reminders'],
    }),
  }),
});

/** One that was never scheduled, as after a restore, waits for the permission to be asked. */
function withoutPermission(reminder: Reminder): Reminder {
  const withdrawn = reminder.notificationIds.length > 0;
  return withdrawn ? { ...reminder, enabled: false, notificationIds: [] } : reminder;
}

function withPermission(reminders: Reminder[]): Reminder[] {
  return keepWithin(reminders, NOTIFICATION_LIMIT).map((reminder) => ({
    ...reminder,
    notificationIds: slotIdsOf([reminder]),
  }));
}

async function matchPhoneToStorage(): Promise<void> {
  const stored = await read(readReminders);
  const allowed =
    stored.some(({ enabled }) => enabled) &&
    (await readAccess().catch(refuse('notScheduled'))) === 'granted';
  const planned = allowed ? withPermission(stored) : stored.map(withoutPermission);
  const slots = allowed ? slotsOf(planned) : [];
  const text = { title: i18n.t('reminders.notice.title'), body: i18n.t('reminders.notice.body') };
  // Cancelling comes first, so that iOS never holds more than it keeps.
  await cancelAllBut(slots).catch(refuse('notCancelled'));
  await scheduleWeekly(slots, text).catch(refuse('notScheduled'));

  if (isEqual(planned, stored)) return;
  await write(async (db) => {
    // A change made meanwhile has its own turn to come, and must not be overwritten.
    if (isEqual(await readReminders(db), stored)) await putReminders(db, planned);
  });
}

const inTurn = createJobQueue();

/**
 * Makes the phone's notifications match what is stored, or rejects with the reason. Calls take
 * turns, and never prompt.
 */
export function rescheduleReminders(): Thunk {
  return (dispatch) =>
    inTurn(matchPhoneToStorage).finally(() =>
      dispatch(diaryApi.util.invalidateTags(['Reminders'])),
    );
}

/** The subject of a toast about a failure to schedule. */
export const SCHEDULING = 'scheduling';

/** Reschedules, and shows a failure as a toast until it is no longer true. */
export function syncReminders(): Thunk {
  return orToast(async (dispatch) => {
    await dispatch(rescheduleReminders());
    dispatch(dismissToastsOn(SCHEDULING));
  }, SCHEDULING);
}

/** Asks for permission if any reminder is on. Returns the ids of those that will not arrive. */
export function scheduleRestoredReminders(): Thunk<Promise<string[]>> {
  return async (dispatch) => {
    if ((await read(readReminders)).some(({ enabled }) => enabled)) {
      const access = await askAccess().catch(refuse('notScheduled'));
      if (access === 'denied') await write(switchOffReminders);
    }
    await dispatch(rescheduleReminders());
    const reminders = await read(readReminders);
    return reminders.flatMap(({ id, notificationIds }) => (notificationIds.length > 0 ? [] : id));
  };
}

/** Asks for permission if need be. Without it, the reminder is saved as disabled. */
export function saveReminder(reminder: Reminder): Thunk {
  return async (dispatch) => {
    if (reminder.weekdays.length === 0) throw new Refusal('reminders.noDays');
    const enabled = reminder.enabled && (await askAccess().catch(refuse('noAnswer'))) === 'granted';
    await write(async (db) => {
      // Twins that are already stored can still be switched on and off.
      const twins = (await readReminders(db)).filter((held) => sameSchedule(held, reminder));
      if (twins.length > 0 && !twins.some(({ id }) => id === reminder.id)) {
        throw new Refusal('reminders.duplicate');
      }
      await changeReminder(db, { ...reminder, enabled, notificationIds: [] });
      const total = slotsOf(await readReminders(db)).length;
      if (enabled && total > NOTIFICATION_LIMIT) {
        throw new Refusal('reminders.tooMany', { total, limit: NOTIFICATION_LIMIT });
      }
    });
    await dispatch(syncReminders());
  };
}

function putBack(reminder: Reminder): Thunk {
  return async (dispatch) => {
    await dispatch(saveReminder(reminder));
    dispatch(showToast(i18n.t('reminders.putBack')));
  };
}

export function deleteReminder(reminder: Reminder): Thunk {
  return async (dispatch) => {
    await write((db) => removeReminder(db, reminder.id));
    dispatch(offerUndo(i18n.t('reminders.deleted'), putBack(reminder)));
    await dispatch(syncReminders());
  };
}
