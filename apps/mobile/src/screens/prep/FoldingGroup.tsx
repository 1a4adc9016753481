import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconTile, MenuGroup, TitleBlock, Touchable, type IconName } from '../../components';
import { SPACE, type Tone } from '../../constants/theme';

type FoldingGroupProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  startsOpen?: boolean;
  /** The rows under the heading. */
  children: ReactNode;
};

export const FoldingGroup = ({
  icon,
  tone,
  startsOpen = false,
  children,
  ...text
}: FoldingGroupProps) => {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <MenuGroup>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <TitleBlock variant="cardTitle" {...text} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="faint" />
      </Touchable>
      {isOpen && children}
    </MenuGroup>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
});
