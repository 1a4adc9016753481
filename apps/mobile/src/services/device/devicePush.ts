import { reminderSchema } from '@evenhand/api';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushGateway } from '../pushGateway';

const CHANNEL_ID = 'deadlines';

const tapSchema = reminderSchema.pick({ caseId: true });

// Android asks for permission only once the app has a channel.
const openChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadline reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

// On Android, `granted` can be true while the app's notifications are switched off.
const isGranted = ({ status }: Notifications.NotificationPermissionsStatus) =>
  status === Notifications.PermissionStatus.GRANTED;

const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
    ({ content }) => reminderSchema.safeParse(content.data).data ?? [],
  );

export const createDevicePush = (): PushGateway => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // iOS holds 64 notifications for an app, and Android 500 alarms.
    capacity: Platform.OS === 'ios' ? 60 : 400,
    listScheduled,

    isAllowed: async () => isGranted(await Notifications.getPermissionsAsync()),

    askPermission: async () => {
      await openChannel();
      return isGranted(await Notifications.requestPermissionsAsync());
    },

    register: async () => String((await Notifications.getDevicePushTokenAsync()).data),

    schedule: async (deadlineId, at, content) => {
      await openChannel();
      const date = new Date(at);
      if (date <= new Date()) return;
      const { id, title, body } = content;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { ...content, deadlineId, at } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: async (deadlineId) => {
      const its = (await listScheduled()).filter((reminder) => reminder.deadlineId === deadlineId);
      await Promise.all(its.map(({ id }) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    watchTaps: (onTap) => {
      const report = (response: Notifications.NotificationResponse | null) => {
        const tap = tapSchema.safeParse(response?.notification.request.content.data);
        if (!tap.success) return;
        Notifications.clearLastNotificationResponse();
        onTap(tap.data.caseId);
      };
      report(Notifications.getLastNotificationResponse());
      const listener = Notifications.addNotificationResponseReceivedListener(report);
      return () => listener.remove();
    },
  };
};
