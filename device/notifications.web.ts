import type { NotificationAccess } from './notifications';

// A page cannot notify anyone once it is closed.

export async function notificationAccess(): Promise<NotificationAccess> {
  return 'unavailable';
}

export const askForNotifications = notificationAccess;

export async function scheduledIds(): Promise<string[]> {
  return [];
}

export async function cancelAllBut(): Promise<void> {}

export async function scheduleWeekly(): Promise<void> {}

export function watchReminders(): () => void {
  return () => {};
}
