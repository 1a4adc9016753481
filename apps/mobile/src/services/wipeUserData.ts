import type { QueryClient } from '@tanstack/react-query';
import type { Services } from './services';
import type { Sync } from './sync/createSync';

type Holders = Services & { queryClient: QueryClient; sync: Sync };

/** One entry for each place on the phone that holds something of the user's. */
const WIPES: ((holders: Holders) => unknown)[] = [
  ({ queryClient }) => queryClient.clear(),
  ({ sync }) => sync.clear(),
  ({ sharing }) => sharing.forgetFiles(),
];

/** A wipe that fails stops neither the others nor the next sign-in, which tries it again. */
export const wipeUserData = async (holders: Holders) => {
  const outcomes = await Promise.allSettled(
    WIPES.map((wipe) => Promise.resolve(holders).then(wipe)),
  );
  for (const outcome of outcomes) {
    if (outcome.status === 'rejected') console.warn('Some data was not wiped', outcome.reason);
  }
};
