import { profileSchema, type ProfileInput, type PushRegistration } from '@evenhand/api';
import { z } from 'zod';
import type { Http } from './http';

export const createProfileApi = (http: Http) => ({
  read: () => http.get('/profile', profileSchema),
  readWithToken: (token: string) =>
    http.get('/profile', profileSchema, { headers: { Authorization: `Bearer ${token}` } }),
  save: (input: ProfileInput) => http.put('/profile', profileSchema, input),
  registerForPush: (registration: PushRegistration) =>
    http.put('/profile/push-token', z.unknown(), registration),
});
