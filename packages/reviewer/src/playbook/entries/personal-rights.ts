import type { Entry } from '../entry';
import { FOREVER } from '../wording-cues';

const OWN_TIME =
  /\b(?:even|including|whether or not|regardless|whether)\b[^.]{0,60}(?:own time|working hours|work hours|business hours|off.duty|at home|weekends)|on or off (?:the job|duty|the clock)/;

const ip_grab: Entry = {
  title: 'They get rights to your work',
  alsoCalled:
    'intellectual property assignment, invention assignment, content license, work for hire',
  why: 'You could lose control of your own work or ideas.',
  read: (clause) => {
    const isLicense =
      clause.has(/licen[sc]e|right to (?:use|reproduce|copy)|ours to use|(?:may|can) use/) &&
      !clause.has(/(?:hereby|to|shall|will) assigns?\b|property of|belong/);
    const reachesOwnTime = clause.has(OWN_TIME);
    const isForever = clause.has(FOREVER);
    return {
      severity: reachesOwnTime
        ? 4
        : 2 +
          Number(
            isForever ||
              clause.periods.length > 0 ||
              clause.has(/whether or not|everything|anything|every /),
          ),
      says: [
        isLicense
          ? `${clause.them} gets wide rights to use what you create or share${isForever ? ', with no end date' : ''}.`
          : `${clause.them} can claim rights to work or ideas that you create.`,
        reachesOwnTime && 'That can include things you make on your own time.',
      ],
      ask: isLicense
        ? 'Ask to limit their use to what this contract needs, and for it to end when the contract does.'
        : 'Ask to leave out what you made before, and anything you make on your own time with your own tools.',
      replacement: [
        isLicense
          ? `${clause.other.name} may use ${clause.user.possessive} work only as needed to carry out this agreement, and only while it lasts.`
          : `${clause.other.name} will own only the work made and paid for under this agreement.`,
        `${clause.user.name} will keep all other rights, including those in earlier and unrelated work.`,
      ],
    };
  },
};

const likeness_release: Entry = {
  title: 'They can use your name or image',
  alsoCalled: 'photo, media or publicity release, likeness',
  why: 'You may have no say in where it appears.',
  optOutOf: 'the use of your image',
  read: ({ them, has, user, other }) => ({
    severity: 2,
    says: [
      `${them} can use ${has(/\bchild|minor|camper/) ? "your or your child's" : 'your'} name or image${has(FOREVER) ? ' with no end date' : ''}${has(/without (?:\w+ ){0,3}(?:compensation|pay)|no (?:compensation|pay)|royalty.free/) ? ', without paying you' : ''}.`,
    ],
    ask: 'Ask to approve each use first, and to be able to withdraw your consent.',
    replacement: [
      `${other.name} may use a name, image or voice only with ${user.possessive} written consent to each use, which ${user.name} may withdraw at any time.`,
    ],
  }),
};

const gag_clause: Entry = {
  title: 'Limits what you can say',
  alsoCalled: 'gag clause, non-disparagement, ban on reviews',
  why: 'Even an honest complaint could lead to a dispute.',
  read: ({ them, has, user, amounts }) => ({
    severity: 2 + Number(has(/\breviews?\b|\brating/)) + Number(amounts.length > 0),
    says: [
      `This limits what you can say about ${them}${has(/\breviews?\b|\brating/) ? ', including in reviews' : ''}.`,
    ],
    ask: 'Ask to remove it, or to allow honest reviews, true statements and reports to the government.',
    replacement: [
      `Nothing in this agreement stops ${user.object} from giving an honest review, making a true statement or reporting to a government agency.`,
    ],
  }),
};

const data_sale: Entry = {
  title: 'Your data can be shared or sold',
  alsoCalled: 'selling personal information, data sharing, privacy, marketing partners',
  why: 'Once it is passed on, it is hard to get back.',
  read: ({ them, has, user, other }) => {
    const sells = has(/\b(?:sell|sold|sale|rent)\b/) && !has(/\b(?:not|never) (?:sell|rent)/);
    return {
      severity: sells ? 3 : 2,
      says: [`${them} can ${sells ? 'sell' : 'pass'} information about you to other companies.`],
      ask: 'Ask for your information not to be sold or shared for marketing.',
      replacement: [
        `${other.name} will not sell ${user.possessive} personal information, or share it for marketing, without ${user.possessive} written consent.`,
      ],
    };
  },
  optOutOf: 'data sharing',
};

export const PERSONAL_RIGHTS = { ip_grab, likeness_release, gag_clause, data_sale };
