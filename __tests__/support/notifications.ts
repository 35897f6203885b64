// expo-notifications, as a phone that keeps what it is given. Reset before each test.
import type * as Library from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import { Platform } from 'react-native';

const freshPhone = () => ({
  status: 'undetermined',
  /** What the user will say to the system's prompt. */
  answer: 'granted',
  prompts: 0,
  channelBlocked: false,
  /** How each kind of call goes wrong. */
  faults: {} as Partial<Record<'permission' | 'list' | 'schedule' | 'cancel', 'fails' | 'hangs'>>,
  scheduled: [] as Library.NotificationRequestInput[],
  delivered: [] as string[],
  lastResponse: null as Library.NotificationResponse | null,
  listeners: new Set<(response: Library.NotificationResponse) => void>(),
  handler: null as Library.NotificationHandler | null,
});

export const notifier = freshPhone();
export const resetNotifier = () => Object.assign(notifier, freshPhone());

export function tapNotification({ identifier }: Library.NotificationRequestInput) {
  const response = { notification: { request: { identifier } } } as Library.NotificationResponse;
  notifier.lastResponse = response;
  notifier.listeners.forEach((listener) => listener(response));
}

async function meetFault(call: keyof typeof notifier.faults) {
  if (notifier.faults[call] === 'fails') throw new Error(`Failed to ${call}`);
  if (notifier.faults[call] === 'hangs') await new Promise(() => {});
}

// `granted` is true throughout, as it can be on Android with notifications switched off.
async function permission() {
  await meetFault('permission');
  // Android has no "undetermined" for notifications: they are off until they are allowed.
  const unasked = Platform.OS === 'android' && notifier.status === 'undetermined';
  const status = unasked ? 'denied' : notifier.status;
  return { status, granted: true } as Library.NotificationPermissionsStatus;
}

function unschedule(id: string) {
  notifier.scheduled = notifier.scheduled.filter(({ identifier }) => identifier !== id);
}

export const fakeNotifications = {
  SchedulableTriggerInputTypes,
  AndroidImportance,
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    notifier.prompts += 1;
    if (notifier.status === 'undetermined') notifier.status = notifier.answer;
    return permission();
  },
  async setNotificationChannelAsync(id, channel) {
    if (Platform.OS !== 'android') return null;
    const importance = notifier.channelBlocked ? AndroidImportance.NONE : channel.importance;
    return { id, importance } as Library.NotificationChannel;
  },
  async scheduleNotificationAsync(request) {
    await meetFault('schedule');
    unschedule(request.identifier);
    notifier.scheduled.push(request);
    return request.identifier;
  },
  async getAllScheduledNotificationsAsync() {
    await meetFault('list');
    return notifier.scheduled as Library.NotificationRequest[];
  },
  async cancelScheduledNotificationAsync(id) {
    await meetFault('cancel');
    unschedule(id);
  },
  dismissAllNotificationsAsync: async () => void (notifier.delivered = []),
  setNotificationHandler: (handler) => void (notifier.handler = handler),
  getLastNotificationResponse: () => notifier.lastResponse,
  clearLastNotificationResponse: () => void (notifier.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    const { listeners } = notifier;
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
} satisfies Partial<typeof Library>;
