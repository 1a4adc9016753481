import type { Case, PrepAction, PrepPack, PrepSection, Topic } from '@evenhand/api';
import type { CourtCalendar } from '../calendar/court-days';
import type { PaperSigns } from '../papers/types';
import type { Fact, Rule, Source } from '../sources';

export type ServiceMethod = NonNullable<Case['service']>;
export type ClaimKind = NonNullable<Case['claimKind']>;
export type DebtKind = NonNullable<Case['debtKind']>;

export type Fee = {
  /** By the amount claimed, lowest first. Empty where only the clerk can say. */
  tiers: { upToCents?: number; cents: number }[];
  /** Set where local charges change the sum. */
  qualifier?: 'about' | 'at least' | 'up to';
};

export type DayCount = {
  /** After service in person, or by any method that `byService` leaves out. */
  days: number;
  byService?: Partial<Record<ServiceMethod, { days: number; note: string }>>;
  /** Day 1 is the first court day after service. */
  startsOnCourtDay?: boolean;
  /** Due on the first Monday after the days have run. */
  thenMonday?: boolean;
  /** The earliest day that the papers could print, which is never rolled. */
  placeholder?: boolean;
  dueTime?: string;
  note?: string;
  source: Source;
};

export type Court = {
  key: string;
  name: string;
  howToTell: Rule;
  /** What a defendant must do. `unsure` sends them to their papers. */
  response: Fact<'answer' | 'appear' | 'both' | 'unsure'>;
  /** Absent where the papers print the date. */
  count?: DayCount;
  /** In cents. Absent where the court has no ceiling. */
  limit?: Fact<number>;
  /** In cents. A suit for no more than this usually belongs to a court that prints a date. */
  printsDateUpTo?: Fact<number>;
  answerFee?: Fact<Fee>;
  claimFee?: Fact<Fee>;
  /** Where the same court hears small claims under other rules. */
  smallClaimsPart?: Court;
};

/** Years to sue. Where it turns on facts that we lack, the bounds give the other readings. */
export type Limitation = Fact<{ years: number; atLeast?: number; atMost?: number }>;

export type StateFacts = {
  smallClaimsCourt: Fact<string>;
  /** In cents, for a person suing in the court with the highest limit. */
  smallClaimsLimit: Fact<number>;
  limitations: { written: Limitation } & Partial<
    Record<
      'oral' | 'creditCard' | 'consumerLoan' | 'medical' | 'goods' | 'deception' | 'propertyDamage',
      Limitation
    >
  >;
  deposit: {
    /** Calendar days from moving out. Null where the period can't be counted from that day alone. */
    returnDays: Fact<number | null>;
    /** The longer period of a landlord who claims part of it, as `returnDays` explains. */
    daysWithClaim?: number;
    /** Where the landlord's time runs only once the tenant has written. */
    noticeFirst?: Rule;
    penalty?: Rule;
  };
};

/** Subjects that every fully covered state speaks to, whatever the court. */
export type StateRules = Record<
  | 'feeWaiver'
  | 'redaction'
  | 'smallClaimsVenue'
  | 'interpreter'
  | 'revival'
  | 'wages'
  | 'protectedProperty',
  Rule
> & {
  /** What a debt suit must state or attach, in every court or only in some. */
  debtProof: Rule & { onlyIn?: Conditions['courts'] };
  /** Whether a small claim must be preceded by a demand. */
  demandFirst: Fact<boolean>;
  /** The address of the courts' own site for filing online. */
  eFiling: Fact<string>;
  sundayService?: Rule;
};

/** Rules that only the assistant speaks of. One under a clause's topic adds to its contract rules. */
export type FurtherRules = Partial<
  Record<
    | Topic
    | 'howServed'
    | 'otherService'
    | 'filingByMail'
    | 'notary'
    | 'arbitrationDefense'
    | 'collectionLaw'
    | 'judgments'
    | 'lawyers'
    | 'deception'
    | 'legalFees'
    | 'moreTime'
    | 'courtLimits'
    | 'identityTheft'
    | 'otherStates'
    | 'originalCreditors'
    | 'medicalReporting'
    | 'hearingDate'
    | 'venue'
    | 'medicalDebt'
    | 'jury'
    | 'finePrint'
    | 'wagesInBank'
    | 'aiDrafting'
    | 'wageFloor',
    Rule
  >
>;

/** Each condition that is given must hold. */
export type Conditions = {
  courts?: string[];
  packs?: PrepPack['kind'][];
  claims?: ClaimKind[];
  debts?: DebtKind[];
  /** Whether the time to answer or appear was missed. */
  late?: boolean;
  /** A case with no amount yet meets both bounds. */
  overCents?: number;
  upToCents?: number;
};

export type Step = Conditions & {
  /** Ticks are stored under it, so it is never renamed. */
  id: string;
  text: string;
  reason: string;
  /** Absent for general guidance that states no law. */
  source?: Source;
  action?: PrepAction;
};

export type Steps = Partial<Record<PrepSection['key'], Step[]>>;

export type DateRule = Conditions & {
  id: string;
  title: string;
  /** `printed` is the first court date, which a later trial date does not move. */
  from: 'served' | 'filed' | 'printed' | 'hearing' | 'judgment';
  /** Negative counts back. */
  days: number;
  courtDaysOnly?: boolean;
  /** The step whose tick means that nothing is left to do by this date. */
  doneWith?: string;
  note: string;
  source?: Source;
};

export type StateLaw = {
  calendar: CourtCalendar;
  courts: Court[];
  /** Stands in for "I'm not sure", with the earliest count. */
  unknownCourt: Court;
  /** Where a plaintiff who names no court sues. */
  smallClaimsCourt: Court;
  service: Record<'substituted' | 'mail', { label: string; dateHelp: string }>;
  facts: StateFacts;
  rules: StateRules;
  defendant: Steps;
  plaintiff: Steps;
  bothSides: Steps;
  /** After the time to answer or appear has passed. */
  late: { noJudgment: Step[]; judgment: Step[] };
  dates: DateRule[];
  paperSigns: PaperSigns;
};
