import {
  CATEGORIES,
  CATEGORY_OF_TOPIC,
  TOPICS_BY_CATEGORY,
  type Category,
  type Topic,
} from '@evenhand/api';
import { BIAS, type Classifier } from '../model/classifier';
import type { Wording } from '../model/features';
import { marginFor, type Margins } from '../model/outputs';
import { createWordingReader } from '../model/wordings';
import type { Sentence } from '../text/clauses';
import { cut } from '../text/span';
import type { Sides } from '../viewpoint/sides';
import { isOwedOnUsersInvoice, isVetoed } from './vetoes';

export interface SidedContract {
  text: string;
  sentences: Sentence[];
  sides: Sides;
  /** True of a job or a freelance contract. */
  isUserPaid: boolean;
}

/** The likeliest topic of a category that a sentence may fall under, judged by its own words. */
export interface Candidate {
  category: Category;
  topic: Topic;
  margin: number;
}

/** What the model made of one sentence. */
export interface Reading {
  sentence: Sentence;
  wording: Wording;
  margins: Margins;
  candidates: Candidate[];
}

const LEAD_UP_LENGTH = 300;
const LEAST_MARGIN = -0.9;

export const jointMargin = (margins: Margins, topic: Topic): number =>
  0.6 * marginFor(margins, CATEGORY_OF_TOPIC[topic]) + 0.4 * marginFor(margins, topic);

const candidatesOf = (margins: Margins): Candidate[] =>
  CATEGORIES.filter((category) => marginFor(margins, category) > BIAS)
    .map((category) => {
      const topics: readonly Topic[] = TOPICS_BY_CATEGORY[category];
      const topic = topics.reduce((a, b) =>
        marginFor(margins, b) > marginFor(margins, a) ? b : a,
      );
      return { category, topic, margin: jointMargin(margins, topic) };
    })
    .filter(({ margin }) => margin > LEAST_MARGIN);

const OPEN_ENDED_ENROLLMENT =
  /\b(?:(?:stays?|remains?) enrolled|(?:place|spot|seat|enrollment) (?:is |will be |will |shall )?(?:held|kept|saved|secured?|reserved|yours|continues?|continuous|ongoing))\b.{0,100}\b(?:until|unless)\b.{0,80}\b(?:drop|withdraw|cancel)/i;
const SURE_MARGIN = 0.6;

/** Enrollment with no end is billing with no end, though the sentence may never mention money. */
const withSureRules = (sentence: string, candidates: Candidate[]): Candidate[] =>
  OPEN_ENDED_ENROLLMENT.test(sentence)
    ? [
        ...candidates.filter(({ category }) => category !== 'auto_renewal'),
        { category: 'auto_renewal', topic: 'recurring_billing', margin: SURE_MARGIN },
      ]
    : candidates;

const leadUpTo = (text: string, { start, end, clause }: Sentence): string =>
  text.slice(Math.max(clause.start, start - LEAD_UP_LENGTH), end);

export const readSentences = (
  { text, sentences, sides, isUserPaid }: SidedContract,
  classify: Classifier,
): Reading[] => {
  const wordingOf = createWordingReader(text, sides);
  return sentences.map((sentence) => {
    const wording = wordingOf(sentence);
    const margins = classify(wording);
    const candidates = withSureRules(cut(text, sentence), candidatesOf(margins)).filter(
      ({ category, topic }) =>
        !isVetoed(cut(text, sentence), sentence.clause.heading, category) &&
        !(isUserPaid && isOwedOnUsersInvoice(leadUpTo(text, sentence), topic)),
    );
    return { sentence, wording, margins, candidates };
  });
};
