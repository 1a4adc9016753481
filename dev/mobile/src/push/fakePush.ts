import type { Reminder } from '@evenhand/api';
import type { PushGateway } from '@evenhand/mobile/src/services/pushGateway';

// The server takes two sessions with one token for one phone.
const TOKEN = `fake-push-token-${Math.random()}`;

const tapListeners = new Set<(caseId: string) => void>();

/** The global `fakePush`, for the debugger's console and the browser tests. */
const phone = {
  isAllowed: true,
  /** The case whose reminder was tapped to open the app. */
  openedFor: null as string | null,
  calls: [] as string[],
  scheduled: [] as Reminder[],
  tap: (caseId: string) => tapListeners.forEach((listener) => listener(caseId)),
};
Object.assign(globalThis, { fakePush: phone });

export const fakePush: PushGateway = {
  capacity: 60,
  isAllowed: async () => phone.isAllowed,
  askPermission: async () => phone.isAllowed,
  listScheduled: async () => phone.scheduled,

  register: async () => {
    phone.calls.push('register');
    return TOKEN;
  },

  schedule: async (deadlineId, at, content) => {
    phone.calls.push(`schedule ${deadlineId} ${at}`);
    if (new Date(at) > new Date())
      phone.scheduled = [...phone.scheduled, { ...content, deadlineId, at }];
  },

  cancel: async (deadlineId) => {
    phone.calls.push(`cancel ${deadlineId}`);
    phone.scheduled = phone.scheduled.filter((reminder) => reminder.deadlineId !== deadlineId);
  },

  watchTaps: (onTap) => {
    if (phone.openedFor) onTap(phone.openedFor);
    phone.openedFor = null;
    tapListeners.add(onTap);
    return () => void tapListeners.delete(onTap);
  },
};
