import { randomUUID } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { profileOf, startLoopbackServer } from './test/loopbackServer';

const EMPTY_LISTS = ['deadlines', 'prep-entries', 'scans', 'documents', 'chat'];

const mockKeychain = new Map();
let mockLastTap = null;

jest.mock('expo/src/launch/registerRootComponent', () => jest.fn());
jest.mock('expo-constants', () => ({ expoConfig: {}, ExecutionEnvironment: {} }));
jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: (key, value) => mockKeychain.set(key, value),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied' }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => mockLastTap,
  clearLastNotificationResponse: () => (mockLastTap = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

configure({ asyncUtilTimeout: 30_000 });

// Until a sign-out clears it, the cache has five-minute timers, which Jest in band would wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, delay) => setTimeout(work, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const profile = profileOf('ana');
const entitlement = { pro: false, expiresAt: null, documentCredits: 0 };
const cases = [];
let server;

beforeAll(async () => {
  server = await startLoopbackServer({
    'POST /auth/request-code': () => ({}),
    'POST /auth/verify': ({ body }) =>
      body.code === '123456' ? { token: 'ana-token' } : new AppError('wrong_code'),
    'POST /auth/sign-out': () => ({}),
    'GET /profile': () => profile,
    'PUT /profile': ({ body }) => Object.assign(profile, body),
    'GET /service-info': () => ({ usesLanguageModel: false }),
    ...Object.fromEntries(EMPTY_LISTS.map((list) => [`GET /${list}`, () => []])),
    'GET /cases': () => cases,
    'PUT /profile/push-token': () => ({}),
    'GET /entitlement': () => entitlement,
    'GET /billing/offers': () => [
      { productId: 'pro_monthly', name: 'Pro monthly', priceCents: 999, period: 'month' },
    ],
    'POST /billing/checkout': () => ({ url: 'https://pay.example.com' }),
  });
  Constants.expoConfig.extra = { apiUrl: server.url };
  require('./index');
});

afterAll(() => server.stop());

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const keychainText = () => [...mockKeychain.values()].join();

test('the release app signs in, opens each tab, buys Pro, starts from a reminder and signs out', async () => {
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);

  await press(/I understand and accept/, 'checkbox');
  await press('Sign in with email');
  await type('Email', ' Ana@Example.com ');
  await press('Send code');
  await type('Six-digit code', '000000');
  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
  await type('Six-digit code', '123 456');

  await press('Continue');
  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(keychainText()).toContain('ana-token');
  await type('Your name', 'Ana Reyes');
  await press(/^State,/);
  await press(/Texas/, 'radio');
  await press('Continue');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  for (const tab of [/Scan/, /Assistant/, /Account/]) await press(tab, 'tab');
  await press(/1 of 3 free scans used/);
  jest.spyOn(Linking, 'openURL').mockImplementation(async () => (entitlement.pro = true));
  await press('Get Pro for $9.99 a month');
  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();

  screen.unmount();
  const [id, at] = [randomUUID(), profile.createdAt];
  cases.push({ id, title: 'Deposit', type: 'other', state: 'TX', createdAt: at, updatedAt: at });
  mockLastTap = { notification: { request: { content: { data: { caseId: id } } } } };
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Edit case' })).toBeOnTheScreen();
  await press('Back');

  await press(/Account/, 'tab');
  await press('Sign out');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(await screen.findByText('Sign in with email')).toBeOnTheScreen();
  expect(keychainText()).not.toContain('ana-token');
});
