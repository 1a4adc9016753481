import { useMutation } from '@tanstack/react-query';
import { Column, MenuGroup, Notice, SwitchRow } from '../../components';
import { useServices } from '../../services/useServices';

type CalendarSwitchProps = { value: boolean; onChange: (on: boolean) => void };

export const CalendarSwitch = ({ value, onChange }: CalendarSwitchProps) => {
  const { calendar, openSettings } = useServices();
  const asking = useMutation({
    mutationFn: calendar.askPermission,
    onSuccess: (allowed) => onChange(allowed),
  });

  return (
    <Column gap="sm">
      {(asking.data === false || asking.isError) && (
        <Notice
          tone="amber"
          title="Calendar access is off"
          message="You can still save this deadline and get its reminders. To add it to your calendar, allow access in Settings."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      <MenuGroup>
        <SwitchRow
          icon="calendar-outline"
          label="Add to calendar"
          caption="The event moves when the deadline does"
          value={value || asking.isPending}
          onChange={(on) => (on ? asking.mutate() : onChange(false))}
        />
      </MenuGroup>
    </Column>
  );
};
