import * as Notifications from 'expo-notifications';

import { notice } from '@/domain/api/notices';

import type {
  NotificationPermission,
  SystemNotification,
  SystemNotifications,
} from './notifications';

const topicSchema = notice.pick({ type: true, capsuleId: true });

function readPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// No handler is set, so the system shows nothing while the app is in front: a toast does.
async function post(
  { id, title, body, topic }: SystemNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: topic, sound: true },
    trigger,
  });
}

export const notifications: SystemNotifications = {
  canSchedule: true,
  permission: async () => readPermission(await Notifications.getPermissionsAsync()),
  askPermission: async () => readPermission(await Notifications.requestPermissionsAsync()),
  show: (notification) => post(notification, null),

  async schedule(upcoming) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Promise.all(upcoming.map((each) => post(each, { type, date: each.at })));
  },

  watchTaps(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const topic = topicSchema.safeParse(response?.notification.request.content.data);
      if (!topic.success) return;
      Notifications.clearLastNotificationResponse();
      listener(topic.data);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
