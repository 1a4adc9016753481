import type { Exhibit, ProofPoint } from '@evenhand/api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Column, MenuGroup } from '../../components';
import { SPACE } from '../../constants/theme';
import { ClauseChoices } from './ClauseChoices';
import { EntrySheet } from './EntrySheet';
import { NumberedRow } from './NumberedRow';
import { usePack } from './PackProvider';

type ProofPointGroupProps = {
  point: Pick<ProofPoint, 'id' | 'text' | 'examples' | 'gap'>;
  exhibits: Exhibit[];
};

/** One thing to be shown, with the exhibits that show it. */
export const ProofPointGroup = ({ point, exhibits }: ProofPointGroupProps) => {
  const { file } = usePack();
  const [edited, setEdited] = useState<Exhibit | 'new'>();
  const exhibit = edited === 'new' ? undefined : edited;

  return (
    <>
      <MenuGroup>
        <Column gap="xs" style={styles.point}>
          <AppText variant="cardTitle">{point.text}</AppText>
          <AppText color="soft">{point.examples}</AppText>
          {point.gap && <Badge label="Gap: no exhibit yet" tone="amber" />}
        </Column>
        {exhibits.map((one) => (
          <NumberedRow
            key={one.entryId}
            number={one.number}
            label={`Exhibit ${one.number}: ${one.text}`}
            onPress={() => setEdited(one)}
          >
            <AppText>{one.text}</AppText>
          </NumberedRow>
        ))}
        <Button
          label="Add exhibit"
          aria-label={`Add exhibit: ${point.text}`}
          icon="add"
          kind="text"
          onPress={() => setEdited('new')}
        />
      </MenuGroup>
      {edited && (
        <EntrySheet
          title={exhibit ? `Exhibit ${exhibit.number}` : 'New exhibit'}
          hint="Name one paper, photo or message, with its date."
          kind="exhibit"
          target={point.id}
          entryId={exhibit?.entryId ?? null}
          text={exhibit?.text ?? null}
          onClose={() => setEdited(undefined)}
        >
          {(setText) => <ClauseChoices caseId={file.case.id} onChoose={setText} />}
        </EntrySheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ point: { padding: SPACE.lg } });
