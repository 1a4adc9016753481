import type { Deadline, PrepAction } from '@evenhand/api';
import { plusCourtDays, rollToCourtDay, withEveryClosure } from '../../calendar/court-days';
import { formatDay, plusDays } from '../../calendar/days';
import { RESPONSE_DEADLINES } from '../../deadlines/answer-due';
import { mustAttend } from '../../deadlines/case-facts';
import { cite } from '../../sources';
import type { DateRule } from '../../states/types';
import { ADD_DATE } from '../actions';
import { applicable } from '../conditions';
import { isTicked } from '../entries';
import type { Situation } from '../situation';
import { depositDue, limitationsFor, timeToSueEnds } from '../time-to-sue';

export type CaseEvent = Partial<ReturnType<typeof cite>> & {
  id: string;
  title: string;
  note: string;
  on: string | null;
  time?: string | null;
  estimate?: boolean;
  /** Absent for history, and once there is nothing left to do by that date. */
  kind?: Deadline['kind'];
  askForDate?: PrepAction;
};

const EXHIBITS_READY: DateRule = {
  id: 'copy-exhibits',
  doneWith: 'copy-exhibits',
  title: 'Have your exhibits and outline ready',
  from: 'hearing',
  days: -7,
  note: 'Our suggestion, not a court rule. A week leaves time to fill a gap.',
};

const countFrom = (
  { id, title, from, days, courtDaysOnly, doneWith, note, source }: DateRule,
  situation: Situation,
): CaseEvent => {
  const { facts, hearing, law, entries, today } = situation;
  const start = {
    served: facts.servedOn,
    filed: facts.filedOn,
    // The hearing may be a later one, so no time is added to it.
    printed: facts.appearOn ?? (days < 0 ? hearing?.on : null),
    hearing: hearing?.on,
    judgment: facts.judgmentOn,
  }[from];
  const event = { id, title, note, ...cite(source) };
  if (!start) return { ...event, on: null, askForDate: ADD_DATE[from] };

  const calendar = withEveryClosure(law.calendar);
  const counted = courtDaysOnly ? plusCourtDays(start, days, calendar) : plusDays(start, days);
  const on = rollToCourtDay(counted, -1, calendar);
  const moved =
    on === counted
      ? ''
      : ` The count ends on ${formatDay(counted, 'short')}, when the court may be closed, so we show the court day before.`;
  const mayRemain =
    moved && days > 0
      ? ' If you miss it, ask the clerk whether the next court day still counts.'
      : '';
  const settled =
    (doneWith && isTicked(entries, doneWith)) ||
    (doneWith === 'serve-claim' && facts.servedOn) ||
    (days < 0 && start < today) ||
    (from !== 'judgment' && facts.judgmentOn);
  return {
    ...event,
    on,
    note: note + moved + mayRemain,
    estimate: true,
    ...(!settled && { kind: source ? 'filing' : 'other' }),
  };
};

const responseEvents = ({ defending, response, court, acted, hearing }: Situation): CaseEvent[] => {
  const duty = court.response.value;
  if (!defending || (!response && hearing && duty === 'appear')) return [];
  const { title, kind } = RESPONSE_DEADLINES[duty];
  if (!response) {
    return [
      {
        id: 'response',
        title,
        note: court.response.text,
        on: null,
        ...cite(court.response),
        askForDate: court.count ? ADD_DATE.served : ADD_DATE.printed,
      },
    ];
  }
  const { dueOn, dueTime, steps, ...basis } = response.due;
  const stillToAttend =
    (mustAttend(court) || hearing?.on === dueOn) &&
    duty !== 'answer' &&
    response.nearness.status !== 'passed';
  return [
    {
      id: 'response',
      title,
      note: steps.join(' '),
      on: dueOn,
      time: dueTime,
      ...basis,
      ...((!acted || stillToAttend) && { kind }),
    },
  ];
};

const earlierCountEvents = ({ earlierCount }: Situation): CaseEvent[] => {
  if (!earlierCount) return [];
  const { dueOn, dueTime, steps, ...basis } = earlierCount;
  return [
    {
      id: 'counted-answer',
      title: 'Answer may be due',
      note: ['This applies if the date on your papers is for a hearing.', ...steps].join(' '),
      on: dueOn,
      time: dueTime,
      kind: 'filing',
      ...basis,
    },
  ];
};

const claimEvents = (situation: Situation): CaseEvent[] => {
  const { law, defending, acted } = situation;
  const { returnDays } = law.facts.deposit;
  const deposit = depositDue(situation);
  // Elsewhere we hold only the period for written contracts, which can be years too long.
  const sueBy = defending || acted || !law.rules ? null : timeToSueEnds(situation);
  const events: CaseEvent[] = [];
  if (deposit)
    events.push({
      id: 'deposit-due',
      title: "The landlord's time to account for the deposit ends",
      note: `Day ${deposit.days} after the move-out.`,
      on: deposit.on,
      estimate: true,
      ...cite(returnDays),
    });
  if (sueBy) {
    const on = rollToCourtDay(sueBy.next, -1, withEveryClosure(law.calendar));
    events.push({
      id: 'sue-by',
      title: 'The time to sue may end',
      note:
        sueBy.next === sueBy.earliest
          ? 'We used the shortest period that we know could apply. File well before it.'
          : 'A shorter period that could apply has already ended. This is the next one.',
      on,
      estimate: true,
      kind: 'filing',
      ...cite(...limitationsFor(situation)),
    });
  }
  return events;
};

const historyEvents = ({ facts, defending }: Situation): CaseEvent[] =>
  [
    {
      id: 'served',
      title: defending ? 'You were served' : 'The papers were served',
      on: facts.servedOn ?? null,
    },
    { id: 'filed', title: 'You filed', on: facts.filedOn ?? null },
    { id: 'judgment', title: 'Judgment', on: facts.judgmentOn ?? null },
  ].flatMap((event) => (event.on ? [{ ...event, note: 'From your case details.' }] : []));

const hearingEvents = ({
  hearing,
  response,
  court,
  defending,
  today,
  kind,
}: Situation): CaseEvent[] => {
  const duty = court.response.value;
  const shownAsResponse =
    defending &&
    (hearing ? duty !== 'answer' && hearing.on === response?.due.dueOn : mustAttend(court));
  if (shownAsResponse || (!hearing && kind === 'settle_first')) return [];
  const event = { id: 'hearing', title: 'Hearing' };
  if (!hearing)
    return [
      {
        ...event,
        on: null,
        note: "Watch for the court's notice, then add the date.",
        askForDate: ADD_DATE.hearing,
      },
    ];
  return [
    {
      ...event,
      ...hearing,
      note: "The court's notice gives the hour and the room.",
      ...(hearing.on >= today && { kind: 'hearing' }),
    },
  ];
};

/** The case's dates, in the order in which a case usually runs. */
export const listEvents = (situation: Situation): CaseEvent[] => {
  const rules =
    situation.kind === 'settle_first'
      ? []
      : applicable([...situation.law.dates, EXHIBITS_READY], situation);
  const counted = (start: DateRule['from']) =>
    rules
      .filter(({ from }) => from === start)
      .sort((a, b) => a.days - b.days)
      .map((rule) => countFrom(rule, situation));
  return [
    ...historyEvents(situation),
    ...claimEvents(situation),
    ...counted('printed'),
    ...earlierCountEvents(situation),
    ...responseEvents(situation),
    ...counted('served'),
    ...counted('filed'),
    ...counted('hearing'),
    ...hearingEvents(situation),
    ...counted('judgment'),
  ];
};
