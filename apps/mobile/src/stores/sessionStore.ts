import { create } from 'zustand';

export type SessionState = {
  token: string | null;
  /** Whose data is on this phone. It outlives an expired token. */
  userId: string | null;
  /** Kept only to ask whether its account has been deleted since. */
  expiredToken: string | null;
};

export const NO_SESSION: SessionState = { token: null, userId: null, expiredToken: null };

export const useSessionStore = create<SessionState>(() => NO_SESSION);
