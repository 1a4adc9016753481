import { AppText, Column, IconButton, Row } from '../../../components';
import { countOf } from '../../../utils/words';
import type { Block } from './contractBlocks';

type PassageStepperProps = {
  blocks: Block[];
  current?: Block;
  start: number;
  onJump: (start: number) => void;
};

export const PassageStepper = ({ blocks, current, start, onJump }: PassageStepperProps) => {
  const passages = blocks.filter(({ flags }) => flags.length > 0);
  if (passages.length === 0) {
    return (
      <AppText variant="rowTitle" align="center">
        No flagged passages
      </AppText>
    );
  }

  const position = passages.findIndex((passage) => passage === current) + 1;
  const previous = passages.findLast((passage) => passage.end <= start);
  const next = passages.find((passage) => passage.start > start);
  return (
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
  );
};
