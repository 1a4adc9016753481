import { SUNDAY, formatDay, weekdayOf } from '../../calendar/days';
import { warnOfEarlierCount } from '../../deadlines/answer-due';
import { ADD_DATE, editCase } from '../actions';
import type { Check } from './finding';

const AFTER_MISSING = {
  unknown:
    'Is there a judgment against you? The clerk can tell you, and your next step depends on it. If you already responded, tick that step in your pack.',
  none: 'You said there is no judgment yet. That can change any day, so act today. Once you have responded, tick that step in your pack.',
  entered:
    'You said there is a judgment. You can ask the judge to undo it, but the time to ask is short.',
};

export const checkDeadline: Check = ({
  judgment,
  court,
  defending,
  response,
  hearing,
  acted,
  missedOn,
  late,
}) => {
  const sources = [court.count?.source ?? court.response];
  const duty = { answer: 'answer', appear: 'appear', both: 'appear', unsure: 'respond' }[
    court.response.value
  ];
  if (late) {
    const undated =
      judgment === 'entered'
        ? 'There is a judgment against you'
        : `Your time to ${duty} may have passed`;
    const title = missedOn
      ? `Your ${response?.due.estimate ? 'estimated ' : ''}date to ${duty}, ${formatDay(missedOn, 'long')}, has passed`
      : undated;
    return {
      tone: 'urgent',
      title,
      text: AFTER_MISSING[judgment],
      sources,
      action: editCase('judgment', 'Say whether there is a judgment'),
    };
  }
  if (!defending || acted) return null;
  if (response?.nearness.status === 'today')
    return {
      tone: 'urgent',
      title: `Due today: you must ${duty}`,
      text: response.nearness.note ?? court.response.text,
      sources,
    };
  if (response || (hearing && court.response.value === 'appear')) return null;
  return {
    tone: 'urgent',
    title: 'We do not know your deadline yet',
    text: 'It may be only days away. Missing it can lose the case.',
    action: court.count ? ADD_DATE.served : ADD_DATE.printed,
  };
};

export const checkPrintedDate: Check = ({ earlierCount, court }) =>
  earlierCount && {
    tone: 'urgent',
    title: 'Your answer may be due before the printed date',
    text: warnOfEarlierCount(earlierCount),
    sources: [court.count?.source],
    action: editCase('appearOn', 'Check the printed date'),
  };

export const checkSmallAmount: Check = ({ facts, court: { printsDateUpTo: rule }, acted, late }) =>
  rule && facts.amountCents && facts.amountCents <= rule.value && !facts.appearOn && !acted && !late
    ? {
        tone: 'warning',
        title: 'A case of this size usually has a date to come to court',
        text: `${rule.text} Read your summons again, and go by what it says.`,
        sources: [rule],
        action: editCase('court', 'Check the court'),
      }
    : null;

export const checkServedContract: Check = ({ facts }) =>
  facts.type === 'contract' && facts.servedOn
    ? {
        tone: 'urgent',
        title: 'If you were sued, a court deadline is running',
        text: 'This pack is for settling before court, and counts no deadline. Change the case to a debt lawsuit or a small claim to see yours.',
        action: editCase('type', 'Change the case type'),
      }
    : null;

export const checkUnknownCourt: Check = ({ court, response, acted, late }) =>
  court.response.value === 'unsure' && response?.due.estimate && !acted && !late
    ? {
        tone: 'warning',
        title: 'Your papers may print a sooner date',
        text: `${court.howToTell.text} If you find a date to come to court, add it.`,
        sources: [court.howToTell],
        action: ADD_DATE.printed,
      }
    : null;

export const checkServiceDay: Check = ({ facts: { servedOn }, law, defending, acted, today }) => {
  if (!defending || !servedOn) return null;
  const action = editCase('servedOn', 'Check the date');
  if (servedOn > today)
    return {
      tone: 'warning',
      title: 'The day you were served is in the future',
      text: 'If that is a slip, your real deadline is sooner than the one we show.',
      action,
    };
  const rule = law.rules?.sundayService;
  if (!rule || acted || weekdayOf(servedOn) !== SUNDAY) return null;
  return {
    tone: 'info',
    title: 'You were served on a Sunday',
    text: `${rule.text} Your deadline still stands.`,
    sources: [rule],
    action,
  };
};

export const checkPastHearing: Check = ({ facts, hearing, today, late }) =>
  hearing && hearing.on < today && !late && !facts.judgmentOn
    ? {
        tone: 'warning',
        title: `Your court date, ${formatDay(hearing.on, 'long')}, has passed`,
        text: 'If the judge decided, the time to appeal may be running. If there is a new date, add it. If you missed it, call the clerk today.',
        action: ADD_DATE.judgment,
      }
    : null;
