import type { Finding, Topic } from '@evenhand/api';
import { capitalize } from '../figures';
import { readClause, type ClauseSource } from './clause';
import type { Sentences } from './entry';
import { readOptOut } from './opt-out';
import { describeOtherFigures } from './other-figures';
import { PLAYBOOK } from './playbook';
import { settleTopic } from './settle-topic';

type Description = Pick<
  Finding,
  | 'topic'
  | 'title'
  | 'severity'
  | 'explanation'
  | 'suggestedAsk'
  | 'replacement'
  | 'figures'
  | 'reminder'
>;

const paragraphOf = (sentences: Sentences): string =>
  sentences.flatMap((sentence) => (sentence ? [capitalize(sentence)] : [])).join(' ');

/** Says what a clause of a known topic means for the user, and what they could ask for instead. */
export const describeClause = (source: ClauseSource & { topic: Topic }): Description => {
  const clause = readClause(source);
  const topic = settleTopic(source.topic, clause);
  const entry = PLAYBOOK[topic];
  const reading = entry.read(clause);
  const optOut = entry.optOutOf ? readOptOut(clause, entry.optOutOf) : null;
  const says = [...reading.says, optOut?.sentence];
  const figures = Object.entries({ ...reading.figures, optOutDays: optOut?.days });

  return {
    topic,
    title: entry.title,
    severity: reading.severity,
    explanation: paragraphOf([...says, ...describeOtherFigures(clause, says.join(' ')), entry.why]),
    suggestedAsk: reading.ask,
    replacement: paragraphOf(reading.replacement),
    figures: Object.fromEntries(figures.filter(([, value]) => value !== undefined)),
    reminder: optOut?.reminder ?? reading.reminder ?? null,
  };
};
