import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../constants/theme';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

type TickBoxProps = {
  label: string;
  caption?: string | null;
  value: boolean | undefined;
  onChange: (ticked: boolean) => void;
  disabled?: boolean;
  /** Shows the box alone, for a row that draws its own text. */
  labelHidden?: boolean;
};

export const TickBox = ({
  label,
  caption,
  value = false,
  onChange,
  disabled,
  labelHidden,
}: TickBoxProps) => (
  <Touchable
    role="checkbox"
    aria-checked={value}
    aria-label={labelHidden ? label : undefined}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Icon
      name={value ? 'checkbox' : 'square-outline'}
      size={26}
      color={value ? 'brand' : 'outline'}
    />
    {!labelHidden && <TitleBlock title={label} caption={caption} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
