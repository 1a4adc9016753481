import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { TitleBlock } from './TitleBlock';

type ActionCardProps = {
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => unknown;
  tone?: Tone;
  disabled?: boolean;
  /** Puts the tile above the text, for cards that share a row. */
  stacked?: boolean;
};

export const ActionCard = ({ icon, title, caption, tone, stacked, ...card }: ActionCardProps) => {
  const tile = <IconTile icon={icon} size={48} tone={tone} />;
  const text = <TitleBlock title={title} caption={caption} />;
  return stacked ? (
    <Card style={styles.stacked} {...card}>
      {tile}
      <Row>{text}</Row>
    </Card>
  ) : (
    <Card {...card}>
      <Row>
        {tile}
        {text}
        <Icon name="chevron-forward" size={18} color="faint" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ stacked: { flex: 1 } });
