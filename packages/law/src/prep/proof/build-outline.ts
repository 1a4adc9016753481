import { formatCents, type Exhibit, type PrepPack } from '@evenhand/api';
import { formatDay } from '../../calendar/days';
import { latestEntry } from '../entries';
import type { Situation } from '../situation';
import { depositDue } from '../time-to-sue';
import { fillNames } from '../wording';
import { CLAIMS } from './claims';
import { proofFor } from './proof-for';

const WORDS_PER_MINUTE = 130;
const SPOKEN_EXHIBIT_WORDS = 12;

const wordsOf = (text: string | null) => text?.match(/\S+/g) ?? [];

const openingOf = (situation: Situation) => {
  const { facts, defending, kind } = situation;
  const amount = facts.amountCents ? ` for ${formatCents(facts.amountCents)}` : '';
  const subject = kind !== 'debt_defendant' && CLAIMS[facts.claimKind ?? 'other'].subject;
  const claim = defending
    ? `I am being sued by {opponent}${amount}.`
    : `I have a claim against {opponent}${amount}.`;
  const sentences = [
    kind !== 'settle_first' && 'Your Honor, I am speaking for myself.',
    fillNames(claim, situation),
    subject && `It is about ${subject}.`,
  ];
  return sentences.filter(Boolean).join(' ');
};

const depositDatesOf = (situation: Situation) => {
  const { facts, defending } = situation;
  const due = depositDue(situation);
  if (defending || !due || !facts.aroseOn) return [];
  const text = `I moved out on ${formatDay(facts.aroseOn, 'long')}. Day ${due.days} after that was ${formatDay(due.on, 'long')}.`;
  return [
    {
      id: 'dates',
      prompt: 'The key dates',
      hint: 'When you moved out, and when the deposit was due back.',
      text,
    },
  ];
};

const spokenExhibit = ({ number, text }: Exhibit) => {
  const words = wordsOf(text);
  const name = words.slice(0, SPOKEN_EXHIBIT_WORDS).join(' ');
  if (words.length > SPOKEN_EXHIBIT_WORDS) return `Exhibit ${number}: ${name}…`;
  return `Exhibit ${number}: ${name}${/[.!?]$/.test(name) ? '' : '.'}`;
};

/** Our sentences restate only what the user entered. Every admission and defense is theirs to write. */
export const buildOutline = (situation: Situation, exhibits: Exhibit[]): PrepPack['outline'] => {
  const { facts, kind, defending, entries } = situation;
  const award =
    kind === 'small_claims_plaintiff' && facts.amountCents
      ? `I ask the court to award me ${formatCents(facts.amountCents)} and my court costs.`
      : null;
  const story = proofFor(situation).story.map((line) => ({ ...line, text: null }));
  const lines = [
    {
      id: 'opening',
      prompt: 'Why you are here',
      hint: 'Who the case is between, and what it is about.',
      text: openingOf(situation),
    },
    ...story.slice(0, 1),
    ...depositDatesOf(situation),
    ...story.slice(1),
    {
      id: 'proof',
      prompt: 'Your proof',
      hint: 'Name each exhibit by its number, and say what it shows.',
      text: exhibits.map(spokenExhibit).join(' ') || null,
    },
    {
      id: 'request',
      prompt: 'What you ask for',
      hint: defending
        ? 'For example, to rule for you, or to lower the amount.'
        : 'The exact amount, and your costs.',
      text: award,
    },
  ].map((line) => {
    const entry = latestEntry(entries, 'outline', line.id);
    return { ...line, text: entry?.text || line.text, entryId: entry?.id ?? null };
  });
  const words = lines.flatMap(({ text }) => wordsOf(text)).length;
  return { lines, speakingSeconds: Math.round((words / WORDS_PER_MINUTE) * 60) };
};
