import type { ContractText, Flag, Scan } from '@evenhand/api';
import { useMemo, useState, type ReactNode } from 'react';
import { AppText, Column, IconButton, Row, ScreenFrame } from '../../../components';
import { countOf } from '../../../utils/words';
import { FlagSheet } from '../flags/FlagSheet';
import { AnchoredList } from './AnchoredList';
import { ContractBlock } from './ContractBlock';
import { blocksOf } from './contractBlocks';

type MarkedContractProps = {
  scan: Scan;
  contract: ContractText;
  header: ReactNode;
  /** A place in the text, within the passage to show. */
  start?: number;
  onJump: (start: number) => void;
};

export const MarkedContract = ({
  scan,
  contract,
  header,
  start = -1,
  onJump,
}: MarkedContractProps) => {
  const [opened, setOpened] = useState<Flag | null>(null);
  const blocks = useMemo(() => blocksOf(contract, scan.flags), [contract, scan.flags]);
  const anchor = blocks.findLastIndex((block) => block.start <= start);
  const current = blocks[anchor];

  const passages = blocks.filter(({ flags }) => flags.length > 0);
  const position = passages.findIndex((passage) => passage === current) + 1;
  const previous = passages.findLast((passage) => passage.end <= start);
  const next = passages.find((passage) => passage.start > start);

  return (
    <ScreenFrame
      header={header}
      footer={
        <Row>
          <IconButton
            icon="chevron-up"
            size={44}
            label="Previous flagged passage"
            disabled={!previous}
            onPress={() => previous && onJump(previous.start)}
          />
          <Column fill>
            <AppText aria-live="polite" variant="rowTitle" align="center">
              {position > 0
                ? `Passage ${position} of ${passages.length}`
                : countOf(passages.length, 'flagged passage')}
            </AppText>
          </Column>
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
      <AnchoredList
        key={anchor}
        blocks={blocks}
        anchor={Math.max(0, anchor)}
        renderBlock={(block) => (
          <ContractBlock block={block} isCurrent={block === current} onOpen={setOpened} />
        )}
        onJump={onJump}
      />
      {opened && <FlagSheet scan={scan} flag={opened} onClose={() => setOpened(null)} />}
    </ScreenFrame>
  );
};
