import { AppText, Button, ErrorNotice } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useServiceInfo } from '../account/useServiceInfo';
import { SendButton } from '../capture/SendButton';
import type { Draft } from '../capture/useDraft';
import type { Analysis } from './useAnalysis';

export const AnalyzeFooter = ({ draft, analysis }: { draft: Draft; analysis: Analysis }) => {
  const navigation = useAppNavigation();
  const usesLanguageModel = useServiceInfo().data?.usesLanguageModel;
  const { sending, existingScan, analyze } = analysis;

  if (existingScan && !sending.isPending) {
    return (
      <>
        <ErrorNotice error={sending.error} />
        {draft.pages.length > 0 && (
          <AppText variant="caption" color="soft" align="center">
            Analyzing again uses another scan.
          </AppText>
        )}
        <Button
          label="See the review"
          kind="outline"
          onPress={() => navigation.navigate('ScanResult', { scanId: existingScan.id })}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={sending.error} />
      {usesLanguageModel !== false && (
        <AppText variant="caption" color="soft" align="center">
          {usesLanguageModel ? 'The text will' : 'The text may'} be sent to an AI language model for
          review.
        </AppText>
      )}
      <SendButton
        label="Analyze"
        draft={draft}
        sending={sending}
        onPress={() => analyze('phone')}
      />
    </>
  );
};
