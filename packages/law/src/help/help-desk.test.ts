import { caseSchema, NOT_ADVICE_NOTE, STATE_CODES, SUPPORTED_STATES, TOPICS } from '@evenhand/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPrepPack } from '../prep/build-prep-pack';
import { factsOf, lawOf } from '../states';
import { compose, passagesOf } from './compose';
import { createHelpDesk } from './help-desk';
import { readQuestion } from './language/read-question';
import { helpTopics } from './topics';

const GUIDES = TOPICS.map((topic) => ({
  topic,
  alsoCalled: '',
  explanation: 'It means this.',
  suggestedAsk: 'Ask that.',
}));
const desk = createHelpDesk(GUIDES);

const textOf = ({ paragraphs }) => paragraphs.join('\n');
const lengthOf = ({ paragraphs, sources }) =>
  [...paragraphs, sources, NOT_ADVICE_NOTE].join('\n\n').length;

/** The answer to the last message of a conversation. */
const talk = (homeState, messages, record = null) =>
  messages.reduce(
    (last, message) => desk({ message, homeState, record, memory: last?.memory }),
    null,
  );

const facts = caseSchema.parse({
  id: '7f0c1c1e-5b0a-4c57-9d55-0d5f0f6f8a11',
  title: 'Card suit',
  type: 'debt_lawsuit',
  state: 'TX',
  court: 'justice',
  servedOn: '2026-12-26',
  opposingParty: 'Bluestem LLC',
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
});
const recordAt = (now) => ({
  case: facts,
  pack: buildPrepPack({ case: facts, entries: [], deadlines: [], now: new Date(now) }),
  deadlines: [],
  documents: [{ title: 'Answer', status: 'draft' }],
  scans: [],
});
const RECORD = recordAt('2027-01-07T15:00:00Z');

test.each([...SUPPORTED_STATES, 'OH'])('every topic has a whole answer in %s', (state) => {
  const question = readQuestion('', String);
  const courts = [null, ...(state ? lawOf(state).courts : [])];
  for (const topic of helpTopics(GUIDES).filter(({ id }) => id !== 'flagged-clause')) {
    for (const court of courts) {
      const passages = passagesOf(
        topic.answer({ question, state, court, side: null, record: null, clause: null }),
      );
      const answer = compose([passages], state);
      expect(passages, topic.id).not.toEqual([]);
      expect(answer.paragraphs[0], topic.id).toContain(passages[0].text);
      expect(textOf(answer), topic.id).not.toMatch(/undefined|null|false,|NaN|[{}]/);
      expect(lengthOf(answer), topic.id).toBeLessThan(1_800);
    }
  }
});

test.each(STATE_CODES)("%s's three figures come first, as the law data has them", (state) => {
  const { smallClaimsLimit, limitations, deposit } = factsOf(state);
  for (const [message, fact] of [
    ['What is the most I can sue for in small claims?', smallClaimsLimit],
    ['how long do i have to sue on a contract', limitations.written],
    ['When must my landlord return my deposit?', deposit.returnDays],
  ]) {
    const answer = talk(state, [message]);
    expect(answer.paragraphs[0]).toContain(fact.text);
    expect(answer.sources).toMatch(/^Source: \w/);
  }
});

test.each([
  ['in flordia', 'FL'],
  ['in west virginia', 'WV'],
  ['in washington dc', 'DC'],
  ['in OR', 'OR'],
  ['in chicago', 'IL'],
  ['i live in texas but the apartment was in california', 'CA'],
  ['i moved here from ohio', 'TX'],
  ['the company is based in delaware', 'TX'],
  ['my roommate georgia paid half', 'TX'],
  ['is it ok or not', 'TX'],
])('"%s" is about %s for a Texan', (words, state) => {
  expect(talk('TX', [`how long to get my deposit back, ${words}`]).memory.state).toBe(state);
});

test('a fact that was not checked says so', () => {
  expect(talk('FL', ['what does it cost to file small claims']).sources).toMatch(
    /confirm with the clerk/,
  );
  expect(talk('FL', ['small claims limit']).sources).not.toMatch(/confirm with the clerk/);
});

describe('a follow-up', () => {
  test.each([
    [['what is the small claims limit', 'and in Florida?'], '$8,000'],
    [['what is the small claims limit', 'Arizona?'], '$5,000'],
    [['what is the small claims limit', 'and in Florida?', 'how much does it cost?'], '$170'],
    [['what is the small claims limit in Florida', 'and here?'], '$20,000'],
    [
      ['I was sued in justice court, how long do I have', 'what about district court?'],
      'first Monday',
    ],
    [
      ['how long can they sue on a credit card in New York', 'what about medical bills?'],
      'from the treatment',
    ],
    [['what is the small claims limit', 'when do i get my deposit back'], '30 days'],
    [['what is the small claims limit', 'is it going to rain'], "I don't know"],
    [['my gym contract renewed', 'how do i renew my passport'], "I don't know"],
    [['I was sued, how long do I have', 'what about an eviction?'], "can't help"],
  ])('%j', (messages, expected) => {
    expect(talk('TX', messages).paragraphs[0]).toContain(expected);
  });

  test('does not keep a state that the user has since moved from', () => {
    const { memory } = talk('TX', ['small claims limit']);
    expect(textOf(desk({ message: 'small claims limit', homeState: 'AZ', memory }))).toContain(
      'Arizona',
    );
  });
});

describe("in a case's thread", () => {
  test.each([
    ['When is my deadline?', /Jan 11, 2027 \(4 days left\).*estimate/],
    ['when is my answer due', /Jan 11, 2027/],
    ['What should I do next?', /Your next step/],
    ['when is my hearing', /no hearing date yet/],
    ['what documents do i have', /Answer \(draft\)/],
    ['who is suing me', /Bluestem LLC/],
    ['What is risky in my contract?', /no finished scan/],
    ['What happens at the hearing?', /45 days' notice/],
    ['Can they take my wages if I lose?', /child support/],
    ['What evidence do I need?', /your own statements/],
    ['what does it cost to file', /nothing for an answer/],
    ['how do i serve the other side', /You may do this yourself/],
    ['can i appeal', /21 days/],
  ])('%s', (message, expected) => {
    expect(talk('TX', [message], RECORD).paragraphs[0]).toMatch(expected);
  });

  test('a deadline that has passed is said first', () => {
    const late = recordAt('2027-02-01T15:00:00Z');
    expect(talk('TX', ['how long do i have to answer'], late).paragraphs[0]).toContain(
      'has passed',
    );
  });

  test("a question about another state leaves the case's dates out", () => {
    const text = textOf(talk('TX', ['how long to answer a lawsuit in Arizona'], RECORD));
    expect(text).toContain('20 days');
    expect(text).not.toContain('Jan 11');
  });
});

test.each([
  ['how do i renew my passport', 'unknown'],
  ['how do i appeal a grade in college', 'unknown'],
  ['i missed my flight what can i do', 'unknown'],
  ['what time does the post office open on saturday', 'unknown'],
  ['can i appeal', 'appeal'],
  ['dating app auto renewed', 'term_renewal'],
  ['can i reschedule, my son has a school thing', 'postpone'],
  ['can i reschedule i have an exam', 'postpone'],
  ['i was on a trip and missed the deadline', 'missed-deadline'],
  ['are facebook messages evidence', 'evidence'],
  ['can they keep the pet deposit', 'deposit-return'],
  ['on wic cant afford the fee', 'fee-waiver'],
  ['how do i scan on iphone', 'scanning'],
  ['natural gas plan auto renewed at double the rate', 'term_renewal'],
  ['internet speed is awful can i cancel early without the fee', 'early_termination_fee'],
])('everyday words in "%s" lead to %s', (message, topic) => {
  expect(talk('TX', [message]).topicIds[0]).toBe(topic);
});

test('with no state set, it asks for one', () => {
  expect(textOf(talk(null, ['small claims limit']))).toContain('depends on your state');
});

test('any message gets an answer that fits', () => {
  const words = helpTopics(GUIDES).flatMap(({ phrasings }) => phrasings.split(','));
  const part = fc.oneof(
    fc.constantFrom(...words, 'constructor', '__proto__', 'in Ohio?'),
    fc.string({ unit: 'binary' }),
  );
  const message = fc.array(part, { maxLength: 30 }).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(
      fc.constantFrom(...SUPPORTED_STATES, 'OH', null),
      message,
      message,
      (state, ...messages) => {
        const answer = talk(state, messages);
        expect(answer.paragraphs).not.toEqual([]);
        expect(lengthOf(answer)).toBeLessThan(1_800);
      },
    ),
    { seed: 2027, numRuns: 200 },
  );
});
