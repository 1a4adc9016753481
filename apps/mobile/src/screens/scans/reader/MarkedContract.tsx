import type { ContractText, Flag, Scan } from '@evenhand/api';
import { useMemo, useState, type ReactNode } from 'react';
import { Notice, ScreenFrame } from '../../../components';
import { nameFewPages } from '../../capture/nameFewPages';
import { FlagSheet } from '../flags/FlagSheet';
import { AnchoredList } from './AnchoredList';
import { ContractBlock } from './ContractBlock';
import { blocksOf } from './contractBlocks';
import { PassageStepper } from './PassageStepper';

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
  const unread = scan.unreadPages.map((index) => index + 1);

  return (
    <ScreenFrame
      header={header}
      footer={
        <>
          {unread.length > 0 && (
            <Notice tone="amber" title={`${nameFewPages(unread)} could not be read`} />
          )}
          <PassageStepper blocks={blocks} current={current} start={start} onJump={onJump} />
        </>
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
