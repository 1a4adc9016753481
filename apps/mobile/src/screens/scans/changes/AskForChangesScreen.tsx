import { pointsFor, type Scan } from '@evenhand/api';
import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  Column,
  ListScreen,
  PlainHeader,
  Row,
  TickBox,
} from '../../../components';
import { severityOf } from '../../../constants/risk';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { verdictWith } from '../verdict';
import { WithScan } from '../WithScan';
import { ScoreShift } from './ScoreShift';

const TITLE = 'Ask for changes';
const TICKED_AT_FIRST = 3;

const ChangePicker = ({ scan }: { scan: Scan }) => {
  const navigation = useAppNavigation();
  const allIds = scan.flags.map(({ id }) => id);
  const [flagIds, setFlagIds] = useState(allIds.slice(0, TICKED_AT_FIRST));
  const remaining = scan.flags.filter(({ id }) => !flagIds.includes(id));
  const allTicked = remaining.length === 0;

  return (
    <ListScreen
      header={<PlainHeader title={TITLE} caption={scan.title} />}
      footer={
        <>
          <ScoreShift
            caption="Risk score if they agree"
            from={scan.riskScore ?? 0}
            to={verdictWith(remaining, scan)}
          />
          <Button
            label="Write the message"
            icon="create-outline"
            disabled={flagIds.length === 0}
            onPress={() => navigation.navigate('ChangeMessage', { scanId: scan.id, flagIds })}
          />
        </>
      }
      items={scan.flags}
      renderItem={(flag) => (
        <Card style={{ gap: SPACE.xs }}>
          <TickBox
            label={flag.title}
            caption={`${severityOf(flag).label} · ${pointsFor(flag.severity)} points`}
            value={flagIds.includes(flag.id)}
            onChange={(ticked) =>
              setFlagIds(ticked ? [...flagIds, flag.id] : flagIds.filter((id) => id !== flag.id))
            }
          />
          <AppText color="soft">{flag.suggestedAsk}</AppText>
        </Card>
      )}
    >
      <Row gap="xs">
        <Column fill>
          <AppText color="soft">
            Choose what to ask for. A short list is easier to agree to.
          </AppText>
        </Column>
        <Button
          label={allTicked ? 'Clear' : 'Select all'}
          kind="text"
          size="small"
          onPress={() => setFlagIds(allTicked ? [] : allIds)}
        />
      </Row>
    </ListScreen>
  );
};

export const AskForChangesScreen = ({ route }: ScreenProps<'AskForChanges'>) => (
  <WithScan scanId={route.params.scanId} title={TITLE}>
    {(scan) => <ChangePicker scan={scan} />}
  </WithScan>
);
