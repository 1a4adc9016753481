import { type ChatRequest, LIMITS } from '@evenhand/api';
import { summarizeCase } from '@evenhand/law/help';
import type { CaseScope } from '../../db/ownership';
import type { MessageBody } from '../../db/schema/chat';
import type { Services } from '../../services';
import { findAnswer, toContent } from './built-in-answer';
import { readCaseRecord, readClause, readEarlierClause, readHomeState } from './read-context';
import { rewordAnswer } from './reword-answer';
import { lastMessages, saveExchange } from './threads';

const REMEMBERED_MESSAGES = 6;

export const DAILY_QUESTIONS = {
  name: 'chat',
  tries: LIMITS.chatMessagesPerDay,
  seconds: 86_400,
  message: `You have reached the limit of ${LIMITS.chatMessagesPerDay} questions a day. Try again tomorrow.`,
};

const writeAnswer = async (
  services: Services,
  thread: CaseScope,
  { message, scanId, flagId }: ChatRequest,
): Promise<MessageBody> => {
  const { userId, caseId } = thread;
  const [record, earlier, sentClause] = await Promise.all([
    caseId ? readCaseRecord(services, userId, caseId) : null,
    lastMessages(services, thread, REMEMBERED_MESSAGES),
    scanId && flagId ? readClause(services, userId, { scanId, flagId }) : null,
  ]);
  const last = earlier.at(-1);
  const clause =
    sentClause ?? (last?.flag && (await readEarlierClause(services, userId, last.flag)));

  const answer = findAnswer({
    message,
    homeState: record?.case.state ?? (await readHomeState(services, userId)),
    record,
    clause: clause && { ...clause, isEarlier: !sentClause },
    memory: last?.memory,
  });

  const reworded =
    services.languageModel &&
    !answer.isFixed &&
    (await rewordAnswer(services.languageModel, {
      question: message,
      earlier: earlier.map(({ role, content }) => ({ role, content })),
      facts: answer.paragraphs,
      case: record ? summarizeCase(record) : undefined,
    }));

  return {
    content: toContent(reworded ? { ...answer, paragraphs: [reworded] } : answer),
    links: answer.links,
    memory: answer.memory,
    flag:
      answer.isAboutClause && clause
        ? { scanId: clause.scanId, flagId: clause.flag.id }
        : undefined,
  };
};

/** A question that gets no answer is neither stored nor counted. */
export const answerQuestion = async (services: Services, userId: string, request: ChatRequest) => {
  const thread = { userId, caseId: request.caseId ?? undefined };
  await services.rateLimits.spend(DAILY_QUESTIONS, userId);
  try {
    const answer = await writeAnswer(services, thread, request);
    return await saveExchange(services, thread, request.message, answer);
  } catch (error) {
    await services.rateLimits.giveBack(DAILY_QUESTIONS, userId);
    throw error;
  }
};
