import {
  Button,
  Column,
  ErrorNotice,
  HeroHeader,
  ListScreen,
  OfflineNotice,
  QueryState,
  Section,
} from '../../components';
import { useAppNavigation, type TabOrPushedProps } from '../../navigation/routes';
import { DraftEditor } from '../capture/DraftEditor';
import { useDraft } from '../capture/useDraft';
import { PhotographPapersCard } from '../cases/PhotographPapersCard';
import { AllowancePanel } from './AllowancePanel';
import { AnalyzeFooter } from './AnalyzeFooter';
import { SAMPLE_CONTRACT } from './sampleContract';
import { ScanRow } from './ScanRow';
import { useAnalysis } from './useAnalysis';
import { useScans } from './useScans';
import { WhatWeCheck } from './WhatWeCheck';

const NEW_CONTRACT = {
  title: 'Scan a contract',
  subtitle: 'See the risky clauses before you sign.',
};
const NEW_VERSION = {
  title: 'Check the revision',
  subtitle: 'Add the whole new version to see what changed.',
};

export const ScanCaptureScreen = ({ route }: TabOrPushedProps<'ScanCapture'>) => {
  const navigation = useAppNavigation();
  const { draftId, ...options } = route.params ?? {};
  // Named for what it is for, so that the same screen finds it again after a restart.
  const draft = useDraft(draftId ?? [route.name, options.caseId, options.revisionOf].join('/'));
  const analysis = useAnalysis(draft, options);
  const scans = useScans();

  const isTab = route.name === 'Scan';
  const showsHistory = isTab && (draft.isEmpty || draft.sentAs !== undefined);
  const history = (showsHistory && scans.data) || [];
  const { title, subtitle } = options.revisionOf ? NEW_VERSION : NEW_CONTRACT;

  return (
    <ListScreen
      hero={
        <HeroHeader
          title={title}
          subtitle={draft.isEmpty ? subtitle : undefined}
          onBack={isTab ? undefined : () => navigation.goBack()}
        >
          {draft.pages.length === 0 && <AllowancePanel />}
        </HeroHeader>
      }
      footer={!draft.isEmpty && <AnalyzeFooter draft={draft} analysis={analysis} />}
      items={history}
      renderItem={(scan) => <ScanRow scan={scan} />}
      empty={showsHistory && !scans.data && <QueryState query={scans} />}
      after={
        history.length > 0 && (
          <ErrorNotice
            error={scans.error}
            onRetry={scans.isFetchNextPageError ? scans.fetchNextPage : scans.refetch}
          />
        )
      }
      onRefresh={isTab ? scans.refetch : undefined}
      onEndReached={() => {
        if (showsHistory && scans.hasNextPage && !scans.isFetchingNextPage)
          void scans.fetchNextPage();
      }}
    >
      <Column>
        <OfflineNotice message="You can add pages now, and analyze them when you are back online." />
        <DraftEditor
          takesWord
          draft={draft}
          locked={analysis.sending.isPending}
          onUseServer={() => analysis.analyze('server')}
        />
        {draft.isEmpty && !options.revisionOf && (
          <Button
            label="Try a sample contract"
            kind="tint"
            icon="flask-outline"
            onPress={() => draft.attach(SAMPLE_CONTRACT)}
          />
        )}
        {isTab && draft.isEmpty && (
          <PhotographPapersCard onPress={() => navigation.navigate('PaperCapture')} />
        )}
      </Column>
      {draft.attachment && !showsHistory && (
        <WhatWeCheck title="Every clause will be checked for:" />
      )}
      {showsHistory && scans.data?.length !== 0 && <Section title="Past scans" />}
    </ListScreen>
  );
};
