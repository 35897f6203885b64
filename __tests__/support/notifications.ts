// expo-notifications, as a phone that keeps what it is given. Reset before each test.
import type * as Library from 'expo-notifications';
import { Platform } from 'react-native';

const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

const freshPhone = () => ({
  status: 'undetermined',
  /** What the user will say to the system's prompt. */
  answer: 'granted',
  prompts: 0,
  channelBlocked: false,
  broken: false,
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

// `granted` is true throughout, as it can be on Android with notifications switched off.
const permission = async () =>
  ({ status: notifier.status, granted: true }) as Library.NotificationPermissionsStatus;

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
    if (notifier.broken) throw new Error('Failed to schedule the notification');
    notifier.scheduled.push(request);
    return request.identifier;
  },
  cancelAllScheduledNotificationsAsync: async () => void (notifier.scheduled = []),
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
