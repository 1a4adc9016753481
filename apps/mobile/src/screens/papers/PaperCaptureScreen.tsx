import { ErrorNotice, HeroHeader, Notice, OfflineNotice, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { DraftEditor } from '../capture/DraftEditor';
import { SendButton } from '../capture/SendButton';
import { useDraft } from '../capture/useDraft';
import { useSendDraft } from '../capture/useSendDraft';

export const PaperCaptureScreen = ({ route, navigation }: ScreenProps<'PaperCapture'>) => {
  const { api } = useServices();
  const draft = useDraft(route.name);
  const sending = useSendDraft(draft, async (request) => {
    const paper = await api.papers.identify(request);
    if (navigation.isFocused())
      navigation.navigate('PaperResult', { ...route.params, paper, draftId: draft.id });
  });
  useDiscardGuard(draft.pages.length > 0 && !sending.isSent);

  return (
    <Screen
      hero={
        <HeroHeader
          title="Got papers?"
          subtitle={
            draft.isEmpty ? 'Find out what they are and what to do next. This is free.' : undefined
          }
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        !draft.isEmpty && (
          <>
            <ErrorNotice error={sending.error} />
            <SendButton
              label="Read my papers"
              draft={draft}
              sending={sending}
              onPress={() => sending.send('phone')}
            />
          </>
        )
      }
    >
      <OfflineNotice message="You can add pages now, and have them read when you are back online." />
      <DraftEditor
        draft={draft}
        locked={sending.isPending}
        onUseServer={() => sending.send('server')}
      />
      {draft.pages.length === 0 && (
        <Notice
          icon="bulb-outline"
          title="The first few pages are enough"
          message="Start with the page that names the court or the sender. The pages are read once and not stored."
        />
      )}
    </Screen>
  );
};
