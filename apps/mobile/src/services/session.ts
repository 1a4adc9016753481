import type { Profile } from '@evenhand/api';
import type { QueryClient } from '@tanstack/react-query';
import { NO_SESSION, useSessionStore, type SessionState } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { hasErrorCode } from '../utils/errors';
import type { Api } from './api';
import { PROFILE_KEY } from './queryCache';
import type { TokenStore } from './services';

type SessionOptions = {
  api: Api;
  queryClient: QueryClient;
  tokenStore: TokenStore;
  wipe: () => Promise<void>;
};

export const createSession = ({ api, queryClient, tokenStore, wipe }: SessionOptions) => {
  const save = (session: SessionState) => {
    tokenStore.write(JSON.stringify(session));
    useSessionStore.setState(session);
  };

  // A session that cannot be read leaves only the stored profile to say whose data this is.
  const findOwner = () =>
    useSessionStore.getState().userId ?? queryClient.getQueryData<Profile>(PROFILE_KEY)?.userId;

  const end = async () => {
    save(NO_SESSION);
    await wipe();
  };

  const endAsDeleted = async () => {
    await end();
    showToast('Your account was deleted');
  };

  return {
    restore: () => {
      const saved = tokenStore.read();
      useSessionStore.setState(saved ? (JSON.parse(saved) as SessionState) : NO_SESSION);
    },

    start: async (token: string) => {
      // The token stays unpublished until we know whose it is, so that no queued edit is sent as another user.
      const profile = await api.profile.readWithToken(token);
      if (profile.userId !== findOwner()) await wipe();
      queryClient.setQueryData(PROFILE_KEY, profile);
      save({ ...NO_SESSION, token, userId: profile.userId });
    },

    /** Keeps the phone's data for when the same user signs in again. */
    expire: () => {
      const { token, userId } = useSessionStore.getState();
      save({ token: null, userId, expiredToken: token });
    },

    /** Wipes what an expired session left, if the server says that its account is deleted. */
    checkExpired: async (token: string) => {
      const refusal = await api.profile.readWithToken(token).catch((error: unknown) => error);
      const isStillExpired = token === useSessionStore.getState().expiredToken;
      if (isStillExpired && hasErrorCode(refusal, 'account_deleted')) await endAsDeleted();
    },

    end,
    endAsDeleted,
  };
};
