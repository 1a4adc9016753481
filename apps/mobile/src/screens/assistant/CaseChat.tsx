import { Button, Column, EmptyState, QueryState, RowCard } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { formatMadeOn } from '../../utils/dates';
import { useThread } from './useThread';

const RECENT_QUESTIONS = 3;

export const CaseChat = ({ caseId }: { caseId: string }) => {
  const navigation = useAppNavigation();
  const thread = useThread(caseId);
  const questions = thread.data?.filter(({ role }) => role === 'user').slice(0, RECENT_QUESTIONS);
  const open = () => navigation.navigate('AssistantChat', { caseId });

  return (
    <Column>
      <Button label="Ask assistant" icon="sparkles-outline" kind="tint" onPress={open} />
      {!questions && <QueryState query={thread} />}
      {questions?.map(({ id, content, createdAt }) => (
        <RowCard
          key={id}
          icon="chatbubble-ellipses-outline"
          title={content}
          titleLines={3}
          caption={formatMadeOn(createdAt)}
          onPress={open}
        />
      ))}
      {questions?.length === 0 && (
        <EmptyState
          icon="sparkles-outline"
          title="No questions yet"
          message="Ask about this case's deadlines, documents or flagged clauses."
        />
      )}
    </Column>
  );
};
