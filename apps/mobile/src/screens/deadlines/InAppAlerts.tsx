import { Notice } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { arrivedRemindersOf } from '../../services/reminders/holdReminders';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useNotificationStore } from '../../stores/notificationStore';
import { useNow } from '../../utils/useNow';
import { describeDue, zoneOf } from './courtDates';
import { useNotifications } from './useNotifications';

/** Stands in for notifications while they cannot be shown. An alert stays until it is opened. */
export const InAppAlerts = ({ files }: { files: CaseFile[] }) => {
  const navigation = useAppNavigation();
  const now = useNow();
  const { status } = useNotifications();
  const seen = useNotificationStore((store) => store.seenReminders);
  if (status !== 'denied' && status !== 'off') return null;

  const alerts = files.flatMap((file) =>
    file.deadlines.flatMap((deadline) =>
      arrivedRemindersOf(deadline, now)
        .slice(-1)
        .map(({ id }) => ({ id, deadline, of: file.case })),
    ),
  );

  const open = (reminderId: string, caseId: string) => {
    const stillShown = seen.filter((seenId) => alerts.some(({ id }) => id === seenId));
    useNotificationStore.setState({ seenReminders: [...stillShown, reminderId] });
    navigation.navigate('CaseDetail', { caseId });
  };

  return alerts
    .filter(({ id }) => !seen.includes(id))
    .map(({ id, deadline, of }) => (
      <Notice
        key={id}
        tone="amber"
        icon="notifications"
        title={`Reminder: ${deadline.title}`}
        message={`${of.title}. ${describeDue(deadline, zoneOf(of))}.`}
        action={{ label: 'Open the case', onPress: () => open(id, of.id) }}
      />
    ));
};
