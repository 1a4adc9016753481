import { formatCents, STATE_CODES, type PrepPack } from '@evenhand/api';
import { formatDay } from '../../calendar/days';
import { formatWhen, NOT_SET } from '../../prep/wording';
import { text } from '../questions/kinds';
import type { PackBackground, TemplateVersion } from '../types';
import { pageHeading, paper, paragraph, present, type Maybe } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';

const ESTIMATE = 'Estimate, verify with the court';
const ROWS_TO_FILL_IN = 5;

const sourceOf = ({
  citation,
  confirmWithClerk,
}: {
  citation?: string;
  confirmWithClerk: boolean;
}) => present([citation, confirmWithClerk && 'Confirm with the clerk']).join('. ');

const cover = (given: Given, { pack, case: facts, today }: PackBackground): Maybe<Block>[] => {
  const { answerDue, nextStep, progress } = pack;
  const whenOf = (eventId: string) => pack.timeline.find(({ id }) => id === eventId)?.when;
  // A hearing that the summons sets is in the timeline as the response.
  const hearing = whenOf('hearing') ?? ((facts.hearingOn ?? facts.appearOn) && whenOf('response'));
  const rows = present([
    given.text('yourName') && ['Prepared for', given.text('yourName')],
    facts.opposingParty && ['Other side', facts.opposingParty],
    facts.courtName && ['Court', facts.courtName],
    facts.caseNumber && ['Case number', facts.caseNumber],
    facts.amountCents ? ['Amount', formatCents(facts.amountCents)] : null,
    answerDue && [
      'Answer or appear by',
      present([
        formatWhen(answerDue.dueOn, answerDue.dueTime),
        answerDue.estimate && ESTIMATE,
      ]).join('. '),
    ],
    pack.kind !== 'settle_first' && ['Hearing', hearing ?? NOT_SET],
    [
      'Progress',
      `${progress.done} of ${progress.total} steps done, as of ${formatDay(today, 'long')}`,
    ],
  ]);
  return [
    { type: 'banner', label: 'Court prep pack', title: pack.title, subtitle: pack.subtitle },
    {
      type: 'table',
      shares: [0.28, 0.72],
      rows: rows.map(([label = '', value = '']) => [label, { text: value }]),
    },
    nextStep && {
      type: 'callout',
      entry: { text: `Next step: ${nextStep.text}`, note: nextStep.reason ?? '' },
    },
    ...pack.checks.map((check): Block => ({
      type: 'callout',
      urgent: check.tone === 'urgent',
      entry: { text: check.title, note: check.text, source: sourceOf(check) },
    })),
    paragraph(
      'This pack is for you. Do not file it or give it to the other side.',
      'Evenhand is not a law firm, and this is not a substitute for the advice of an attorney.',
      `Court rules vary, so check with the clerk. The law is as of ${formatDay(pack.lawAsOf, 'long')}.`,
    ),
  ];
};

const timeline = ({ timeline: events }: PrepPack): Block[] => [
  pageHeading('Timeline'),
  {
    type: 'table',
    columns: ['When', 'What'],
    shares: [0.31, 0.69],
    rows: events.map((event) => [
      { text: event.when, note: event.on && event.estimate ? ESTIMATE : '' },
      { text: event.title, note: event.note, source: sourceOf(event) },
    ]),
  },
];

const checklist = ({ sections }: PrepPack): Block[] => [
  pageHeading('Checklist'),
  ...sections.map(({ title, items }): Block => ({
    type: 'checklist',
    title,
    items: items.map((item) => ({
      text: item.text,
      done: item.done,
      note: item.reason ?? '',
      source: sourceOf(item),
    })),
  })),
];

const exhibitIndex = ({ exhibits, points }: PrepPack): Block[] => {
  const listed = exhibits.map(({ number, text: name, pointId }) => [
    String(number),
    name,
    points.find(({ id }) => id === pointId)?.text ?? '',
  ]);
  const blank = Array.from({ length: ROWS_TO_FILL_IN - listed.length }, (_, index) => [
    String(listed.length + index + 1),
    '',
    '',
  ]);
  return [
    pageHeading('Exhibit index'),
    {
      type: 'table',
      columns: ['No.', 'Exhibit', 'What it shows'],
      shares: [0.08, 0.52, 0.4],
      rows: [...listed, ...blank],
    },
    {
      type: 'table',
      columns: ['What has to be shown', 'By whom', 'Exhibits'],
      shares: [0.68, 0.16, 0.16],
      rows: points.map((point) => [
        { text: point.text, note: point.examples },
        point.burden === 'you' ? 'You' : 'The other side',
        point.exhibitNumbers.join(', ') || (point.gap ? 'None yet' : ''),
      ]),
    },
  ];
};

const outline = ({ outline: { lines } }: PrepPack): Block[] => [
  pageHeading('Your two-minute outline'),
  ...lines.map(({ prompt, hint, text: reply }): Block => ({
    type: 'prompt',
    entry: { text: prompt, note: hint },
    reply,
  })),
];

export const prepPackV1: TemplateVersion = {
  code: 'prep_pack',
  version: 1,
  kind: 'prep_pack',
  states: STATE_CODES,
  steps: () => [
    {
      key: 'cover',
      title: 'The cover',
      intro:
        'Everything else comes from your case: its dates, your ticks, your exhibits and your outline.',
      questions: [text('yourName', 'Your name', { optional: true })],
    },
  ],
  nextSteps: [
    'Print it and keep it with your papers. It is for you, so do not file it.',
    'When your case changes, regenerate it at no charge.',
  ],
  examples: { usual: { yourName: 'Jordan Reyes' } },
  write: (given, background) => ({
    title: 'Court prep pack',
    format: { style: 'handout' },
    papers: [
      paper('Evenhand court prep pack. Information, not legal advice.', [
        cover(given, background),
        ...[timeline, checklist, exhibitIndex, outline].map((part) => part(background.pack)),
      ]),
    ],
  }),
};
