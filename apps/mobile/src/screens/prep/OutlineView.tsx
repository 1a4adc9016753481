import type { OutlineLine } from '@evenhand/api';
import { useState } from 'react';
import { AppText, Card, MenuGroup, ProgressBar } from '../../components';
import { countOf } from '../../utils/words';
import { EntrySheet } from './EntrySheet';
import { NumberedRow } from './NumberedRow';
import { usePack } from './PackProvider';

const TARGET_SECONDS = 120;

export const OutlineView = () => {
  const { lines, speakingSeconds } = usePack().pack.outline;
  const [edited, setEdited] = useState<OutlineLine>();
  const isLong = speakingSeconds > TARGET_SECONDS;

  return (
    <>
      <Card>
        <AppText variant="cardTitle">
          About {countOf(speakingSeconds, 'second')} of your two minutes
        </AppText>
        <ProgressBar
          label="Speaking time"
          value={speakingSeconds}
          max={TARGET_SECONDS}
          tone={isLong ? 'amber' : 'brand'}
        />
        <AppText color="soft">
          {isLong
            ? 'This runs past two minutes. Cut whatever is not a date, an amount or an exhibit.'
            : 'This is what you will say when it is your turn. Tap a line to put it in your own words.'}
        </AppText>
      </Card>
      <MenuGroup>
        {lines.map((line, index) => (
          <NumberedRow
            key={line.id}
            number={index + 1}
            label={`${line.prompt}: ${line.text ?? line.hint}`}
            onPress={() => setEdited(line)}
          >
            <AppText variant="rowTitle">{line.prompt}</AppText>
            <AppText variant={line.text ? 'lead' : 'caption'} color={line.text ? 'ink' : 'faint'}>
              {line.text ?? line.hint}
            </AppText>
          </NumberedRow>
        ))}
      </MenuGroup>
      {edited && (
        <EntrySheet
          title={edited.prompt}
          hint={edited.hint}
          kind="outline"
          target={edited.id}
          entryId={edited.entryId}
          text={edited.text}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};
