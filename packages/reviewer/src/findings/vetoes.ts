import type { Category, Topic } from '@evenhand/api';

/** Wording that rules a category out, unless the sentence also says what `unless` matches. */
interface Veto {
  when: RegExp;
  unless?: RegExp;
}

const STATES_NO_TERM: Veto[] = [
  { when: /\?$|^\S*$|^for example\b/ },
  // A drafter's remark binds nobody.
  {
    when: /\bin our (?:experience|view|opinion)\b|\b(?:some|many|most|other) (?:lawyers|attorneys|contracts|companies)\b (?:recommend|prefer|use|require)/,
    unless: /\b(?:shall|must|will|agrees?|may|so)\b/,
  },
  // "You shall not:" is flagged through the list that follows.
  { when: /\b(?:not|to|may|indirectly),? ?:$/ },
  {
    when: /^[^"“]{0,20}["“][^"”]{1,50}["”] (?:shall )?means?\b/,
    unless: /\bmonths?\b|\byears?\b|[$%]/,
  },
];

const VETOES: Partial<Record<Category, Veto[]>> = {
  auto_renewal: [
    {
      when: /\buntil (?:either party|(?:it is )?terminated by either party)/,
      unless:
        /renew|automatic|after|\bthen\b|month|year|bill|charg|\bpay|dues|\bfee|subscri|member/,
    },
    {
      when: /\boptions? to (?:renew|extend)|\bmay (?:renew|extend)\b/,
      unless: /automatic|unless|otherwise|\bif not\b|\bfail|\bwe may/,
    },
    {
      when: /\b(?:does not|doesn.t|will not|won.t|shall not|never|no) (?:be )?(?:auto(?:matic(?:ally)?)?[- ])?renew/,
      unless: /\b(?:if|but|otherwise|instead|however|notice|notif\w{1,8}|month.to.month)\b/,
    },
  ],
  arbitration: [
    {
      when: /\b(?:parties|both|we) (?:may|can) (?:then |also )?(?:agree|choose|consider|try|proceed)\b.{0,60}arbitrat/,
      unless:
        /\b(?:shall|must|requires?|compel|either|you or)\b|(?<!and )\bwe (?:may|can) (?!(?:then |also )?agree)/,
    },
    {
      when: /non-? ?binding|not (?:be )?bind|advisory|only if (?:we |you and we )?both|if both\b[^.]{0,20}agree|not required to arbitrate/,
      unless: /(?<!non-|non |not |not be )\bbinding\b|\bfinal/,
    },
    {
      when: /\bclass\b|\bconsolidat/,
      unless: /arbit|neutral|private|panel|tribunal|referee|\bdeci|\bbinding|\bfinal/,
    },
  ],
  non_compete: [
    {
      when: /confidential|proprietary|trade secret|\bgifts?\b|disparag/,
      unless: /compet|similar|\binduce|\bdivert|\bhire|solicit(?! or accept gifts)/,
    },
    {
      when: /\b(?:are|is|remains?) free to\b|\bcan work (?:anywhere|for any)/,
      unless:
        /\bnot\b|\bbut\b|except|provided|long as|\bonly\b|(?<!during (?:and|or) )\bafter\b|\boutside\b/,
    },
  ],
  personal_guarantee: [
    { when: /your satisfaction|satisfaction guarantee|money.back|workmanship|for free\b/ },
    {
      when: /\b(?:not|never) (?:be )?(?:held )?(?:personally|individually) (?:liable|responsible)|\bno personal (?:guarant|liability)/,
      unless: /\b(?:unless|except|but)\b/,
    },
  ],
  one_sided: [
    {
      when: /(?:^|, |\bthat |\b(?:event|circumstances?) (?:shall|will) )(?:any|all|no|each|either|neither|both|the) part(?:y|ies)\b(?![^.]{0,30}\bthat\b)/,
      unless:
        /\b(?:jury|judge|bench|class|bring|brought|commenced?|but|however|provided that|you|your|we|us|our|company|landlord|tenant)\b/,
    },
    {
      when: /non-?exclusive.{0,300}\b(?:incorporated|included|embedded|built) in(?:to)? (?:the|any|a) (?:deliverable|work)/,
    },
  ],
  hidden_fee: [
    {
      when: /\b(?:no|never (?:be )?charged?(?: you)?(?: an?y?)?|not (?:be )?charged?(?: you)? an?y?) (?:[a-z-]{1,15} ){0,2}(?:fees?|charges?|penalt(?:y|ies))\b/,
      unless:
        /\$ ?[1-9_]|%|percent|dollars|\b(?:but|unless|except|otherwise|however|after|thereafter|refund\w{0,4})\b/,
    },
    {
      when: /\byou(?:.ll| will)? (?:receive|earn|be paid) (?:an? )?(?:extra |additional )?[$\d]|\b(?:salary|wages?|hourly pay) (?:will |shall )?(?:increase|go(?:es)? up)/,
      unless: /repa(?:y|id)|\bback\b|\bowe|\bless\b|\bminus\b|\bbill|\bfine\b|\bcharge/,
    },
    { when: /\b(?:be|are) applied first\b/ },
    // A table's sum and its head.
    {
      when: /^(?:(?:(?:sub-?)?total|grand|unpaid|remaining|balance|amount|financed|due):?\s){1,4}\$ ?[\d,.]{1,15}$/,
    },
    { when: /^[a-z ]{1,24}\t(?:charge|fee|amount|cost|price|rate)s?(?:\t[a-z ]{1,16})?$/ },
  ],
};

const isUnderNonBindingHeading = (sentence: string, heading: string | null): boolean =>
  /non-? ?binding/i.test(heading ?? '') &&
  !/\b(?:shall|must|will) be\b.{0,80}(?<!non-|non )\bbinding/.test(sentence);

/** In a work agreement, what is added to a late invoice goes to the user. */
export const isOwedOnUsersInvoice = (clause: string, topic: Topic): boolean =>
  (topic === 'late_fee' || topic === 'penalty_rate') && /invoice/i.test(clause);

export const isVetoed = (sentence: string, heading: string | null, category: Category): boolean => {
  // This "but" makes no exception.
  const lowercase = sentence.toLowerCase().replaceAll('but not limited to', '');
  if (category === 'arbitration' && isUnderNonBindingHeading(lowercase, heading)) return true;
  return [...STATES_NO_TERM, ...(VETOES[category] ?? [])].some(
    ({ when, unless }) => when.test(lowercase) && !unless?.test(lowercase),
  );
};
