import type { Paper } from '@evenhand/api';
import { daysBetween, SATURDAY, SUNDAY, weekdayOf } from '../calendar/days';
import { endOfLast, has, loose, upTo } from './loose';
import { printedDates, type PrintedDate } from './printed-dates';
import { heaviestOf } from './votes';

const WEEKDAY_LEAD = loose(
  /((mon|tues|wednes|thurs|fri|satur|sun)day |\b(MON|TUES?|WED|THU|THURS|FRI)\b )?(this )?(the )?$/,
);
const LABEL = loose(
  /(court|hearing|trial|return|appearance|conference|pretrial|mediation) (date|day)( (and|&|\/) time)?( is)? $/,
  /date (and time )?(of|for) (the |your )?(hearing|trial|appearance)( is)? $/,
  /(hearing|trial|conference|case|claim|matter) (is |has been |will be )?(set|scheduled|held|heard|tried) (for|on|as follows) (date )?$/,
  /(hearing|trial|pretrial conference): (date )?$|returnable (on )?$|(must|required to|ordered to) (appear|attend)( (in )?court)? on $/,
);
const ATTEND = loose(
  /appear(ance)?(?! by filing)|attend|(go|come) to (the )?court|be present|comparecer|presentarse|audiencia|juicio/,
  /hearing(?! from)|(?<!place of )trial|be (heard|held|tried)|court date|return da(te|y)|will move/,
);
const STILL_TO_COME = loose(
  /(must|shall|please) (\w{2,10} ){0,2}(appear|attend|go|come|be present)|(required|commanded|summoned|directed|ordered|notified|cited|you (are|need|have))[^.]{0,60}to (be and |personally )?(appear|attend)/,
  /attend court|will (be|move|take place|hold)|(is|been) (hereby )?(set|scheduled)|return da(te|y)|(trial|hearing|date) is\b|(debe|que) (comparecer|presentarse)/,
);
const PAPERWORK = loose(
  /(filed|file date|filing date|dated|issued?|served|service|delivered|received|signed|entered|rendered|mailed|mailing|witness|sealed|purchased|printed|sworn|ordered|executed|posted|came to hand)( (on|this|date))* $/,
  /(dated|issued|signed|witness|my hand|done and ordered)\b[^.]{0,70}$/,
);
const OTHER_DATE = loose(
  /(\bby|(?<!on or )before|than|until|since|from|after|as of|through|about|\bdue( on)?|\brev|revised|effective|expires( on)?) $/,
);
const NOT_TO_ATTEND = loose(
  /(failed|failing) to appear|did not appear|(came|coming) (on|before|to be)|was (heard|held|called|set|scheduled|filed)|appeared|(previously|originally) (set|scheduled)/,
  /(fil(e|ing)|serve) (a|an|your) (written )?(answer|response)(?!.{0,320}(appear|hearing|trial))|answer is due|monday next/,
);
const SIDE_EVENT = loose(
  /case management|status (conference|hearing|date)|show cause|scheduling conference|trial setting|progress call/,
);
const STAMP = /[FT][Il1]L[EC]D|RECE[Il1]VED|[Ee]-?[Ff]iled|ally [Ff]iled/g;
const SERVER_NOTE = loose(/^.{0,45}(initials|\bID ?#|badge|process server|served by)/);
const SENTENCE_END = /(?<![A-Z][a-z]{0,4})[a-z]{3}\. (?=[A-Z])/g;
const HOUR =
  /(?<![\d:])([0O]?[1-9Il]|[1Il][012OIl])([:.][0-5OIl][05OS](?![:\d])| (o clock|[AP] M\b))/;
const HOUR_BESIDE = loose(new RegExp(`^\\D{0,14}${HOUR.source}`));
const ANY_HOUR = loose(HOUR);
const NEED_NOT_COME = loose(
  /(need not|not (have|need|required) to) (come|go|appear)[^.]{0,25} on (the return|this|that) da(te|y)|not a (court|hearing) date/,
);
const ON = loose(/(on|on or before|for|\bel( dia)?) $/);
const DATE_COMES_FIRST = /(\. On|that,? on) $/;
const MOST_DAYS_AHEAD = 366;

const leadOf = ({ before }: PrintedDate) => before.replace(WEEKDAY_LEAD, '');

/** 2 for a date that is labeled or ordered, 1 for one in a table, and 0 for any other. */
const weigh = (date: PrintedDate) => {
  const lead = leadOf(date);
  const sentence = has(lead, DATE_COMES_FIRST)
    ? upTo(date.after, SENTENCE_END)
    : lead.slice(endOfLast(lead, SENTENCE_END));
  const isSideEvent = has(`${lead.slice(-200)} ${date.after.slice(0, 60)}`, SIDE_EVENT);
  if (isSideEvent || has(lead, OTHER_DATE)) return 0;
  if (has(lead, LABEL)) return 2;
  if (has(lead, PAPERWORK) || has(sentence, NOT_TO_ATTEND) || has(date.after, SERVER_NOTE))
    return 0;
  if (has(lead, ON) && has(sentence, ATTEND)) {
    const hasHour = has(`${sentence} ${date.after.slice(0, 80)}`, ANY_HOUR);
    return hasHour && has(sentence, STILL_TO_COME) ? 2 : 0;
  }
  // A form's columns are read across, so a filing stamp's date can land beside talk of the trial.
  const isInTable = has(date.after, HOUR_BESIDE) && !/ on $/.test(lead) && !has(lead, STAMP);
  return isInTable && has(lead, ATTEND) ? 1 : 0;
};

/** The one day on which the papers tell their reader to come to court. */
export const readAppearance = (text: string, kind: Paper['kind']): string | null => {
  const isOver = kind === 'default' && !has(text, STILL_TO_COME);
  if (isOver || has(text, NEED_NOT_COME)) return null;
  const dates = printedDates(text).map((date) => ({
    ...date,
    value: date.day,
    weight: weigh(date),
  }));
  const [day, ...rivals] = new Set(heaviestOf(dates).map(({ value }) => value));
  if (!day || rivals.length > 0 || [SATURDAY, SUNDAY].includes(weekdayOf(day))) return null;

  const daysAhead = dates.flatMap((date) =>
    date.day && date.weight === 0 && has(leadOf(date), PAPERWORK) ? daysBetween(date.day, day) : [],
  );
  const sinceIssue = Math.min(...daysAhead);
  return daysAhead.length === 0 || (sinceIssue > 0 && sinceIssue <= MOST_DAYS_AHEAD) ? day : null;
};
