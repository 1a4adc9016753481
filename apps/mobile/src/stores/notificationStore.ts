import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from '../services/phoneStorage';

type NotificationState = {
  /** The switch on Account. */
  isWanted: boolean;
  /** Ours to remember, since Android reports "denied" before the user has been asked. */
  hasAsked: boolean;
  /** The in-app alerts that the user has opened. */
  seenReminders: string[];
};

export const useNotificationStore = create(
  persist<NotificationState>(
    () => ({ isWanted: true, hasAsked: false, seenReminders: [] }),
    keptAs('notifications'),
  ),
);
