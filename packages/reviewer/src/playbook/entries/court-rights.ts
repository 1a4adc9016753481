import { listOf, monthsOf } from '../../figures';
import type { Entry } from '../entry';

const WAIVED_RIGHTS = {
  'the right to a home that is fit to live in': /habitab/,
  'certain notices': /\bnotices? (?:of|to)\b|presentment|(?:any|all|statutory|waives?) notices?/,
  'defenses you could raise': /defen[sc]e/,
  'claims you could bring in return': /counterclaim|set-?off|offset/,
  'laws that shield your property or pay': /exemption|homestead/,
  'the right to appeal': /appeal/,
  'the right to get property back by paying': /redempt|redeem/,
  'the time limit on suing you': /statutes? of limitation/,
};

const rights_waiver: Entry = {
  title: 'You give up legal rights',
  alsoCalled: 'waiver of rights, notices, defenses, counterclaims or exemptions',
  why: 'You would have fewer ways to protect yourself in a dispute.',
  read: (clause) => {
    const rights = clause.which(WAIVED_RIGHTS);
    const isFormality = clause.has(/presentment/) && rights.length === 1;
    return {
      severity: clause.has(/habitab|exemption|homestead|notice to quit|evict/)
        ? 4
        : 3 - Number(isFormality),
      says: [
        `You give up protections that the law would give you${rights.length > 0 ? `, including ${listOf(rights.slice(0, 3))}` : ''}.`,
      ],
      ask: 'Ask to remove the waiver, so that you keep the notices and defenses the law gives you.',
      replacement: [
        `${clause.user.name} will keep every notice, defense, exemption and remedy that the law provides.`,
      ],
    };
  },
};

const confession_of_judgment: Entry = {
  title: 'They can win in court without you',
  alsoCalled: 'confession of judgment, cognovit, warrant of attorney',
  why: 'A judgment can be used to take money from your pay or bank account.',
  read: ({ them, user }) => ({
    severity: 5,
    says: [
      `${them} can get a court judgment against you with no hearing and no chance to tell your side.`,
    ],
    ask: 'Ask to remove this clause completely.',
    replacement: [
      `No judgment may be entered against ${user.object} without proper service of a lawsuit and a chance to be heard.`,
    ],
  }),
};

const shortened_claim_period: Entry = {
  title: 'Less time to bring a claim',
  alsoCalled: 'shortened statute of limitations, time limit to sue, claim deadline',
  why: 'The law often allows several years.',
  read: (clause) => {
    const limit =
      new Set(clause.periods.map(({ value }) => value)).size === 1 ? clause.periods[0] : undefined;
    return {
      severity:
        limit && limit.value < 180 && !clause.has(/\bbill|invoice|statement|charge/)
          ? 4
          : 3 - Number(clause.has(/\bbill|invoice|statement/)),
      says: [
        `You have only ${limit?.text ?? 'a short time'} to raise a claim against ${clause.them}, or you can lose it.`,
      ],
      ask: 'Ask to keep the normal legal time limit.',
      replacement: ['Either side may bring a claim within the time that the law allows.'],
      figures: { termMonths: limit && monthsOf(limit) },
    };
  },
};

const one_way_injunction: Entry = {
  title: 'Easier court orders against you',
  alsoCalled: 'injunction, injunctive relief, irreparable harm, restraining order',
  why: 'Such an order can come before the case is decided.',
  read: ({ them, has }) => ({
    severity: 2,
    says: [
      `This makes it easier for ${them} to get a court order that stops you from doing something.`,
      has(/\b(?:without|no|waives?)\b[^.]{0,80}\bbond/) &&
        'They would not have to put up a bond to cover your losses if they are wrong.',
    ],
    ask: 'Ask for the normal court rules to apply, with the same rights for both sides.',
    replacement: [
      'Either side may ask a court for an injunction, subject to the proof and bond that the law requires.',
    ],
  }),
};

export const COURT_RIGHTS = {
  rights_waiver,
  confession_of_judgment,
  shortened_claim_period,
  one_way_injunction,
};
