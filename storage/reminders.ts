import { eq } from 'drizzle-orm';
import type { Reminder } from '@/types/records';
import { stampAfter } from '@/utils/stamps';
import type { Db } from './database';
import { clearDeletion, recordDeletion } from './deletions';
import { putRows } from './rows';
import { reminders } from './schema';
import { validItem } from './validation';

export async function readReminders(db: Db): Promise<Reminder[]> {
  return db.select().from(reminders).orderBy(reminders.time, reminders.id);
}

/** Writes reminders as they are. A change that the user made goes through `changeReminder`. */
export function putReminders(db: Db, rows: Reminder[]): Promise<void> {
  return putRows(db, reminders, rows);
}

/** A reminder's key among the deletions. */
export function reminderKey(id: string): string {
  return `reminder-${id}`;
}

export async function changeReminder(db: Db, reminder: Omit<Reminder, 'updatedAt'>): Promise<void> {
  const [held] = await db.select().from(reminders).where(eq(reminders.id, reminder.id));
  const deletedAt = await clearDeletion(db, reminderKey(reminder.id));
  const updatedAt = stampAfter(held?.updatedAt ?? deletedAt);
  await putReminders(db, [{ ...reminder, ...validItem('reminders', { ...reminder, updatedAt }) }]);
}

export async function removeReminder(db: Db, id: string): Promise<void> {
  const [removed] = await db.delete(reminders).where(eq(reminders.id, id)).returning();
  if (removed) await recordDeletion(db, reminderKey(id), stampAfter(removed.updatedAt));
}

/** For a refused permission. That is no action of the user's on a reminder, so it has no stamp. */
export async function switchOffReminders(db: Db): Promise<void> {
  await db.update(reminders).set({ enabled: false, notificationIds: [] });
}
