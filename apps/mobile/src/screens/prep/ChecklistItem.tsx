import type { PrepItem } from '@evenhand/api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Icon, TickBox, Touchable } from '../../components';
import { SPACE } from '../../constants/theme';
import { ActionButton } from './ActionButton';
import { usePack } from './PackProvider';
import { SourceLine } from './SourceLine';
import { usePackEdits } from './usePackEdits';

type ChecklistItemProps = {
  item: PrepItem;
  /** The first in its section still to do. It opens by itself, so that ticking walks down the list. */
  isUpNext: boolean;
  onEdit: () => void;
};

export const ChecklistItem = ({ item, isUpNext, onEdit }: ChecklistItemProps) => {
  const { tick } = usePackEdits();
  const isNextStep = usePack().pack.nextStep?.itemId === item.id;
  const [wasOpened, setWasOpened] = useState<boolean>();
  const isOpen = !item.own && (wasOpened ?? (isUpNext || isNextStep));
  const fold = isOpen ? 'chevron-up' : 'chevron-down';

  const setDone = (done: boolean) => {
    setWasOpened(undefined);
    void tick(item, done);
  };

  return (
    <View style={styles.item}>
      <TickBox labelHidden label={item.text} value={item.done} onChange={setDone} />
      <View style={styles.content}>
        <Touchable
          aria-expanded={item.own ? undefined : isOpen}
          onPress={item.own ? onEdit : () => setWasOpened(!isOpen)}
          style={styles.summary}
        >
          <Column gap="xs" fill>
            {isNextStep && (
              <AppText variant="overline" color="brand">
                Next step
              </AppText>
            )}
            <AppText variant="rowTitle" color={item.done ? 'faint' : 'ink'}>
              {item.text}
            </AppText>
            {!isOpen && !item.done && <SourceLine confirmWithClerk={item.confirmWithClerk} />}
          </Column>
          <Icon name={item.own ? 'create-outline' : fold} size={18} color="faint" />
        </Touchable>
        {isOpen && (
          <Column gap="sm" style={styles.details}>
            <AppText color="soft">{item.reason}</AppText>
            <SourceLine {...item} />
            <ActionButton of={item} />
          </Column>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  content: { flex: 1 },
  summary: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.md },
  details: { marginTop: -SPACE.xs, paddingBottom: SPACE.md },
});
