import { FIND_LEGAL_AID } from '../../prep/actions';
import { answerLink, deadlineLink, PREP_PACK, READ_PAPERS } from '../links';
import { timeToRespond } from '../passages/answer-time';
import { byCourt } from '../passages/by-court';
import { caseChecks, caseDates } from '../passages/case-passages';
import { asDefendant, dateRule, reason, step } from '../passages/pack-steps';
import { FEDERAL, fromLaw, mentions, orUnknown, rules } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

const afterMissing = (asking: Asking, judgment: 'none' | 'entered', ...ids: string[]) =>
  ids.map((id) => step(asDefendant(asking), id, { facts: { judgment } }));

export const BEING_SUED: HelpTopic[] = [
  {
    id: 'answer-deadline',
    phrasings: `how long to answer, being sued how long do i have,
      how long to respond to the summons, court papers how long, when is my answer due in court,
      i got served, sued for a debt, sued over a credit card how long, debt collector is suing me,
      sued what do i do, sued in small claims do i answer, do i need a written answer,
      summons has a court date, sued do i have to go to court, constable papers, sheriff papers,
      sued in small claims how long, answer in small claims, file an answer how long,
      sued what time is it due, debt buyer is suing me how long, debt lawsuit papers,
      sued for a credit card, sued for a medical bill, sued for a loan how long,
      sued do i wait for the court date, sued for $5000 how long, lawsuit deadline,
      papers about a debt how long, answer by monday at 10am, papers say answer,
      file a response to the small claims, sued what now, sued do i answer or show up,
      answer or wait for the hearing, sued in small claims`,
    related: `defendant handed constable deputy door knocked delivered bank creditor dollars
      send wait notice written monday mail`,
    answer: (asking) => [
      orUnknown(asking, timeToRespond(asking)),
      !asking.court && fromLaw(asking, (law) => law.rules && law.unknownCourt.howToTell),
    ],
    link: deadlineLink,
  },
  {
    id: 'ignoring',
    phrasings: `ignore the lawsuit, skip the hearing, what happens if i ignore court,
      answer and skip the hearing, sued can i skip showing up, mail a written answer and skip it,
      filed an answer do i still have to go, do i have to attend the hearing`,
    related: 'job happen written mail instead',
    answer: (asking) => [
      orUnknown(
        asking,
        byCourt(asking, ({ response }) => response),
      ),
      'Losing that way is called a default judgment. It can be used to collect from you.',
      timeToRespond(asking),
    ],
    link: deadlineLink,
  },
  {
    id: 'how-served',
    phrasings: `papers left with my roommate, summons taped to my door,
      left the papers does that count, summons left with someone how long to answer,
      lawsuit came in the mail does that count, process server left it, papers left with,
      summons left with someone is that legal, summons came by mail how long,
      lawsuit left with someone`,
    related: 'roommate wife husband mom son daughter neighbor door mail copy home longer answer',
    answer: (asking) => [
      !mentions(asking, 'howlong') && rules(asking, 'howServed'),
      orUnknown(asking, timeToRespond(asking)),
      rules(asking, 'howServed'),
    ],
    link: deadlineLink,
  },
  {
    id: 'other-service',
    phrasings: `served by publication, summons in the newspaper, lawsuit publication,
      waive service, was served while out of state how long to answer, got served out of state`,
    answer: (asking) => [orUnknown(asking, rules(asking, 'otherService'))],
    link: deadlineLink,
  },
  {
    id: 'bad-service',
    phrasings: `got served on a sunday, served improperly, improper service,
      summons went to the wrong address, was served wrong, was served properly, motion to quash,
      bad service, was served incorrectly, process server came on a sunday`,
    answer: (asking) => [
      orUnknown(
        asking,
        mentions(asking, 'sunday') && rules(asking, 'sundayService'),
        step(asDefendant(asking), 'object-first'),
        dateRule(asking, 'object-to-service'),
        rules(asking, 'howServed'),
      ),
      'Even if service was wrong, do not let the deadline pass.',
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'counting-days',
    phrasings: `do weekends count, deadline falls on a weekend, deadline lands on a holiday,
      answer due on sunday, how do i count the days to answer, weekends included in the deadline,
      does the day i was served count, answer business days, last day is a sunday monday,
      sunday until monday`,
    answer: (asking) => [
      caseDates(asking.record, 'response'),
      asking.record?.pack.answerDue?.steps.join(' '),
      orUnknown(
        asking,
        fromLaw(
          asking,
          (law) =>
            law.rules && {
              ...law.calendar.source,
              text: 'Skip the day you were served, then count calendar days, weekends and holidays included. If the last day is a Saturday, Sunday or court holiday, the deadline moves to the next business day. Not every holiday closes every court, so ask the clerk before relying on one.',
            },
        ),
      ),
      timeToRespond(asking),
    ],
    link: deadlineLink,
  },
  {
    id: 'more-time',
    phrasings: 'more time to answer, extend the deadline, sued need more time, get an extension',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'moreTime')),
      'Until you have more time in writing, go by the first deadline.',
      timeToRespond(asking),
    ],
    link: answerLink,
  },
  {
    id: 'which-court',
    phrasings: `which court am i being sued in, how to tell the type of court,
      is my lawsuit small claims or regular, limited civil case, type of court limit`,
    answer: (asking) => [
      orUnknown(
        asking,
        byCourt(asking, ({ howToTell, limit }) => [mentions(asking, 'limit') && limit, howToTell]),
      ),
      rules(asking, 'courtLimits'),
    ],
    link: READ_PAPERS,
  },
  {
    id: 'wrong-place',
    phrasings: `sued in the wrong county, collector sue me in a different county,
      court is hours away, where can a collector sue me, change venue,
      debt lawsuit filed far away is that allowed`,
    answer: (asking) => [
      FEDERAL.venue,
      rules(asking, 'venue'),
      step(asDefendant(asking), 'object-first'),
      dateRule(asking, 'move-case'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'missed-deadline',
    phrasings: `missed the deadline to answer, too late to answer, missed my deadline,
      file a late answer, got served and forgot, never answered the lawsuit,
      application for default, request for default, missed the answer no judgment yet,
      didnt file and the deadline passed, too late to file`,
    related: 'passed late sued summons over still',
    answer: (asking) => [
      caseChecks(asking.record, 'deadline'),
      afterMissing(asking, 'none', 'late-answer', 'late-appear', 'undo-default'),
      'Ask the clerk whether there is already a judgment. If there is, the time to undo it is short.',
      afterMissing(asking, 'entered', 'set-aside'),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'default-judgment',
    phrasings: `default judgment, set aside a default judgment,
      how long to vacate a default judgment, undo a judgment, missed my court date,
      missed court and lost, missed the hearing can i get a do over,
      missed small claims how long to undo, there is a judgment against me,
      missed it and there is a judgment, reopen my case`,
    related: 'entered judge lost sick hospital emergency excuse stuck clerk won against',
    answer: (asking) => [
      caseDates(asking.record, 'set-aside'),
      orUnknown(
        asking,
        afterMissing(
          asking,
          'entered',
          'set-aside',
          'set-aside-time',
          'never-served',
          'late-appeal',
          'explain-default',
        ),
      ),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'never-served',
    phrasings: `never served, judgment but i was never served, default judgment i never knew about,
      garnished but never got papers, never served how long to undo the judgment,
      found out about a judgment, debt buyer judgment never knew,
      bank frozen never knew about the lawsuit, judgment from years ago never served`,
    related: 'address moved surprise bank wages notice letter',
    answer: (asking) => [
      orUnknown(
        asking,
        afterMissing(
          asking,
          'entered',
          'never-served',
          'debt-buyer-default',
          'set-aside',
          'set-aside-time',
          'explain-default',
          'get-default-papers',
        ),
      ),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'their-proof',
    phrasings: `debt buyer, what does a debt buyer have to prove,
      debt buyer is suing me what proof, do they have to attach the contract to the lawsuit,
      what must they prove in court about the debt, debt buyer records, debt buyer have to show,
      debt buyer notice of assignment, lawsuit nothing attached`,
    related: 'prove contract own original statements buy company standing papers',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'debtProof')),
      step(asDefendant(asking), 'ask-for-records'),
      reason(asDefendant(asking), 'who-sued'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'not-my-debt',
    phrasings: `identity theft, debt is not mine, sued for a credit card i never opened,
      collector has the wrong person, someone opened a loan in my name`,
    answer: (asking) => [
      step(asDefendant(asking), 'identity-theft'),
      'If you are sued on a debt that is not yours, you must still respond on time and say so.',
      rules(asking, 'identityTheft'),
      FEDERAL.validation,
    ],
    link: answerLink,
  },
];
