import { FILLER, LOOKALIKES } from './language/filler';
import { OTHER_SUBJECT_WORDS } from './language/other-subjects';
import { PLACE_WORDS } from './language/places';
import { following, readQuestion, type Question } from './language/read-question';
import { createSpeller } from './language/spelling';
import { SYNONYM_WORDS } from './language/terms';
import { wordsOf } from './language/words';
import { createTopicSearch } from './search';
import { FLAGGED_CLAUSE } from './topics/my-case';
import type { HelpRequest, HelpTopic } from './types';

const SHORT_WORDS = 8;
const CONTINUES = /^(?:(?:ok|okay|so|but) )?(?:and|what about|how about|what if)\b/;
const POINTS_BACK = /\b(?:it|that|this|they)\b/;
const POINTS_HOME = /\b(?:here|my state)\b/;

const isShort = ({ text }: Question) => text.split(' ').length <= SHORT_WORDS;

/** Whether a message after an answer about a flag, such as "is that legal?", is about it too. */
const staysOnClause = (question: Question, found: HelpTopic[], clauseTopic: string) =>
  isShort(question) &&
  found.every(({ id, leansOnEarlier }) => id === clauseTopic || leansOnEarlier) &&
  (found.length > 0 || (question.asked.length === 0 && POINTS_BACK.test(question.text)));

/** Returns a function that finds a message's topics and state, in the light of the exchange before it. */
export const createUnderstanding = (topics: HelpTopic[]) => {
  const search = createTopicSearch(topics);
  const mend = createSpeller([
    ...topics.flatMap(({ phrasings, related = '' }) => wordsOf(`${phrasings} ${related}`)),
    ...[SYNONYM_WORDS, PLACE_WORDS, OTHER_SUBJECT_WORDS, LOOKALIKES, [...FILLER]].flat(),
  ]);

  /** Reads a message as the rest of the question before it. Null where it stands alone. */
  const asFollowUp = (own: Question, found: HelpTopic[], earlier: Question) => {
    const question = following(earlier, own);
    const continues = CONTINUES.test(own.text);
    if (own.asked.length === 0)
      return continues || own.states.length > 0 ? { question, found: search(earlier) } : null;
    if (found[0]?.fixed || (!continues && found.some(({ leansOnEarlier }) => !leansOnEarlier)))
      return null;
    const together = search(question, own.asked);
    return together.length > 0 ? { question, found: together } : null;
  };

  return ({ message, homeState, memory, clause }: HelpRequest) => {
    const own = readQuestion(message, mend);
    const found = search(own);
    const alone = { question: own, found, state: own.states[0] ?? homeState, said: message };

    if (clause && (!clause.isEarlier || staysOnClause(own, found, clause.flag.topic)))
      return { ...alone, found: [FLAGGED_CLAUSE] };
    if (!(isShort(own) || CONTINUES.test(own.text)) || memory?.homeState !== homeState)
      return alone;

    const state = own.states[0] ?? (POINTS_HOME.test(own.text) ? homeState : memory.state);
    const followUp = asFollowUp(own, found, readQuestion(memory.question, mend));
    if (followUp) return { ...followUp, state, said: `${message}\n${memory.question}` };
    // A question about the user's own case or the app has left the other state behind.
    return found[0]?.broad ? alone : { ...alone, state };
  };
};
