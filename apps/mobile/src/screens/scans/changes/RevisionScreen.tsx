import type { Scan } from '@evenhand/api';
import {
  AppText,
  Button,
  Card,
  DisclaimerNotice,
  Divider,
  ListScreen,
  Notice,
  PlainHeader,
  QueryState,
} from '../../../components';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useRevision } from '../useScan';
import { hasGaps, verdictOf } from '../verdict';
import { WithScan } from '../WithScan';
import { groupChanges, tallyOf } from './changeKinds';
import { FlagChangeCard } from './FlagChangeCard';
import { ScoreShift } from './ScoreShift';

const TITLE = 'What changed';

const Comparison = ({ scan }: { scan: Scan }) => {
  const navigation = useAppNavigation();
  const query = useRevision(scan.id);
  const revision = query.data;
  const rows = groupChanges(revision?.changes ?? []).flatMap(({ badge, changes }) =>
    changes.map((change, index) => ({ ...change, badge, id: badge.label + index })),
  );

  return (
    <ListScreen
      header={<PlainHeader title={TITLE} caption={scan.title} />}
      footer={
        scan.flags.length > 0 && (
          <Button
            label="Ask for more changes"
            onPress={() => navigation.navigate('AskForChanges', { scanId: scan.id })}
          />
        )
      }
      items={rows}
      renderItem={(row) => <FlagChangeCard scanId={scan.id} {...row} />}
      empty={!revision && <QueryState query={query} />}
      after={<DisclaimerNotice />}
    >
      {revision && (
        <Card>
          <ScoreShift caption="Risk score" from={revision.scoreBefore} to={verdictOf(scan)} />
          <Divider />
          <AppText variant="rowTitle">{tallyOf(revision.changes)}</AppText>
          {hasGaps(scan) && (
            <Notice
              tone="amber"
              title="Part of the new version was not read"
              message="A clause shown as removed may still be on a page that is missing or unreadable."
            />
          )}
        </Card>
      )}
    </ListScreen>
  );
};

export const RevisionScreen = ({ route }: ScreenProps<'Revision'>) => (
  <WithScan scanId={route.params.scanId} title={TITLE}>
    {(scan) => <Comparison scan={scan} />}
  </WithScan>
);
