import { formatDay, formatTime } from '../calendar/days';
import type { Rule } from '../sources';
import type { Step } from '../states/types';
import type { Situation } from './situation';

export const NOT_SET = 'Not set yet';

export const formatWhen = (on: string, time: string | null): string =>
  time ? `${formatTime(time)} on ${formatDay(on)}` : formatDay(on);

/** "on Mon, Jan 11, 2027" or "at 9:00 a.m. on Mon, Jan 11, 2027" */
export const atWhen = (on: string, time: string | null): string =>
  `${time ? 'at' : 'on'} ${formatWhen(on, time)}`;

const opponentOf = ({ facts }: Situation): string => facts.opposingParty || 'the other side';

/** Puts in the other side's name, without doubling the period of "Acme, Inc." */
export const fillNames = (text: string, situation: Situation): string => {
  const name = opponentOf(situation);
  return text.replace(/\{opponent\}(\.?)/g, (_, period: string) =>
    name.endsWith('.') ? name : name + period,
  );
};

/** A step whose reason is a rule of law. */
export const because = (rule: Rule): Pick<Step, 'reason' | 'source'> => ({
  reason: rule.text,
  source: rule,
});
