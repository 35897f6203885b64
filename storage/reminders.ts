import { eq } from 'drizzle-orm';
import type { Reminder } from '@/types/records';
import type { Db } from './database';
import { putRows } from './rows';
import { reminders } from './schema';

export async function readReminders(db: Db): Promise<Reminder[]> {
  return db.select().from(reminders).orderBy(reminders.time, reminders.id);
}

export function putReminders(db: Db, rows: Reminder[]): Promise<void> {
  return putRows(db, reminders, rows);
}

export async function removeReminder(db: Db, id: string): Promise<void> {
  await db.delete(reminders).where(eq(reminders.id, id));
}
