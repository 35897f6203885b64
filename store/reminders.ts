import isEqual from 'fast-deep-equal';
import {
  askForNotifications,
  notificationAccess,
  replaceSchedule,
  type NotificationAccess,
} from '@/device/notifications';
import { i18n } from '@/locales';
import { read, write } from '@/storage/database';
import { changeReminder, putReminders, readReminders, removeReminder } from '@/storage/reminders';
import type { Reminder } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import { keepWithin, NOTIFICATION_LIMIT, slotId, slotsOf } from '@/utils/reminders';
import { createJobQueue } from '@/utils/jobQueue';
import type { Thunk } from '.';
import { diaryApi, fromStorage } from './api';
import { orToast } from './toasts';

const readAccess = (): Promise<NotificationAccess> => notificationAccess(i18n.t('reminders.title'));

export const { useRemindersQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    reminders: build.query<{ reminders: Reminder[]; access: NotificationAccess }, void>({
      async queryFn() {
        const access = await readAccess();
        return fromStorage(async (db) => ({ reminders: await readReminders(db), access }));
      },
      providesTags: ['Reminders'],
    }),
  }),
});

const refuseSchedule = (): Promise<never> => Promise.reject(new Refusal('reminders.notScheduled'));

async function reschedule(): Promise<void> {
  const access = await readAccess().catch(refuseSchedule);
  // A browser leaves restored reminders as they are, for the next backup to carry.
  if (access === 'unavailable') return;
  const stored = await read(readReminders);
  const planned = keepWithin(stored, access === 'granted' ? NOTIFICATION_LIMIT : 0).map(
    (reminder) => ({ ...reminder, notificationIds: slotsOf([reminder]).map(slotId) }),
  );
  const text = { title: i18n.t('reminders.notice.title'), body: i18n.t('reminders.notice.body') };
  await replaceSchedule(slotsOf(planned), text).catch(refuseSchedule);

  if (isEqual(planned, stored)) return;
  await write(async (db) => {
    // A change made meanwhile has its own turn to come, and must not be overwritten.
    if (isEqual(await readReminders(db), stored)) await putReminders(db, planned);
  });
}

const inTurn = createJobQueue();

/**
 * Makes the phone's notifications match what is stored. Calls take turns. It never prompts and
 * never rejects: a failure is shown as a toast.
 */
export function syncReminders(): Thunk {
  return (dispatch) =>
    inTurn(async () => {
      await dispatch(orToast(reschedule));
      dispatch(diaryApi.util.invalidateTags(['Reminders']));
    });
}

/** Asks for permission if need be. Without it, the reminder is saved as disabled. */
export function saveReminder(reminder: Reminder): Thunk {
  return async (dispatch) => {
    if (reminder.weekdays.length === 0) throw new Refusal('reminders.noDays');
    const enabled =
      reminder.enabled &&
      (await askForNotifications(i18n.t('reminders.title')).catch(refuseSchedule)) === 'granted';
    await write(async (db) => {
      await changeReminder(db, { ...reminder, enabled });
      const total = slotsOf(await readReminders(db)).length;
      if (enabled && total > NOTIFICATION_LIMIT) {
        throw new Refusal('reminders.tooMany', { total, limit: NOTIFICATION_LIMIT });
      }
    });
    await dispatch(syncReminders());
  };
}

export function deleteReminder(id: string): Thunk {
  return async (dispatch) => {
    await write((db) => removeReminder(db, id));
    await dispatch(syncReminders());
  };
}
