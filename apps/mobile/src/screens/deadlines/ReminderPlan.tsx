import { REMINDER_OFFSETS, REMINDER_WAITS, reminderTimeOf, type Deadline } from '@evenhand/api';
import { Column, Notice } from '../../components';
import { useNow } from '../../utils/useNow';
import { countOf } from '../../utils/words';
import { describeDue } from './courtDates';
import { NotificationsDeniedNotice } from './NotificationSettings';
import { useNotifications } from './useNotifications';

type ReminderPlanProps = Pick<Deadline, 'dueAt' | 'reminderOffsets'> & { zone: string };

/** Says which of the chosen reminders will fire, and when. */
export const ReminderPlan = ({ dueAt, reminderOffsets, zone }: ReminderPlanProps) => {
  const now = useNow();
  const { status, turnOn } = useNotifications();
  const chosen = REMINDER_OFFSETS.filter((offset) => reminderOffsets.includes(offset)).map(
    (offset) => ({ wait: REMINDER_WAITS[offset], at: reminderTimeOf(dueAt, offset) }),
  );
  if (chosen.length === 0) return null;

  const coming = chosen.filter(({ at }) => at > now);
  const lines = [
    ...coming.map(({ at }) => describeDue({ dueAt: at.toISOString() }, zone)),
    ...chosen
      .filter(({ at }) => at <= now)
      .map(({ wait }) => `Skipped: ${wait} before has already passed`),
  ];

  return (
    <Column gap="sm">
      <Notice
        tone={coming.length > 0 ? 'brand' : 'amber'}
        icon="notifications-outline"
        title={`${coming.length > 0 ? countOf(coming.length, 'reminder') : 'No reminder'} will be sent`}
        message={lines.join('\n')}
      />
      <NotificationsDeniedNotice />
      {status === 'off' && (
        <Notice
          tone="amber"
          icon="notifications-off"
          message="Notifications are off, so reminders show only inside Evenhand."
          action={{ label: 'Turn on', onPress: turnOn }}
        />
      )}
    </Column>
  );
};
