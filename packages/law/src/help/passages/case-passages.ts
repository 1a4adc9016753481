import { formatCents, STATE_NAMES, type Flag, type Topic } from '@evenhand/api';
import { toCourtTime } from '../../calendar/court-time';
import { courtZoneOf } from '../../calendar/court-zones';
import { formatDay } from '../../calendar/days';
import { passagesOf } from '../compose';
import type { AnswerPart, CaseRecord, Passage } from '../types';

const LISTED = 5;
const QUOTE_CHARACTERS = 260;

const sourced = (
  text: string,
  from: { citation?: string; confirmWithClerk: boolean },
): Passage => ({
  text,
  citation: from.citation,
  mark: from.confirmWithClerk ? 'recalled' : undefined,
});

const listed = (items: string[]) =>
  items.slice(0, LISTED).join('; ') +
  (items.length > LISTED ? `; and ${items.length - LISTED} more.` : '.');

/** The case's own dates of these kinds, where it has them. */
export const caseDates = (record: CaseRecord | null, ...ids: string[]): AnswerPart =>
  record?.pack.timeline
    .filter(({ id, on }) => on && ids.includes(id))
    .map((event) => {
      const { title, when, nearness, estimate } = event;
      const sentences = [
        `In this case: ${title}, ${when}${nearness ? ` (${nearness.label.toLowerCase()})` : ''}.`,
        estimate && 'That is an estimate, so verify it with the court.',
        nearness?.note,
      ];
      return sourced(sentences.filter(Boolean).join(' '), event);
    });

/** What the prep pack's checks of these IDs found in the case. */
export const caseChecks = (record: CaseRecord | null, ...ids: string[]): AnswerPart =>
  record?.pack.checks
    .filter(({ id }) => ids.includes(id))
    .map((check) => sourced(`${check.title}. ${check.text}`, check));

export const nextStep = ({ pack }: CaseRecord): string =>
  pack.nextStep
    ? `Your next step: ${pack.nextStep.text} ${pack.nextStep.reason ?? ''}`.trim()
    : 'Nothing is left to do in the prep pack for this case.';

export const savedDeadlines = ({ case: facts, deadlines }: CaseRecord): string => {
  const zone = courtZoneOf(facts.state, facts.county);
  const open = deadlines
    .filter(({ done }) => !done)
    .map(
      ({ title, dueAt, estimate }) =>
        `${title}, ${formatDay(toCourtTime(dueAt, zone).day)}${estimate ? ' (estimate)' : ''}`,
    );
  return open.length > 0
    ? `Your saved deadlines: ${listed(open)}`
    : 'This case has no open deadlines saved.';
};

export const caseDocuments = ({ documents }: CaseRecord): string =>
  documents.length > 0
    ? `Your documents in this case: ${listed(documents.map(({ title, status }) => `${title} (${status})`))}`
    : 'This case has no documents yet.';

export const caseFacts = ({ case: facts, pack }: CaseRecord): string =>
  [
    `"${facts.title}": ${pack.title.toLowerCase()} in ${STATE_NAMES[facts.state]}`,
    facts.opposingParty && `the other side is ${facts.opposingParty}`,
    facts.amountCents && `the amount is ${formatCents(facts.amountCents)}`,
    facts.courtName && `the court is ${facts.courtName}`,
    facts.caseNumber && `the case number is ${facts.caseNumber}`,
    facts.servedOn && `the papers were served on ${formatDay(facts.servedOn)}`,
  ]
    .filter(Boolean)
    .join('; ') + '.';

export const caseReviews = ({ scans }: CaseRecord): string[] =>
  scans.map(({ title, riskScore, flags, unreadPages, missingPages }) =>
    [
      `"${title}" scored ${riskScore} out of 100.`,
      unreadPages.length + missingPages.length > 0 && 'Some of its pages were not read.',
      flags.length > 0
        ? `Its flags, worst first: ${listed(flags.map((flag) => `${flag.title} (severity ${flag.severity} of 5)`))}`
        : 'No clauses were flagged.',
    ]
      .filter(Boolean)
      .join(' '),
  );

const shortened = (quote: string) =>
  quote.length > QUOTE_CHARACTERS
    ? `${quote.slice(0, Math.max(quote.lastIndexOf(' ', QUOTE_CHARACTERS), QUOTE_CHARACTERS / 2))}…`
    : quote;

export const flagPassages = (flag: Flag) => ({
  meaning: `${flag.title} (severity ${flag.severity} of 5). ${flag.explanation}`,
  quote: `Your contract says: “${shortened(flag.quote)}”`,
  law: flag.stateNote,
  request: `What to ask for: ${flag.suggestedAsk}`,
  wording: `Wording you could offer: “${flag.replacement}”`,
});

/** The case's worst flag of one kind, with the review that it is in. */
export const caseFlag = (record: CaseRecord | null, topic: Topic) =>
  record?.scans
    .flatMap(({ id, flags }) => flags.map((flag) => ({ scanId: id, flag })))
    .find(({ flag }) => flag.topic === topic);

/** Everything of a case that a language model is told. The user's own notes are left out. */
export const summarizeCase = (record: CaseRecord): string[] =>
  passagesOf([
    caseFacts(record),
    caseDates(record, ...record.pack.timeline.map(({ id }) => id)),
    nextStep(record),
    savedDeadlines(record),
    caseDocuments(record),
    caseReviews(record),
  ]).map(({ text }) => text);
