import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';
import { useScreenScroll, type ScrollingScreenProps } from './useScreenScroll';

type ListScreenProps<Item> = ScrollingScreenProps & {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown when there are no items: an empty, loading or error state. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** Shown above the items. */
  children?: ReactNode;
  /** Shown below the items. */
  after?: ReactNode;
};

/** A screen around a virtualized list. */
export const ListScreen = <Item extends { id: string }>({
  items,
  renderItem,
  empty,
  onEndReached,
  children,
  after,
  ...screen
}: ListScreenProps<Item>) => {
  const scroll = useScreenScroll(screen);
  return (
    <ScreenFrame statusBarFill={screen.hero ? 'deepTeal' : undefined} {...screen}>
      <FlatList
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <>
            <View style={styles.top}>{screen.hero}</View>
            {children ? <View style={styles.row}>{children}</View> : null}
          </>
        }
        ListEmptyComponent={<View style={styles.row}>{empty}</View>}
        ListFooterComponent={after ? <View style={styles.row}>{after}</View> : null}
        onEndReached={onEndReached}
        {...scroll}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  top: { paddingBottom: SPACE.gutter },
  row: { gap: SPACE.lg, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
