import { Notice, SwitchRow } from '../../components';
import { useServices } from '../../services/useServices';
import { useNotifications } from './useNotifications';

export const NotificationSwitch = () => {
  const { openSettings } = useServices();
  const { status, turnOn, turnOff } = useNotifications();
  const isBlocked = status === 'denied';
  const allow = isBlocked ? openSettings : turnOn;
  return (
    <SwitchRow
      icon="notifications-outline"
      label="Notifications"
      caption={isBlocked ? "Blocked in the phone's settings" : 'Reminders before your deadlines'}
      value={status === 'on'}
      onChange={(on) => (on ? allow() : turnOff())}
    />
  );
};

/** Draws nothing unless the phone has refused us notifications. */
export const NotificationsDeniedNotice = () => {
  const { openSettings } = useServices();
  if (useNotifications().status !== 'denied') return null;
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      title="Notifications are blocked"
      message="Until you allow them, reminders show only inside Evenhand, above your cases."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
};
