import { STATE_NAMES, type ChatLink, type StateCode } from '@evenhand/api';
import { compose, passagesOf } from './compose';
import { FILLER, LOOKALIKES } from './language/filler';
import { PLACE_WORDS } from './language/places';
import { following, readQuestion, type Question } from './language/read-question';
import { createSpeller } from './language/spelling';
import { SYNONYM_WORDS } from './language/terms';
import { wordsOf } from './language/words';
import { createTopicSearch } from './search';
import { settingOf } from './setting';
import { helpTopics } from './topics';
import { FLAGGED_CLAUSE, NEXT_STEP } from './topics/my-case';
import { UNKNOWN } from './topics/out-of-scope';
import type { Asking, CaseRecord, ClauseGuide, FlaggedClause, HelpTopic } from './types';

/** What a follow-up needs to know of the exchange before it. */
export type HelpMemory = { question: string; homeState: StateCode | null; state: StateCode | null };

export type HelpRequest = {
  message: string;
  /** The case's state in its thread, and otherwise the user's. */
  homeState: StateCode | null;
  record?: CaseRecord | null;
  /** A flag that was sent with this message, or (`isEarlier`) that the last answer was about. */
  clause?: (FlaggedClause & { isEarlier: boolean }) | null;
  memory?: HelpMemory | null;
};

export type HelpAnswer = {
  topicIds: string[];
  paragraphs: string[];
  sources: string | null;
  links: ChatLink[];
  /** Not to be reworded by a language model. */
  isFixed: boolean;
  isAboutClause: boolean;
  memory: HelpMemory;
};

const SHORT_WORDS = 8;
const REMEMBERED_CHARACTERS = 2_500;
const CONTINUES = /^(?:(?:ok|okay|so|but) )?(?:and|what about|how about|what if|same)\b/;
const POINTS_BACK = /\b(?:it|that|this|they)\b/;
const POINTS_HOME = /\b(?:here|my state)\b/;

export const createHelpDesk = (guides: ClauseGuide[]) => {
  const topics = helpTopics(guides);
  const search = createTopicSearch(topics);
  const mend = createSpeller([
    ...topics.flatMap(({ phrasings }) => wordsOf(phrasings)),
    ...[SYNONYM_WORDS, PLACE_WORDS, LOOKALIKES, [...FILLER]].flat(),
  ]);

  /** Reads a message as the rest of the question before it. Null where it stands alone. */
  const asFollowUp = (own: Question, found: HelpTopic[], earlier: Question) => {
    const question = following(earlier, own);
    const continues = CONTINUES.test(own.text);
    if (own.asked.length === 0)
      return continues || own.states.length > 0 ? { question, topics: search(earlier) } : null;
    if (found[0]?.fixed || (!continues && found.some(({ broad }) => !broad))) return null;
    const together = search(question, own.asked);
    return together.length > 0 ? { question, topics: together } : null;
  };

  const understand = ({ message, homeState, memory, clause }: HelpRequest) => {
    const own = readQuestion(message, mend);
    const found = search(own);
    const alone = {
      question: own,
      topics: found,
      state: own.states[0] ?? homeState,
      said: message,
    };
    const isShort = own.text.split(' ').length <= SHORT_WORDS || CONTINUES.test(own.text);

    if (clause && !found[0]?.fixed) {
      const others = found.filter(({ id, broad }) => !broad && id !== clause.flag.topic);
      const isStillAbout =
        others.length === 0 &&
        isShort &&
        (found.length > 0 || (own.asked.length === 0 && POINTS_BACK.test(own.text)));
      if (!clause.isEarlier || isStillAbout) return { ...alone, topics: [FLAGGED_CLAUSE] };
    }
    if (!isShort || memory?.homeState !== homeState) return alone;

    const state = own.states[0] ?? (POINTS_HOME.test(own.text) ? homeState : memory.state);
    const followUp = asFollowUp(own, found, readQuestion(memory.question, mend));
    return followUp
      ? { ...followUp, state, said: `${message}\n${memory.question}` }
      : { ...alone, state };
  };

  return (request: HelpRequest): HelpAnswer => {
    const { homeState, clause = null } = request;
    const { question, topics: found, state, said } = understand(request);
    // A question about another state is not about this case.
    const record = (state === homeState && request.record) || null;
    const asking: Asking = {
      question,
      state,
      record,
      clause,
      ...settingOf(question, state, record),
    };

    const answered = found
      .map((topic) => ({ topic, passages: passagesOf(topic.answer(asking)) }))
      .filter(({ passages }, rank) => rank === 0 || passages.length > 0);
    const fallback = record && question.asked.length === 0 ? NEXT_STEP : UNKNOWN;
    // With nothing on the best topic, the second is not offered in its place.
    const given = answered[0]?.passages.length
      ? answered
      : [{ topic: fallback, passages: passagesOf(fallback.answer(asking)) }];

    const [, otherState] = question.states;
    const aside =
      otherState && `For the other state you named, ask "And in ${STATE_NAMES[otherState]}?"`;
    const links = given.flatMap(
      ({ topic: { link } }) => (typeof link === 'function' ? link(asking) : link) ?? [],
    );
    const isAboutClause = found[0] === FLAGGED_CLAUSE;
    const subject = isAboutClause
      ? guides.find(({ topic }) => topic === clause?.flag.topic)?.alsoCalled
      : said;
    return {
      topicIds: given.map(({ topic }) => topic.id),
      ...compose([...given.map(({ passages }) => passages), passagesOf(aside)], state),
      links: [...new Map(links.map((link) => [link.label, link])).values()],
      isFixed: given.some(({ topic }) => topic.fixed),
      isAboutClause,
      memory: { question: (subject ?? said).slice(0, REMEMBERED_CHARACTERS), homeState, state },
    };
  };
};
