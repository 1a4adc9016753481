import { stemsOf, termsOf } from './terms';
import { entriesOf, wordsOf } from './words';

const FIELD_TERMS = new Set([
  ...wordsOf(`sued sue smallclaims court serve proofofservice hearing missed noshow default judgment
    unserved appeal postpone moretime postmark counterclaim notary needlawyer evidence witness
    interpreter discovery admissions generaldenial settle waive whosued won debt owed collector
    collect debtbuyer creditor fdcpa oral damage limitations validate notmine creditreport garnish
    autopay bounced demand deceive contract sign landlord lease renting deposit movedout refund
    latefee leaveearly noncompete nonsolicit arbitration renew subscription freetrial cancel
    doortodoor gym guarantee cosign hiddenfee legalfees review nonrefundable shouldsign wear app`),
  ...termsOf(wordsOf('judge clerk plaintiff defendant case owe agree watermark')),
]);

/** Wordings of those terms that are as often about something else. */
const EVERYDAY_STEMS = new Set(
  wordsOf(`serve deliver hearing trial conference miss late forgot overdue default decision appeal
    reschedule delay extension extend notary swear photos pictures witness translate
    spanish chinese language settle bill balance agency verify dispute freeze frozen touch
    grab empty dock demand scam lied sign unit complex deposit return renew streaming
    cancel competition gym fitness guarantee`).map((word) => stemsOf([word])),
);

const TELLING_PHRASES = entriesOf(`my deposit, our deposit, security deposit, deposit back,
  auto renew, automatically renew, automatic renewal, renewed me,
  at hearing, my trial, demand letter, my answer, other side, their lawyer,
  i signed, me sign, fine print, charged me, got scammed, was scammed, scammed me, as proof,
  be witness, my witness, to settle, settle for, serve them, serve me, freeze my, restart clock,
  clock restart, filing fee, missed deadline`).map((phrase) => ` ${stemsOf(wordsOf(phrase))} `);

const countFieldTerms = (words: string[]) =>
  termsOf(words).filter((term) => FIELD_TERMS.has(term)).length;

/** Whether the words name something of ours. "Appeal" or "renew" alone could be about anything. */
export const namesOurField = (words: string[]): boolean => {
  const stems = ` ${stemsOf(words)} `;
  return (
    countFieldTerms(words) > 1 ||
    countFieldTerms(words.filter((word) => !EVERYDAY_STEMS.has(stemsOf([word])))) > 0 ||
    TELLING_PHRASES.some((phrase) => stems.includes(phrase))
  );
};
