import type { FieldCondition, ParagraphResponse, TemplateWarning } from '@evenhand/api';
import { choice, is, longText, onlyIf, responses } from '../questions/kinds';
import type { Question, QuestionStep } from '../types';
import { heading, numbered, present } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';
import { oneAllegation } from '../writing/own-words';

export const byParagraph = (...warnings: TemplateWarning[]): Question[] => [
  responses(
    'paragraphs',
    'Respond to each paragraph',
    {
      admit: { label: 'Admit', hint: 'All of it is true. They will not have to prove it.' },
      deny: { label: 'Deny', hint: 'Some or all of it is not true.' },
      unknown: { label: "Don't know", hint: 'You do not know enough to say.' },
    },
    {
      hint: 'Use the numbers on their papers. If there are none, count the paragraphs from the top.',
      warnings,
    },
  ),
  longText('partlyTrue', 'Is part of a denied paragraph true?', {
    optional: true,
    hint: 'If so, say which part, such as "In paragraph 2, that I live in this county."',
    when: [is('paragraphs', 'deny')],
  }),
];

/** The choice of a general denial, which is offered only while `allowedWhen` holds. */
export const generalOrByParagraph = (
  allowedWhen: FieldCondition[],
  ...warnings: TemplateWarning[]
): Question[] => [
  choice(
    'denial',
    'How do you want to respond?',
    {
      general: {
        label: 'Deny everything at once',
        hint: 'A general denial. They must prove their whole case.',
        when: allowedWhen,
      },
      paragraphs: {
        label: 'Go paragraph by paragraph',
        hint: 'Your answer also denies anything that you do not respond to.',
      },
    },
    { warnings },
  ),
  ...onlyIf(is('denial', 'paragraphs'), byParagraph()),
];

export const responseStep = (...questions: Question[]): QuestionStep => ({
  key: 'response',
  title: 'Your response',
  intro: 'Have their papers in front of you. Only you can decide what to admit or deny.',
  questions,
});

type DenialWording = {
  complaint?: string;
  general?: string;
  /** The state's words for not knowing whether `allegations` are true. */
  unknown: (allegations: string) => string;
  /** False where each allegation must be answered explicitly. */
  deniesTheRest?: boolean;
};

export const lacksKnowledge = (allegations: string): string =>
  `lacks knowledge or information sufficient to form a belief about the truth of ${allegations}`;

const SEVERAL = /^\d\S*? ?(?:[-–,&]|to|through|thru|and) ?\d/;
const NAMES_ITS_PART = /^(?:count|section|page|item|exhibit)\b/i;

/** "paragraph 3" or "paragraphs 1, 4-6". A label such as "Count II, 6" stands by itself. */
export const nameParagraphs = (labels: string[]): string => {
  const plain = labels.filter((label) => !NAMES_ITS_PART.test(label));
  const numbers = plain.join(', ');
  const word = plain.length > 1 || SEVERAL.test(numbers) ? 'paragraphs' : 'paragraph';
  return present([
    numbers && `${word} ${numbers}`,
    ...labels.filter((label) => NAMES_ITS_PART.test(label)),
  ]).join('; ');
};

export const writeDenials = (given: Given, wording: DenialWording): Block[] => {
  const { complaint = 'complaint', general, unknown, deniesTheRest = true } = wording;
  if (given.is('denial', 'general')) return [heading('GENERAL DENIAL'), numbered(general)];

  const respond = ({ paragraph, response }: ParagraphResponse) => {
    const allegations = `the allegations of ${nameParagraphs([paragraph])}`;
    const words = {
      admit: `admits ${allegations}`,
      deny: `denies ${allegations}`,
      unknown: unknown(allegations),
    };
    return response && numbered(`Defendant ${words[response]}.`);
  };
  return present([
    heading(`RESPONSES TO THE ${complaint.toUpperCase()}`),
    ...given.responses('paragraphs').map(respond),
    // One paragraph, so that "only the following" covers every line of it.
    ...oneAllegation(
      'Within the paragraphs denied above, Defendant admits only the following:',
      given.text('partlyTrue'),
    ),
    deniesTheRest &&
      numbered(`Any allegation of the ${complaint} that is not answered above is denied.`),
  ]);
};

/** The general denial of states that allow one only to a defendant who disputes every word. */
export const DISPUTES_EVERYTHING = {
  warning:
    "You may deny everything at once only if you honestly dispute every statement, even where you live and the court's power to hear the case. That is rare.",
  plea: "Defendant generally denies every allegation of the complaint, including the grounds of the Court's jurisdiction.",
};
