import { read, write } from '@/storage/database';
import { putReminders, readReminders } from '@/storage/reminders';
import { createStore } from '@/store';
import {
  deleteReminder,
  rescheduleReminders,
  saveReminder,
  scheduleRestoredReminders,
  syncReminders,
} from '@/store/reminders';
import { lastDayOf, WEEKDAYS } from '@/utils/reminders';
import { setClock } from '../support/device';
import { notifier } from '../support/notifications';
import { disk } from '../support/sqlite';

const reminder = (time, weekdays = WEEKDAYS, id = time) => ({
  id,
  time,
  weekdays,
  enabled: true,
  notificationIds: [],
  updatedAt: '2026-03-01T00:00:00.000Z',
});
const daily = (count) => Array.from({ length: count }, (_, hour) => reminder(`${10 + hour}:00`));
const put = (rows) => write((db) => putReminders(db, rows));
const stored = () => read(readReminders);
const scheduledIds = () => notifier.scheduled.map(({ identifier }) => identifier);

let store;
beforeEach(() => {
  setClock('2026-03-03T14:00:00Z');
  store = createStore();
  notifier.status = 'granted';
});

test('ISO weekdays become Expo’s, and the ids are kept', async () => {
  await store.dispatch(saveReminder(reminder('08:05')));
  expect(notifier.scheduled.map(({ trigger }: any) => trigger.weekday)).toEqual([
    2, 3, 4, 5, 6, 7, 1,
  ]);
  expect((await stored())[0].notificationIds).toEqual(scheduledIds());
  expect(JSON.stringify(notifier.scheduled)).not.toMatch(/crohn|bowel|stool|pain|symptom/i);
});

test('overlapping syncs and overlapping reminders leave no duplicate', async () => {
  await put([reminder('08:00', [1, 2], 'a'), reminder('08:00', [2, 3], 'b')]);
  await Promise.all([1, 2, 3].map(() => store.dispatch(syncReminders())));
  expect(scheduledIds()).toHaveLength(3);
});

test('a reminder deleted during a sync does not come back', async () => {
  await put(daily(1));
  await Promise.all([store.dispatch(syncReminders()), store.dispatch(deleteReminder(daily(1)[0]))]);
  expect(await stored()).toEqual([]);
  expect(scheduledIds()).toEqual([]);
});

test('an empty table leaves nothing scheduled or delivered', async () => {
  Object.assign(notifier, { scheduled: [{ identifier: 'old' }], delivered: ['old'] });
  await store.dispatch(syncReminders());
  expect(notifier).toMatchObject({ scheduled: [], delivered: [] });
});

test('a withdrawn permission switches reminders off, with no prompt', async () => {
  await store.dispatch(saveReminder(reminder('08:00')));
  notifier.status = 'denied';
  await store.dispatch(syncReminders());
  expect(await stored()).toMatchObject([{ enabled: false, notificationIds: [] }]);
  expect(notifier).toMatchObject({ scheduled: [], prompts: 0 });
});

describe('restored reminders', () => {
  beforeEach(() => (notifier.status = 'undetermined'));

  test.each([
    ['granted', true, 7],
    ['denied', false, 0],
  ])('ask for permission, even after a sync, and it is %s', async (answer, enabled, count) => {
    notifier.answer = answer;
    await put(daily(1));
    await store.dispatch(syncReminders());
    expect(notifier.prompts).toBe(0);
    await store.dispatch(scheduleRestoredReminders());
    expect(notifier.prompts).toBe(1);
    expect(await stored()).toMatchObject([{ enabled, updatedAt: daily(1)[0].updatedAt }]);
    expect(scheduledIds()).toHaveLength(count);
  });

  test('ask for nothing if all are off', async () => {
    await put([{ ...reminder('08:00'), enabled: false }]);
    await store.dispatch(scheduleRestoredReminders());
    expect(notifier.prompts).toBe(0);
  });

  test('are not switched off by a fault', async () => {
    notifier.faults.permission = 'fails';
    await put(daily(1));
    await expect(store.dispatch(scheduleRestoredReminders())).rejects.toThrow('notScheduled');
    expect(await stored()).toMatchObject([{ enabled: true }]);
  });
});

test('a second reminder with the same time and days is refused, whether new or edited', async () => {
  await put([reminder('08:00', [1, 2], 'a'), reminder('09:00', [1], 'b')]);
  for (const id of ['b', 'new']) {
    await expect(store.dispatch(saveReminder(reminder('08:00', [2, 1], id)))).rejects.toMatchObject(
      { key: 'reminders.duplicate' },
    );
  }
  expect((await stored()).map(({ time }) => time)).toEqual(['08:00', '09:00']);
});

test('twins that are already stored can still be switched off', async () => {
  await put([reminder('08:00', [1], 'a'), reminder('08:00', [1], 'b')]);
  await store.dispatch(saveReminder({ ...reminder('08:00', [1], 'b'), enabled: false }));
  expect((await stored()).map(({ enabled }) => enabled)).toEqual([true, false]);
});

test.each(['fails', 'hangs'] as const)('a cancel that %s is reported, and retried', async (how) => {
  notifier.scheduled = [{ identifier: 'old' } as never];
  notifier.faults.cancel = how;
  await stored();
  const outcome = store.dispatch(rescheduleReminders()).catch(({ key }) => key);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe('reminders.notCancelled');
  notifier.faults = {};
  await store.dispatch(rescheduleReminders());
  expect(scheduledIds()).toEqual([]);
});

test('63 notifications are accepted, and a 64th is refused with nothing changed', async () => {
  for (const one of daily(9)) await store.dispatch(saveReminder(one));
  await expect(store.dispatch(saveReminder(reminder('07:00', [1])))).rejects.toMatchObject({
    key: 'reminders.tooMany',
    values: { total: 64, limit: 63 },
  });
  expect(await stored()).toHaveLength(9);
  expect(scheduledIds()).toHaveLength(63);
});

test('restored reminders past the limit are kept, switched off', async () => {
  await put(daily(11));
  await store.dispatch(syncReminders());
  expect((await stored()).filter(({ enabled }) => !enabled)).toHaveLength(2);
  expect(scheduledIds()).toHaveLength(63);
});

test('a failure to schedule is shown, and the next sync recovers', async () => {
  notifier.faults.schedule = 'fails';
  await store.dispatch(saveReminder(reminder('08:00')));
  expect(store.getState().toasts[0].message).toMatch(/would not set all your reminders/);
  notifier.faults = {};
  await store.dispatch(syncReminders());
  expect(scheduledIds()).toHaveLength(7);
});

test('a full disk does not stop stored reminders being scheduled at start', async () => {
  await store.dispatch(saveReminder(reminder('08:00')));
  disk.refuseWrites();
  await store.dispatch(syncReminders());
  expect(scheduledIds()).toHaveLength(7);
  expect(store.getState().toasts).toEqual([]);
});

test.each([
  [2, '14:00', '2026-03-03'],
  [2, '14:01', '2026-02-24'],
  [1, '23:59', '2026-03-02'],
  [7, '08:00', '2026-03-01'],
])('on Tuesday at 14:00, weekday %i at %s was last on %s', (weekday, time, day) => {
  expect(lastDayOf({ weekday, time }, new Date())).toBe(day);
});
