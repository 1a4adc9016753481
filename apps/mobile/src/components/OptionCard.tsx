import type { ReactNode } from 'react';
import { makeStyles, RADIUS, SPACE, usePalette, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

const WASH_ALPHA = '0D';

type OptionCardProps = {
  title: string;
  caption?: string | null;
  icon?: IconName;
  tone?: Tone;
  selected: boolean;
  disabled?: boolean;
  onPress: () => unknown;
  /** A badge or note under the caption. It keeps its contrast when the option is disabled. */
  children?: ReactNode;
};

export const OptionCard = ({
  title,
  caption,
  icon,
  tone = 'brand',
  selected,
  disabled,
  onPress,
  children,
}: OptionCardProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const idleMark = disabled ? 'lock-closed-outline' : 'ellipse-outline';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.card,
        selected && { borderColor: palette[tone], backgroundColor: palette[tone] + WASH_ALPHA },
        disabled && styles.disabled,
      ]}
    >
      {icon && <IconTile icon={icon} tone={disabled ? 'neutral' : tone} round />}
      <Column gap="xs" fill>
        <Row>
          <TitleBlock title={title} caption={caption} color={disabled ? 'faint' : 'ink'} />
        </Row>
        {children}
      </Column>
      <Icon
        name={selected ? 'checkmark-circle' : idleMark}
        size={22}
        color={selected ? tone : 'outline'}
      />
    </Touchable>
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  disabled: { opacity: 1, backgroundColor: palette.canvas },
}));
