import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { inTime } from '@/utils/deadline';
import { parseSlotId, slotId, type Slot } from '@/utils/reminders';

const CHANNEL = 'reminders';

export type NotificationAccess = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderText {
  title: string;
  body: string;
}

/** Never prompts. */
export async function notificationAccess(channelName: string): Promise<NotificationAccess> {
  if (Platform.OS === 'android') {
    // Android prompts only once a channel exists, and lets the user block the channel alone.
    const channel = await inTime(
      Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  }
  // On Android `granted` stays true after notifications are switched off.
  return (await inTime(Notifications.getPermissionsAsync())).status;
}

/** Prompts, if the system still allows it. */
export async function askForNotifications(channelName: string): Promise<NotificationAccess> {
  if ((await notificationAccess(channelName)) === 'granted') return 'granted';
  await inTime(
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    'prompt',
  );
  return notificationAccess(channelName);
}

/** The `slotId` of each notification that the phone really holds. */
export async function scheduledIds(): Promise<string[]> {
  const requests = await inTime(Notifications.getAllScheduledNotificationsAsync());
  return requests.map(({ identifier }) => identifier);
}

/** Cancels every notification but those of `slots`. With no slots, delivered ones go too. */
export async function cancelAllBut(slots: Slot[]): Promise<void> {
  const kept = slots.map(slotId);
  for (const id of await scheduledIds()) {
    if (!kept.includes(id)) await inTime(Notifications.cancelScheduledNotificationAsync(id));
  }
  if (slots.length === 0) await inTime(Notifications.dismissAllNotificationsAsync());
}

/** Each replaces the notification with its id, so a failure leaves the earlier one standing. */
export async function scheduleWeekly(slots: Slot[], text: ReminderText): Promise<void> {
  for (const slot of slots) {
    const [hour, minute] = slot.time.split(':').map(Number);
    await inTime(
      Notifications.scheduleNotificationAsync({
        identifier: slotId(slot),
        content: { ...text, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL,
          // Expo's weekday 1 is Sunday.
          weekday: (slot.weekday % 7) + 1,
          hour,
          minute,
        },
      }),
    );
  }
}

/** Reports each tap on a reminder, the one that started the app included. Returns the release. */
export function watchReminders(onTap: (slot: Slot) => void): () => void {
  // Without a handler, nothing is shown while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const report = (response: Notifications.NotificationResponse | null): void => {
    const slot = response && parseSlotId(response.notification.request.identifier);
    if (!slot) return;
    // Otherwise a restart for a new time zone would see the same tap again.
    Notifications.clearLastNotificationResponse();
    onTap(slot);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
