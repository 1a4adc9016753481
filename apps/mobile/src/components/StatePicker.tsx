import { isSupportedState, STATE_CODES, STATE_NAMES, type StateCode } from '@evenhand/api';
import { PickList, type PickListProps } from './PickList';

const STATE_OPTIONS = STATE_CODES.map((code) => ({
  value: code,
  label: STATE_NAMES[code],
  badge: isSupportedState(code) ? 'Full support' : undefined,
}));

type StatePickerProps = Omit<PickListProps<StateCode>, 'options' | 'label'> & { label?: string };

export const StatePicker = ({ label = 'State', ...list }: StatePickerProps) => (
  <PickList
    label={label}
    icon="location-outline"
    placeholder="Choose a state"
    options={STATE_OPTIONS}
    {...list}
  />
);
