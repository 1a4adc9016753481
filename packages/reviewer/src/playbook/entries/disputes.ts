import type { Clause } from '../clause';
import type { Entry } from '../entry';

const GROUP_CLAIMS_BARRED =
  /\b(?:waive\w*|no|not|never|neither|give up|giving up|gives up|can't|won't)\b[^.]{0,160}\b(?:class|collective|representative|group)[ ,-]|class(?:[- ]action)? waiver|individual (?:basis|capacity)|\b(?:not|never|can't|won't) (?:join|band|team|combine)/;
const SMALL_CLAIMS_KEPT =
  /\b(?:except|may|can|other than|exception|right to|free to|not apply)\b(?! not|')[^.]{0,160}small[- ]claims/;
const SMALL_CLAIMS_BARRED =
  /\b(?:including|even|waive\w*|not)\b(?! appl| prevent| preclude| limited)[^.]{0,30}small[- ]claims/;
const PICKS =
  /^ (?:alone |shall |will |may |gets to )?(?:pick|choose|select|name|appoint|designate)s?\b/;

const otherSidePicks = ({ text, other }: Clause): boolean =>
  [other.name, other.object].some((name) =>
    text
      .split(name.toLowerCase())
      .some(
        (part, index, parts) =>
          (index > 0 && PICKS.test(part) && !/\b(?:and|or) $/.test(parts[index - 1] ?? '')) ||
          (index < parts.length - 1 &&
            /\b(?:chosen|selected|picked|named|appointed|designated) (?:solely )?by $/.test(
              part.slice(-30),
            ) &&
            !/^ (?:and|or)\b/.test(parts[index + 1] ?? '')),
      ),
  );

const BEARS_COSTS =
  /^ (?:shall |will |must |agrees? to )?(?:pay|bear|cover)s? (?:for )?(?:all|the (?:entire|full))(?: of)?(?: the)? (?:(?:costs?|fees|expenses)[a-z ]{0,20} of (?:the )?arbitrat|arbitrat)/;

const userBearsCosts = ({ section, user }: Clause): boolean =>
  section
    .split(user.name.toLowerCase())
    .slice(1)
    .some((part) => BEARS_COSTS.test(part));

const binding_arbitration: Entry = {
  title: 'Disputes go to arbitration, not court',
  alsoCalled:
    'binding arbitration, mandatory or forced arbitration, arbitrator, dispute resolution',
  why: 'In arbitration there is no jury and almost no way to appeal.',
  optOutOf: 'arbitration',
  read: (clause) => {
    const barsGroups = GROUP_CLAIMS_BARRED.test(clause.section);
    const theyPick = otherSidePicks(clause);
    const userPays = userBearsCosts(clause);
    const keepsSmallClaims =
      SMALL_CLAIMS_KEPT.test(clause.section) && !SMALL_CLAIMS_BARRED.test(clause.section);
    return {
      severity: barsGroups || theyPick || userPays ? 4 : 3,
      says: [
        `A dispute with ${clause.them} goes to a private decision maker, called an arbitrator, instead of a court.`,
        theyPick && `${clause.them} picks who decides.`,
        userPays && 'You pay the costs of the arbitration.',
        barsGroups && 'You also cannot join with others in a class action.',
        keepsSmallClaims && 'There is an exception for small claims court.',
      ],
      ask: `Ask to make arbitration optional, or for ${clause.them} to pay its costs${keepsSmallClaims ? '' : ' and leave small claims court open'}.`,
      replacement: [
        'A dispute will go to arbitration only if both sides agree in writing after it arises.',
        `Both sides will choose the arbitrator together, and ${clause.other.name} will pay the arbitration fees.`,
        'Either side may use small claims court.',
      ],
    };
  },
};

const jury_waiver: Entry = {
  title: 'No jury trial',
  alsoCalled: 'jury waiver, waiver of trial by jury, bench trial',
  why: 'A judge alone would decide the case.',
  read: ({ them }) => ({
    severity: 3,
    says: [`You give up the right to a jury in a dispute with ${them}.`],
    ask: 'Ask to remove the jury waiver.',
    replacement: ['Each side keeps its right to a trial by jury.'],
  }),
};

const class_waiver: Entry = {
  title: 'No class actions',
  alsoCalled: 'class action waiver, collective action, group lawsuit',
  why: 'A small claim often costs too much to bring alone.',
  optOutOf: 'the class action waiver',
  read: ({ them, user }) => ({
    severity: 3,
    says: [`You cannot join other people in a group claim against ${them}.`],
    ask: 'Ask to remove the ban on class and group claims.',
    replacement: [
      `${user.name} may bring a claim alone or together with others, as the law allows.`,
    ],
  }),
};

export const DISPUTES = { binding_arbitration, jury_waiver, class_waiver };
