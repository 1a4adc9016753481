import type { PrepItem } from '@evenhand/api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Icon, TickBox, Touchable } from '../../components';
import { SPACE } from '../../constants/theme';
import { ActionButton } from './ActionButton';
import { usePack } from './PackProvider';
import { SourceLine } from './SourceLine';
import { usePackEdits } from './usePackEdits';

type ChecklistItemProps = { item: PrepItem; onEdit: () => void };

/** Shows the start of its reason, and opens to the rest and its source. The next step starts open. */
export const ChecklistItem = ({ item, onEdit }: ChecklistItemProps) => {
  const { tick } = usePackEdits();
  const isNext = usePack().pack.nextStep?.itemId === item.id;
  const [wasOpened, setWasOpened] = useState<boolean>();
  const isOpen = wasOpened ?? isNext;
  const fold = isOpen ? 'chevron-up' : 'chevron-down';

  return (
    <View style={styles.item}>
      <TickBox
        labelHidden
        label={item.text}
        value={item.done}
        onChange={(done) => tick(item, done)}
      />
      <View style={styles.content}>
        <Touchable
          aria-expanded={item.own ? undefined : isOpen}
          onPress={item.own ? onEdit : () => setWasOpened(!isOpen)}
          style={styles.summary}
        >
          <Column gap="xs" fill>
            {isNext && (
              <AppText variant="overline" color="brand">
                Next step
              </AppText>
            )}
            <AppText variant="rowTitle" color={item.done ? 'faint' : 'ink'}>
              {item.text}
            </AppText>
            {item.reason && (isOpen || !item.done) ? (
              <AppText color="soft" numberOfLines={isOpen ? undefined : 2}>
                {item.reason}
              </AppText>
            ) : null}
            <SourceLine
              citation={isOpen ? item.citation : undefined}
              confirmWithClerk={item.confirmWithClerk && (isOpen || !item.done)}
            />
          </Column>
          <Icon name={item.own ? 'create-outline' : fold} size={18} color="faint" />
        </Touchable>
        {(isOpen || !item.done) && <ActionButton of={item} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  content: { flex: 1 },
  summary: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.md },
});
