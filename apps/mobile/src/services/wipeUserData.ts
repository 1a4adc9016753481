import type { QueryClient } from '@tanstack/react-query';
import { forgetFormDrafts } from '../stores/formDraftStore';
import { forgetPageDrafts } from '../stores/pageDraftStore';
import { useNotificationStore } from '../stores/notificationStore';
import type { PdfLibrary } from './pdf/pdfLibrary';
import { alignCalendar } from './reminders/calendarEvents';
import { holdReminders } from './reminders/holdReminders';
import type { Services } from './services';
import type { Sync } from './sync/createSync';

type Holders = Services & { queryClient: QueryClient; sync: Sync; pdfs: PdfLibrary };

/** One entry for each place on the phone that holds something of the user's. */
const WIPES: ((holders: Holders) => unknown)[] = [
  ({ queryClient }) => queryClient.clear(),
  ({ sync }) => sync.clear(),
  ({ push }) => holdReminders(push, []),
  ({ calendar }) => alignCalendar(calendar, []),
  () => useNotificationStore.setState({ isWanted: true, seenReminders: [] }),
  ({ sharing }) => sharing.forgetFiles(),
  ({ capture }) => capture.keepOnlyFiles([]),
  forgetPageDrafts,
  ({ pdfs }) => pdfs.keepOnly([]),
  () => forgetFormDrafts(() => true),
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
