import { reminderSchema } from '@evenhand/api';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { PushGateway } from '../pushGateway';

const CHANNEL_ID = 'deadlines';
const ANDROID_14 = 34;

const tapSchema = reminderSchema.pick({ caseId: true });

// Android asks for permission only once the app has a channel.
const openChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadline reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const isChannelBlocked = async () =>
  Platform.OS === 'android' &&
  (await Notifications.getNotificationChannelAsync(CHANNEL_ID))?.importance ===
    Notifications.AndroidImportance.NONE;

// On Android, `granted` can be true while the app's notifications are switched off.
const isGranted = async ({ status }: Notifications.NotificationPermissionsStatus) =>
  status === Notifications.PermissionStatus.GRANTED && !(await isChannelBlocked());

const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
    ({ content }) => reminderSchema.safeParse(content.data).data ?? [],
  );

const schedule: PushGateway['schedule'] = async (deadlineId, at, content) => {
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
};

const scheduleAllAgain = async () => {
  for (const { deadlineId, at, ...content } of await listScheduled())
    await schedule(deadlineId, at, content);
};

// From Android 14, an alarm may ring up to an hour late until the user allows this in Settings.
const askForExactTimes = async () => {
  await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  await new Promise<void>((resolve) => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      listener.remove();
      resolve();
    });
  });
  // Those already set stay inexact until they are set again.
  await scheduleAllAgain();
};

export const createDevicePush = (): PushGateway => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A force stop or a move to a new phone drops Android's alarms, but the library still lists them.
  let mayHaveLostAlarms = Platform.OS === 'android';

  return {
    // iOS holds 64 notifications for an app, and Android 500 alarms.
    capacity: Platform.OS === 'ios' ? 60 : 400,
    schedule,
    ...(Platform.OS === 'android' && Platform.Version >= ANDROID_14 && { askForExactTimes }),

    listScheduled: async () => {
      if (mayHaveLostAlarms) await scheduleAllAgain();
      mayHaveLostAlarms = false;
      return listScheduled();
    },

    isAllowed: async () => isGranted(await Notifications.getPermissionsAsync()),

    askPermission: async () => {
      await openChannel();
      const ios = { allowAlert: true, allowSound: true };
      return isGranted(await Notifications.requestPermissionsAsync({ ios }));
    },

    register: async () => String((await Notifications.getDevicePushTokenAsync()).data),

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
