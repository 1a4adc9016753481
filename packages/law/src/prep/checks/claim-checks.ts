import { STATE_NAMES, formatCents } from '@evenhand/api';
import { daysBetween, formatDay } from '../../calendar/days';
import { WRITE_DEMAND, editCase } from '../actions';
import { isTicked } from '../entries';
import { proofFor } from '../proof/proof-for';
import { depositDue, limitationsFor, timeToSueEnds } from '../time-to-sue';
import type { Check } from './finding';

const SHORT_OF_TIME_DAYS = 90;

export const checkAmount: Check = ({ facts, law, court, defending, kind }) => {
  const { limit } = court;
  if (!limit) return null;
  const sources = [limit];
  if (!facts.amountCents) {
    return kind === 'small_claims_plaintiff'
      ? {
          tone: 'info',
          title: 'Add the amount to check it against the limit',
          text: limit.text,
          sources,
          action: editCase('amountCents', 'Add the amount'),
        }
      : null;
  }
  const amount = formatCents(facts.amountCents);
  const lowestLimit = Math.min(
    ...law.courts.map(({ smallClaimsPart }) => smallClaimsPart?.limit?.value ?? Infinity),
  );
  if (
    court === law.smallClaimsCourt &&
    facts.amountCents > lowestLimit &&
    facts.amountCents <= limit.value
  ) {
    return {
      tone: 'warning',
      title: `${amount} is over the limit of some small claims courts`,
      text: limit.text,
      sources,
      action: editCase('court', 'Choose the court'),
    };
  }
  if (facts.amountCents <= limit.value)
    return {
      tone: 'ok',
      title: `${amount} is within the ${defending ? "court's" : 'small claims'} limit`,
      text: limit.text,
      sources,
    };
  return defending
    ? {
        tone: 'warning',
        title: `${amount} is over this court's limit`,
        text: `${limit.text} Check the court's name on your papers, since your deadline depends on it. Interest and costs may explain the gap.`,
        sources,
        action: editCase('court', 'Check the court'),
      }
    : {
        tone: 'warning',
        title: `${amount} is over the ${formatCents(limit.value)} small claims limit`,
        text: `${limit.text} Ask the clerk whether you may give up the extra, or which court takes a larger claim.`,
        sources,
        action: editCase('amountCents', 'Change the amount'),
      };
};

export const checkAge: Check = (situation) => {
  const { facts, law, defending, acted, today, kind } = situation;
  const limitations = limitationsFor(situation);
  if (limitations.length === 0) {
    return {
      tone: 'info',
      title: 'Check the time limit to sue',
      text: `We do not have the limit for ${STATE_NAMES[facts.state]} damage claims. It is often shorter than for contracts. Ask legal aid or a law library.`,
    };
  }
  const periods = [
    ...limitations.map(({ text }) => text),
    ...(law.rules
      ? []
      : ['Credit cards, spoken deals and other claims often have a different limit.']),
  ].join(' ');
  const ends = timeToSueEnds(situation);
  if (!ends || !facts.aroseOn) {
    return kind === 'settle_first'
      ? null
      : {
          tone: 'info',
          title: `Add ${proofFor(situation).startedBy} to check the claim's age`,
          text: periods,
          sources: limitations,
          action: editCase('aroseOn', 'Add the date'),
        };
  }

  const suedOn = (defending ? facts.servedOn : facts.filedOn) ?? today;
  const range =
    ends.latest === ends.earliest
      ? `on ${formatDay(ends.earliest, 'long')}`
      : `between ${formatDay(ends.earliest, 'long')} and ${formatDay(ends.latest, 'long')}`;
  const text = `${periods} Counted from ${formatDay(facts.aroseOn, 'long')}, the time ends ${range}.`;
  if (suedOn > ends.earliest) {
    const revival = defending ? law.rules?.revival : undefined;
    const meaning = defending
      ? `What counts is the day the case was filed. The judge will not check this for you: you must raise it. ${revival?.text ?? 'Paying or promising to pay can restart the time.'}`
      : 'Some events pause or restart the time. Legal aid can tell you whether one applies.';
    return {
      tone: 'warning',
      title: `This ${kind === 'debt_defendant' ? 'debt' : 'claim'} may be too old to sue on`,
      text: `${text} ${meaning}`,
      sources: [...limitations, revival],
    };
  }
  if (!defending && !acted && daysBetween(today, ends.earliest) <= SHORT_OF_TIME_DAYS)
    return { tone: 'urgent', title: 'Your time to sue may end soon', text, sources: limitations };
  if (!law.rules)
    return {
      tone: 'info',
      title: 'Within the time limit for a written contract',
      text,
      sources: limitations,
    };
  if (kind === 'debt_defendant' && !facts.debtKind)
    return {
      tone: 'info',
      title: 'Add the kind of debt to finish checking its age',
      text: `${text} Other kinds of debt can have a shorter limit.`,
      sources: limitations,
      action: editCase('debtKind', 'Add the kind of debt'),
    };
  return {
    tone: defending ? 'info' : 'ok',
    title: 'The claim does not look too old',
    text,
    sources: limitations,
  };
};

export const checkDemand: Check = ({ kind, law, entries, acted }) => {
  const rule = law.rules?.demandFirst;
  if (
    kind !== 'small_claims_plaintiff' ||
    !rule?.value ||
    acted ||
    isTicked(entries, 'send-demand')
  )
    return null;
  return {
    tone: 'warning',
    title: 'You must ask for the money before you sue',
    text: rule.text,
    sources: [rule],
    action: WRITE_DEMAND,
  };
};

export const checkDeposit: Check = (situation) => {
  const { facts, law, defending, acted, entries, today } = situation;
  if (defending || facts.claimKind !== 'deposit') return null;
  const { returnDays, noticeFirst } = law.facts.deposit;
  if (noticeFirst && !acted && !isTicked(entries, 'send-demand')) {
    return {
      tone: 'warning',
      title: 'Write to the landlord before you sue',
      text: noticeFirst.text,
      sources: [noticeFirst],
      action: WRITE_DEMAND,
    };
  }
  const due = depositDue(situation);
  if (!due) return null;
  const counted = `Day ${due.days} after you moved out ${today > due.on ? 'was' : 'is'} ${formatDay(due.on, 'long')}.`;
  const text = noticeFirst ? `${counted} ${noticeFirst.text}` : counted;
  return today > due.on
    ? {
        tone: 'ok',
        title: `The landlord's ${due.days} days have gone by`,
        text,
        sources: [returnDays],
      }
    : {
        tone: 'warning',
        title: 'The landlord may still have time',
        text: `${text} A case filed before then may be too early.`,
        sources: [returnDays],
      };
};
