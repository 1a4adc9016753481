import { View } from 'react-native';
import { Divider, IconButton, PlainHeader, Screen, SectionTabs } from '../../components';
import { makeStyles } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { SyncNotice } from '../cases/SyncNotice';
import { WithCase } from '../cases/WithCase';
import { ChecklistView } from './ChecklistView';
import { EvidenceView } from './EvidenceView';
import { OutlineView } from './OutlineView';
import { PackProvider } from './PackProvider';
import { TimelineView } from './TimelineView';
import { usePrintButton } from './usePackAction';

const TABS = [
  { value: 'checklist', label: 'Checklist', icon: 'checkbox-outline' },
  { value: 'timeline', label: 'Timeline', icon: 'time-outline' },
  { value: 'evidence', label: 'Evidence', icon: 'folder-open-outline' },
  { value: 'outline', label: 'Outline', icon: 'mic-outline' },
] as const;

const VIEWS = {
  checklist: ChecklistView,
  timeline: TimelineView,
  evidence: EvidenceView,
  outline: OutlineView,
};

export const PrepPackScreen = ({ route, navigation }: ScreenProps<'PrepPack'>) => {
  const styles = useStyles();
  const { caseId, view = 'checklist' } = route.params;
  const print = usePrintButton(caseId);
  const CurrentView = VIEWS[view];

  return (
    <WithCase caseId={caseId} title="Prep pack">
      {(file, refresh) => (
        <View style={styles.screen}>
          <PlainHeader
            title="Prep pack"
            caption={file.case.title}
            actions={<IconButton {...print} />}
          />
          <SectionTabs
            tabs={TABS}
            value={view}
            onChange={(chosen) => navigation.setParams({ view: chosen })}
          />
          <Divider />
          <Screen key={view} onRefresh={refresh}>
            <SyncNotice />
            <PackProvider file={file}>
              <CurrentView />
            </PackProvider>
          </Screen>
        </View>
      )}
    </WithCase>
  );
};

const useStyles = makeStyles((palette) => ({ screen: { flex: 1, backgroundColor: palette.card } }));
