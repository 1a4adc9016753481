import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SHADOW, SPACE, usePalette, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

type RowCardProps = {
  title: string;
  /** Cuts short a title that has no limit of its own. */
  titleLines?: number;
  caption?: string | null;
  icon?: IconName;
  /** A colored edge, as on a date row. */
  stripe?: Tone;
  /** Sit under the caption, where a long title cannot squeeze them. */
  badges?: ReactNode;
  /** Buttons of their own, in place of the chevron. */
  actions?: ReactNode;
  onPress?: () => unknown;
};

export const RowCard = ({
  title,
  titleLines,
  caption,
  icon,
  stripe,
  badges,
  actions,
  onPress,
}: RowCardProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: palette[stripe] }]} />}
      {icon && <Icon name={icon} size={22} />}
      <Column gap="sm" fill>
        <Row>
          <TitleBlock title={title} caption={caption} titleLines={titleLines} />
        </Row>
        {badges ? (
          <Row gap="sm" wrap>
            {badges}
          </Row>
        ) : null}
      </Column>
      {onPress && !actions && <Icon name="chevron-forward" size={18} color="faint" />}
    </>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    // Its only edge on a sheet, which has the card's color.
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: SHADOW.low,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
}));
