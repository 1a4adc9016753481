const SOCIAL_SECURITY = /\d{3}[ -]\d{2}[ -]\d{4}/;
const CARD = /\d{4}(?:[ -]\d{4}){3}|\d{4}[ -]\d{6}[ -]\d{5}|\d{13,19}/;
const DIGITS = /\d{2,19}(?:[ -]\d{2,8}(?![\d/]|[.,]\d)){0,4}/;

const ACCOUNT =
  /(?:account|acct|card|visa|mastercard|amex|loan|routing|ssn|social security|driver['’]?s license|passport|tax id)\.?/;
const NUMBER_WORDS =
  /(?: ?(?:number|num\.?|no\.?|#|ending(?: in| with)?|ends (?:in|with)|last (?:four|4)(?: digits)?)){1,2}/;
const JOINT = /(?: is| was)?[ :#(]{0,3}(?:[x*•][x*• -]{0,19})?/;

/** Orders, parcels and invoices have long numbers too, and those are the user's evidence. */
const HARMLESS = /(?:order|invoice|tracking|receipt|confirmation|serial|certified mail)/;

const NUMBER_IN_CONTEXT = new RegExp(
  [
    `\\b${HARMLESS.source}(?:${NUMBER_WORDS.source})?${JOINT.source}\\d[\\d -]{0,40}`,
    `\\b${ACCOUNT.source}(${NUMBER_WORDS.source})?(${JOINT.source})(${DIGITS.source})\\b`,
    `\\b(${SOCIAL_SECURITY.source}|${CARD.source})\\b`,
  ].join('|'),
  'gi',
);

// "The loan was 150000" is a sum, and "the account 2021-2023" a span of years.
const isAccountLength = (number: string) =>
  number.replace(/\D/g, '').length >= 7 && !/^(19|20)\d\d-(\d\d-\d\d|(19|20)\d\d)$/.test(number);

/** Puts X in place of all but the last digits of each account, card or Social Security number. */
export const maskAccountNumbers = (text: string, digitsKept: number): string =>
  text.replace(
    NUMBER_IN_CONTEXT,
    (whole: string, numberWords?: string, joint?: string, labelled?: string, bare?: string) => {
      const isMarked = Boolean(numberWords) || /[x*•]/i.test(joint ?? '');
      const number = labelled && (isMarked || isAccountLength(labelled)) ? labelled : bare;
      if (!number) return whole;
      let toHide = number.replace(/\D/g, '').length - digitsKept;
      const masked = number.replace(/\d/g, (digit) => (toHide-- > 0 ? 'X' : digit));
      return whole.slice(0, -number.length) + masked;
    },
  );
