import { Fragment, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../../components';
import { SPACE } from '../../../constants/theme';
import type { Block } from './contractBlocks';

const ROWS_ABOVE = 60;
const ROWS_BELOW = 24;
/** Keeps a clause's heading in sight above its passage. */
const LEAD_IN = 76;

type AnchoredListProps = {
  blocks: Block[];
  /** The index of the row to open at. Give the list a new key when it changes. */
  anchor: number;
  renderBlock: (block: Block) => ReactElement;
  onJump: (start: number) => void;
};

/**
 * A virtualized list can only guess where a far row is, and lands screens away from it. So this one
 * begins at that row, and draws the rows just before it in its header, whose height is exact.
 */
export const AnchoredList = ({ blocks, anchor, renderBlock, onJump }: AnchoredListProps) => {
  const list = useRef<FlatList<Block>>(null);
  const [isPlaced, setIsPlaced] = useState(anchor === 0);
  const first = Math.max(0, anchor - ROWS_ABOVE);
  const topBlock = blocks[first];

  const scrollPastHeader = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (isPlaced) return;
    // On a phone, layout is reported before the rows that it measured can be scrolled to.
    requestAnimationFrame(() => {
      list.current?.scrollToOffset({
        offset: Math.max(0, layout.height - LEAD_IN),
        animated: false,
      });
      setIsPlaced(true);
    });
  };

  return (
    <FlatList
      ref={list}
      data={blocks.slice(anchor)}
      keyExtractor={({ start }) => String(start)}
      renderItem={({ item }) => renderBlock(item)}
      initialNumToRender={ROWS_BELOW}
      windowSize={7}
      tabIndex={0}
      style={{ opacity: isPlaced ? 1 : 0 }}
      ListHeaderComponent={
        <View onLayout={scrollPastHeader} style={{ paddingTop: SPACE.gutter }}>
          {first > 0 && topBlock && (
            <Button
              label="Show earlier text"
              kind="text"
              icon="arrow-up"
              onPress={() => onJump(topBlock.start)}
            />
          )}
          {blocks.slice(first, anchor).map((block) => (
            <Fragment key={block.start}>{renderBlock(block)}</Fragment>
          ))}
        </View>
      }
    />
  );
};
