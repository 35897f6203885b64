import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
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
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  }
  // On Android `granted` stays true after notifications are switched off.
  return (await Notifications.getPermissionsAsync()).status;
}

/** Prompts, if the system still allows it. */
export async function askForNotifications(channelName: string): Promise<NotificationAccess> {
  if ((await notificationAccess(channelName)) === 'granted') return 'granted';
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return notificationAccess(channelName);
}

/** Leaves one weekly notification for each slot, under its `slotId`, and no others. */
export async function replaceSchedule(slots: Slot[], text: ReminderText): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (slots.length === 0) await Notifications.dismissAllNotificationsAsync();
  for (const slot of slots) {
    const [hour, minute] = slot.time.split(':').map(Number);
    await Notifications.scheduleNotificationAsync({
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
    });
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
