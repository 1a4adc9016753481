import { daysBetween, SATURDAY, SUNDAY, weekdayOf } from '../calendar/days';
import { endOfLast, has, loose } from './loose';
import { printedDates, type PrintedDate } from './printed-dates';
import { heaviestOf } from './votes';

const WEEKDAY_LEAD = loose(
  /((mon|tues|wednes|thurs|fri|satur|sun)day |\b(MON|TUES?|WED|THU|THURS|FRI)\b )?(this )?(the )?$/,
);
const LABEL = loose(
  /(court|hearing|trial|return|appearance|conference|pretrial|mediation) (date|day)( (and|&|\/) time)?( is)? $/,
  /date (and time )?(of|for) (the |your )?(hearing|trial|appearance)( is)? $/,
  /(hearing|trial|conference|case|claim|matter) (is |has been |will be )?(set|scheduled|held|heard|tried) (for|on) $/,
  /(hearing|trial|pretrial conference): (date )?$|returnable (on )?$/,
);
const ATTEND = loose(
  /appear(ance)?(?! by filing)|attend|(go|come) to (the )?court|be present|comparecer|presentarse|audiencia|juicio/,
  /hearing(?! from)|(?<!place of )trial|be (heard|held|tried)|court date|return da(te|y)|will move/,
);
const PAPERWORK = loose(
  /(filed|file date|filing date|dated|issued?|served|service|delivered|received|signed|entered|rendered|mailed|mailing|witness|sealed|purchased|printed|sworn|ordered)( (on|this|date))* $/,
  /(dated|issued|signed|witness|my hand|done and ordered)\b[^.]{0,70}$/,
);
const OTHER_DATE = loose(
  /(\bby|(?<!on or )before|than|until|since|from|after|as of|through|about|\bdue( on)?|\brev|revised|effective|expires( on)?) $/,
);
const NOT_TO_ATTEND = loose(
  /(failed|failing) to appear|did not appear|came (on|before)|was (heard|held|called|set|scheduled|filed)|appeared|(previously|originally) (set|scheduled)/,
  /(fil(e|ing)|serve) (a|an|your) (written )?(answer|response)(?!.*(appear|hearing|trial))|answer is due|monday next/,
);
const SIDE_EVENT = loose(
  /case management|status (conference|hearing|date)|show cause|scheduling conference|trial setting|progress call/,
);
const STAMP = /[FT][Il1]L[EC]D|RECE[Il1]VED|[Ee]-?[Ff]iled|ally [Ff]iled/g;
const SERVER_NOTE = loose(/^.{0,45}(initials|\bID ?#|badge|process server|served by)/);
const SENTENCE_END = /(?<![A-Z][a-z]{0,4})[a-z]{3}\. (?=[A-Z])/g;
const HOUR =
  /(?<![\d:])([0O]?[1-9Il]|[1Il][012OIl])([:.]([03O][0O]|[14Il][5S])(?![:\d])| (o clock|[AP] M\b))/;
const HOUR_AFTER = loose(new RegExp(`^\\D{0,28}${HOUR.source}`));
const HOUR_BEFORE = loose(new RegExp(`${HOUR.source}\\D{0,22}$`));
const ON = loose(/(on|on or before|for|\bel( dia)?) $/);
const MOST_DAYS_AHEAD = 366;

const leadOf = ({ before }: PrintedDate) => before.replace(WEEKDAY_LEAD, '');

const weigh = (date: PrintedDate) => {
  const lead = leadOf(date);
  const sentence = lead.slice(endOfLast(lead, SENTENCE_END));
  const isSideEvent = has(`${lead.slice(-200)} ${date.after.slice(0, 60)}`, SIDE_EVENT);
  if (isSideEvent || has(lead, OTHER_DATE)) return 0;
  if (has(lead, LABEL)) return 2;
  if (has(lead, PAPERWORK) || has(sentence, NOT_TO_ATTEND) || has(date.after, SERVER_NOTE))
    return 0;
  const hasHour = has(date.after, HOUR_AFTER) || has(lead, HOUR_BEFORE);
  if (!hasHour || !has(lead, ATTEND)) return 0;
  if (has(lead, ON)) return 2;
  // A form's columns are read across, so a filing stamp's date can land beside talk of the trial.
  return has(lead, STAMP) ? 0 : 1;
};

/** The one day on which the papers tell their reader to come to court. */
export const readAppearance = (text: string): string | null => {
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
