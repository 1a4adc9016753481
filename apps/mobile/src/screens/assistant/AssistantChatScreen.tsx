import type { Case } from '@evenhand/api';
import { ScrollView } from 'react-native';
import { QueryState, ScreenFrame } from '../../components';
import type { TabOrPushedProps } from '../../navigation/routes';
import { WithCase } from '../cases/WithCase';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { Suggestions } from './Suggestions';
import { useChatLinks } from './useChatLinks';
import { useComposer } from './useComposer';
import { useThread } from './useThread';
import { WhichCaseSheet } from './WhichCaseSheet';

type ChatProps = TabOrPushedProps<'AssistantChat'>;

const Chat = ({ route, about }: ChatProps & { about?: Case }) => {
  const thread = useThread(about?.id);
  const composer = useComposer(route.params);
  const links = useChatLinks(about?.id);
  const hasMessages = Boolean(thread.data?.length);

  const body = () => {
    if (hasMessages || composer.pending)
      return <MessageList thread={thread} pending={composer.pending} onLink={links.open} />;
    if (thread.data) return <Suggestions about={about} onAsk={composer.suggest} />;
    return (
      <ScrollView>
        <QueryState query={thread} />
      </ScrollView>
    );
  };

  return (
    <ScreenFrame
      header={
        <ChatHeader about={about} isTab={route.name === 'Assistant'} canClear={hasMessages} />
      }
      footer={<Composer {...composer} />}
    >
      {body()}
      <WhichCaseSheet {...links} />
    </ScreenFrame>
  );
};

export const AssistantChatScreen = ({ route }: ChatProps) =>
  route.params?.caseId ? (
    <WithCase caseId={route.params.caseId} title="Assistant">
      {(file) => <Chat route={route} about={file.case} />}
    </WithCase>
  ) : (
    <Chat route={route} />
  );
