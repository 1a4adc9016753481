import type { ContractText, Flag, Scan } from '@evenhand/api';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppText, IconButton, Row, ScreenFrame } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { countOf } from '../../../utils/words';
import { FlagSheet } from '../flags/FlagSheet';
import { ContractBlock } from './ContractBlock';
import { blocksOf, type Block } from './contractBlocks';

/** Keeps a clause's heading in sight above its passage. */
const LEAD_IN = 96;

type MarkedContractProps = {
  scan: Scan;
  contract: ContractText;
  header: ReactNode;
  /** A new object scrolls to its place again, even if that is the same one. */
  place: { start?: number };
  onJump: (start: number) => void;
};

export const MarkedContract = ({ scan, contract, header, place, onJump }: MarkedContractProps) => {
  const list = useRef<FlashListRef<Block>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [opened, setOpened] = useState<Flag | null>(null);
  const blocks = useMemo(() => blocksOf(contract, scan.flags), [contract, scan.flags]);

  const { start = -1 } = place;
  const passages = blocks.filter(({ flags }) => flags.length > 0);
  const position = passages.findLastIndex((passage) => passage.start <= start);
  const index = blocks.findIndex((block) => block === passages[position]);
  const [previous, next] = [passages[position - 1], passages[position + 1]];

  useEffect(() => {
    if (isLaidOut && index >= 0) void list.current?.scrollToIndex({ index, viewOffset: -LEAD_IN });
  }, [isLaidOut, index, place]);

  return (
    <ScreenFrame
      header={header}
      footer={
        <Row justify="space-between">
          <IconButton
            icon="chevron-up"
            size={44}
            label="Previous flagged passage"
            disabled={!previous}
            onPress={() => previous && onJump(previous.start)}
          />
          <AppText aria-live="polite" variant="rowTitle" align="center" style={{ flex: 1 }}>
            {position < 0
              ? countOf(passages.length, 'flagged passage')
              : `Passage ${position + 1} of ${passages.length}`}
          </AppText>
          <IconButton
            icon="chevron-down"
            size={44}
            label="Next flagged passage"
            disabled={!next}
            onPress={() => next && onJump(next.start)}
          />
        </Row>
      }
    >
      <FlashList
        ref={list}
        data={blocks}
        keyExtractor={(block) => String(block.start)}
        getItemType={({ flags }) => (flags.length > 0 ? 'passage' : 'paragraph')}
        renderItem={(row) => (
          <ContractBlock block={row.item} isCurrent={row.index === index} onOpen={setOpened} />
        )}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={{ paddingVertical: SPACE.gutter }}
      />
      {opened && <FlagSheet scan={scan} flag={opened} onClose={() => setOpened(null)} />}
    </ScreenFrame>
  );
};
