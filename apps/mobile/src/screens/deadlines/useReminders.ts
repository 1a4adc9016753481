import { MOST_HELD_REMINDERS, remindersOf, type Deadline } from '@evenhand/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { alignCalendar } from '../../services/reminders/calendarEvents';
import { holdReminders } from '../../services/reminders/holdReminders';
import { useDeadlines } from '../../services/sync/useRecords';
import { useServices } from '../../services/useServices';
import { showFailureToast } from '../../stores/toastStore';
import { takeTurns } from '../../utils/takeTurns';
import { useIsOnline } from '../../utils/useIsOnline';
import { useNow } from '../../utils/useNow';
import { useNotifications } from './useNotifications';

const reportInTurn = takeTurns();

/** Runs again each minute, which refills the phone's notifications and retries what failed. */
const useScheduledReminders = (deadlines: Deadline[] | undefined) => {
  const { api, push } = useServices();
  const { status, turnOn } = useNotifications();
  const isOnline = useIsOnline();
  const now = useNow();
  const lastReport = useRef('');
  const isOn = status === 'on';
  const { data: token } = useQuery({
    queryKey: ['push-token'],
    queryFn: push.register,
    enabled: isOn,
  });

  const needsPermission =
    status === 'unasked' && deadlines?.some((deadline) => remindersOf(deadline, now).length > 0);
  useEffect(() => {
    if (needsPermission) void turnOn();
  }, [needsPermission, turnOn]);

  useEffect(() => {
    if (!deadlines || status === 'loading') return;
    const report = async (held: string[]) => {
      const registration = {
        pushToken: (isOn && token) || null,
        heldReminders: held.slice(0, MOST_HELD_REMINDERS),
      };
      if (!isOnline || JSON.stringify(registration) === lastReport.current) return;
      await api.profile.registerForPush(registration);
      lastReport.current = JSON.stringify(registration);
    };
    holdReminders(push, isOn ? deadlines : [])
      .then((held) => reportInTurn(() => report(held)))
      .catch((error: unknown) => console.warn('Reminders will be set again in a minute', error));
  }, [api, push, deadlines, status, isOn, token, isOnline, now]);
};

const useAlignedCalendar = (deadlines: Deadline[] | undefined) => {
  const { calendar } = useServices();
  const hasWarned = useRef(false);

  useEffect(() => {
    if (!deadlines) return;
    alignCalendar(calendar, deadlines).catch(() => {
      if (!hasWarned.current)
        showFailureToast(
          'Your calendar may show an old date. Check that Evenhand can still use it.',
        );
      hasWarned.current = true;
    });
  }, [calendar, deadlines]);
};

/** Keeps notifications and calendar events in step with the deadlines, however those change. */
export const useReminders = () => {
  const navigation = useAppNavigation();
  const { push } = useServices();
  const { data: deadlines } = useDeadlines();

  useScheduledReminders(deadlines);
  useAlignedCalendar(deadlines);
  useEffect(
    () => push.watchTaps((caseId) => navigation.navigate('CaseDetail', { caseId })),
    [push, navigation],
  );
};
