import { randomUUID } from 'node:crypto';
import { deadlineSchema } from '@evenhand/api';
import { EventEmitter } from 'expo-modules-core';
import { AppState, Linking, Platform } from 'react-native';
import { provideNativeModules } from '../../../test/nativeModules';
import { holdReminders } from '../reminders/holdReminders';

const HOUR = 3_600_000;
const isAndroid = Platform.OS === 'android';

const pending = new Map();
let channels, lastTap, permission;

const nativeEmitter = (members) =>
  Object.assign(new EventEmitter(), { __expo_module_name__: 'StandIn' }, members);
const taps = nativeEmitter({
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => (lastTap = null),
});

// Android hands a notification's data back as a string.
const asReturned = ({ data, ...content }) => ({
  ...content,
  ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }),
});

provideNativeModules({
  ExpoNotificationsEmitter: taps,
  ExpoPushTokenManager: nativeEmitter({ getDevicePushTokenAsync: async () => 'platform-token' }),
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationChannelManager: {
    // Once a channel exists, only the user can change its importance.
    setNotificationChannelAsync: async (id, wanted) => channels.set(id, channels.get(id) ?? wanted),
    getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => ({
      status: isAndroid && channels.size === 0 ? 'denied' : 'granted',
    }),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      pending.set(identifier, { identifier, content: asReturned(content), trigger }),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
  },
});
const push = require('./devicePush').createDevicePush();

const START = Date.now();
const dueIn = (hours, changes = {}) =>
  deadlineSchema.parse({
    id: randomUUID(),
    caseId: randomUUID(),
    title: 'Answer Midland about $3,210',
    kind: 'answer_due',
    reminderOffsets: [10_080, 1_440, 120],
    updatedAt: '2027-01-04T10:00:00Z',
    ...changes,
    dueAt: new Date(START + hours * HOUR).toISOString(),
  });

const hoursToEach = () =>
  [...pending.values()]
    .map(({ trigger }) => (trigger.timestamp - START) / HOUR)
    .sort((a, b) => a - b);

beforeEach(() => {
  pending.clear();
  channels = new Map();
  lastTap = null;
});

test('each reminder still to come is set for its time, and names no party or amount', async () => {
  await holdReminders(push, [dueIn(72)]);

  expect(hoursToEach()).toEqual([48, 70]);
  for (const { trigger, content } of pending.values()) {
    expect(trigger.type).toBe('date');
    expect(channels.has(trigger.channelId)).toBe(isAndroid);
    expect(JSON.stringify(content)).not.toMatch(/Midland|3,210/);
  }
});

test('a time that has passed is skipped', async () => {
  await push.schedule(randomUUID(), '2020-01-01T00:00:00Z', {
    id: 'late',
    caseId: randomUUID(),
    title: 'Late',
    body: '',
  });
  expect(pending.size).toBe(0);
});

test("changing, finishing or deleting a deadline leaves another's reminders alone", async () => {
  const [deadline, other] = [dueIn(72), dueIn(10)];
  await holdReminders(push, [deadline, other]);

  await holdReminders(push, [dueIn(96, deadline), other]);
  expect(hoursToEach()).toEqual([8, 72, 94]);
  await holdReminders(push, [dueIn(96, { ...deadline, kind: 'hearing' }), other]);
  expect([...pending.values()].at(-1).content.title).toBe('Your hearing is in 2 hours');
  await holdReminders(push, [{ ...deadline, done: true }, other]);
  expect(hoursToEach()).toEqual([8]);
  await holdReminders(push, []);
  expect(hoursToEach()).toEqual([]);
});

test('iOS is given the soonest 60, and only those are reported as held', async () => {
  const deadlines = Array.from({ length: 70 }, (_, index) =>
    dueIn(72 - index, { reminderOffsets: [120] }),
  );
  const held = await holdReminders(push, deadlines);

  expect(hoursToEach()).toEqual(
    Array.from({ length: isAndroid ? 70 : 60 }, (_, index) => index + 1),
  );
  expect(new Set(held)).toEqual(new Set(pending.keys()));
});

test('a reminder just shown still counts as held, so that a late push does not repeat it', async () => {
  const deadline = dueIn(3);
  const [id] = (await holdReminders(push, [deadline])).filter((held) => pending.has(held));
  pending.clear();

  expect(await holdReminders(push, [deadline], new Date(START + 1.5 * HOUR))).toEqual([id]);
  expect(pending.size).toBe(0);
});

test('the tap that opened the app is reported once, and so is each later one', () => {
  const tapOn = (data) => ({ notification: { request: { content: asReturned({ data }) } } });
  const [first, second] = [randomUUID(), randomUUID()];
  const onTap = jest.fn();
  lastTap = tapOn({ caseId: first });

  push.watchTaps(onTap)();
  const stop = push.watchTaps(onTap);
  taps.emit('onDidReceiveNotificationResponse', tapOn({ caseId: second }));
  taps.emit('onDidReceiveNotificationResponse', tapOn({ about: 'something else' }));
  stop();

  expect(onTap.mock.calls).toEqual([[first], [second]]);
});

test('permission is asked for, read as the user left it, and followed by a token', async () => {
  expect(await push.askPermission()).toBe(true);
  expect(await push.register()).toBe('platform-token');
  permission = { status: 'denied', granted: isAndroid };
  expect(await push.isAllowed()).toBe(false);
});

test("on Android, switching off the reminders' channel counts as a refusal", async () => {
  permission = { status: 'granted' };
  expect(await push.isAllowed()).toBe(true);

  await push.askPermission();
  const { AndroidImportance } = require('expo-notifications');
  for (const channel of channels.values()) channel.importance = AndroidImportance.NONE;
  expect(await push.isAllowed()).toBe(!isAndroid);
  expect(await push.askPermission()).toBe(!isAndroid);
});

test('Android sets its reminders again once after each launch', async () => {
  const deadlines = [dueIn(72)];
  await holdReminders(push, deadlines);
  const relaunched = require('./devicePush').createDevicePush();
  const countSetAgain = async () => {
    const before = [...pending.values()];
    await holdReminders(relaunched, deadlines);
    return [...pending.values()].filter((one) => !before.includes(one)).length;
  };

  expect(await countSetAgain()).toBe(isAndroid ? 2 : 0);
  expect(await countSetAgain()).toBe(0);
  expect(hoursToEach()).toEqual([48, 70]);
});

test('only Android 14 asks for exact times, and then sets its reminders again', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const { askForExactTimes } = require('./devicePush').createDevicePush();
  expect(Boolean(askForExactTimes)).toBe(isAndroid);

  await holdReminders(push, [dueIn(72)]);
  const before = [...pending.values()];
  Linking.sendIntent.mockResolvedValue();
  AppState.addEventListener.mockImplementation((_, onChange) => {
    setImmediate(onChange, 'active');
    return { remove: jest.fn() };
  });
  await askForExactTimes?.();

  expect(hoursToEach()).toEqual([48, 70]);
  expect([...pending.values()].some((one) => before.includes(one))).toBe(!isAndroid);
});
