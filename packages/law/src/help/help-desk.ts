import { STATE_NAMES } from '@evenhand/api';
import { compose, passagesOf } from './compose';
import { settingOf } from './setting';
import { helpTopics } from './topics';
import { FLAGGED_CLAUSE } from './topics/my-case';
import { UNKNOWN } from './topics/out-of-scope';
import type { Asking, ClauseGuide, HelpAnswer, HelpRequest, HelpTopic } from './types';
import { createUnderstanding } from './understand';

const REMEMBERED_CHARACTERS = 2_500;

const answerEach = (topics: HelpTopic[], asking: Asking) =>
  topics.map((topic) => ({ topic, passages: passagesOf(topic.answer(asking)) }));

const linksOf = (topics: HelpTopic[], asking: Asking) => {
  const links = topics.flatMap(
    ({ link }) => (typeof link === 'function' ? link(asking) : link) ?? [],
  );
  return [...new Map(links.map((link) => [link.label, link])).values()];
};

export const createHelpDesk = (guides: ClauseGuide[]) => {
  const allTopics = helpTopics(guides);
  const understand = createUnderstanding(allTopics);

  const forOwnSide = (topic: HelpTopic, { record, side }: Asking) =>
    (record && side === 'defendant' && allTopics.find(({ id }) => id === topic.ifSued)) || topic;

  return (request: HelpRequest): HelpAnswer => {
    const { homeState } = request;
    const { question, found, state, said } = understand(request);
    // A question about another state is not about this case.
    const record = (state === homeState && request.record) || null;
    const clause = (found[0] === FLAGGED_CLAUSE && request.clause) || null;
    const asking = { question, state, record, clause, ...settingOf(question, state, record) };

    const answered = answerEach(
      found.map((topic) => forOwnSide(topic, asking)),
      asking,
    );
    // With nothing to say on the best topic, the second is not offered in its place.
    const given = answered[0]?.passages.length ? answered : answerEach([UNKNOWN], asking);
    const topics = given.map(({ topic }) => topic);

    const [, otherState] = question.states;
    const aside =
      otherState && `For the other state you named, ask "And in ${STATE_NAMES[otherState]}?"`;
    const subject = guides.find(({ topic }) => topic === clause?.flag.topic)?.alsoCalled ?? said;
    return {
      topicIds: topics.map(({ id }) => id),
      ...compose([...given.map(({ passages }) => passages), passagesOf(aside)], state),
      links: linksOf(topics, asking),
      isFixed: topics.some(({ fixed }) => fixed),
      isAboutClause: clause !== null,
      memory: { question: subject.slice(0, REMEMBERED_CHARACTERS), homeState, state },
    };
  };
};
