import { PRACTICE, read, recalled, secondary } from '../../sources';
import type { Steps } from '../types';
import { civilRule, justiceRule, smallClaimsRule, statute } from './citations';
import { FREE_FORMS, JUSTICE, SMALL_CLAIMS, SUPERIOR } from './courts';

const MAYBE_JUSTICE = [...JUSTICE, 'unknown'];

export const defendant: Steps = {
  filing: [
    {
      id: 'object-first',
      courts: MAYBE_JUSTICE,
      text: 'Before you file, check how and where you were sued.',
      reason:
        'In justice court, some objections are lost unless you file a motion before your answer. They are: bad service, the wrong place, no power over you, and a complaint that states no claim.',
      source: read(justiceRule('116(a)(2), (c)')),
    },
    {
      id: 'object-first',
      courts: SUPERIOR,
      text: 'If you were served the wrong way or sued in the wrong county, say so now.',
      reason:
        'These are lost unless they are in your first motion or your answer. For the county, you also need a sworn statement before your time to answer ends.',
      source: read(civilRule('12(h)(1)'), statute('12-404(A)')),
    },
    {
      id: 'respond-to-claims',
      courts: MAYBE_JUSTICE,
      text: 'For each claim, admit it, deny it, or say you do not know.',
      reason:
        'One blanket denial is not enough. If you dispute a sworn account, list the items that are wrong. If you did not sign, or dispute the sale of the debt, say that too.',
      source: read(justiceRule('116(a)(1)'), statute('22-216(A)')),
    },
    {
      id: 'respond-to-claims',
      courts: SUPERIOR,
      text: 'For each paragraph, admit it, deny it, or say you do not know enough.',
      reason:
        'What you do not deny counts as true. You may not reply that a document "speaks for itself," or deny "on information and belief."',
      source: read(civilRule('8(c)')),
    },
    {
      id: 'list-defenses',
      courts: [...MAYBE_JUSTICE, ...SUPERIOR],
      text: 'List each defense that is true for you, and any claim of your own.',
      reason:
        'Defenses such as that the claim is too old or was paid must be in your answer. So must a claim against them from the same deal.',
      source: read(justiceRule('116(a)(1), 117'), civilRule('8(d)(1), 13(a)')),
    },
    {
      id: 'arbitration-certificate',
      courts: SUPERIOR,
      text: 'Look for a certificate about "compulsory arbitration" in your papers.',
      reason: 'If you disagree with it, file your own certificate with your answer.',
      source: read(civilRule('8(i), 72(e)(2)')),
    },
    {
      id: 'who-sued',
      courts: SMALL_CLAIMS,
      text: 'Check who is suing you.',
      reason:
        'Only someone who was part of the first deal can sue in small claims. A debt buyer cannot.',
      source: read(statute('22-512(A)')),
    },
    {
      id: 'own-claim',
      courts: SMALL_CLAIMS,
      text: 'If they owe you money too, file your own claim with your answer.',
      reason:
        'It is due in the same 20 days. A claim over $5,000 moves the case out of small claims.',
      source: read(smallClaimsRule('9')),
    },
    {
      id: 'free-form',
      courts: SMALL_CLAIMS,
      text: "If you would rather fill in a form, get the state's free Answer, LJSC00004F.",
      reason: 'It is not required, and your court may prefer its own version.',
      source: read(smallClaimsRule('19')),
      action: FREE_FORMS,
    },
    {
      id: 'free-form',
      courts: JUSTICE,
      text: "If you would rather fill in a form, get the state's free Answer, AOCLJCV4F.",
      reason: 'A typed or neatly handwritten answer is fine too.',
      source: secondary(justiceRule('108(b), 148(a)')),
      action: FREE_FORMS,
    },
    {
      id: 'free-form',
      text: 'If you would rather fill in a form, ask whether your court has a free one.',
      reason: 'No form is required. A typed answer is fine.',
      source: recalled(PRACTICE),
      action: FREE_FORMS,
    },
    {
      id: 'clerk-check',
      courts: SUPERIOR,
      text: 'Sign your answer, and check it for what clerks send back.',
      reason:
        'It must be in 13-point type or larger, double-spaced, with numbered lines, on one side of the page. Your name, address, phone and email go at the top left.',
      source: read(civilRule('5.2')),
    },
    {
      id: 'clerk-check',
      courts: MAYBE_JUSTICE,
      text: 'Sign and date your answer, and check it for what clerks send back.',
      reason:
        "It needs the court's name and address, the names, the case number, and your address and email. Print on one side. If two of you answer together, both must sign.",
      source: read(justiceRule('108(a), (b), 109(a)')),
    },
    {
      id: 'clerk-check',
      text: 'Sign and date your answer, and check it for what clerks send back.',
      reason: 'Copy the names and case number exactly. Add your address, phone and email.',
      source: recalled(PRACTICE),
    },
  ],
  service: [
    {
      id: 'serve-answer',
      text: 'By the same due date, send a copy to {opponent}, or to their lawyer if they have one.',
      reason: 'You may do this yourself, by first-class mail.',
      source: read(smallClaimsRule('7'), justiceRule('120(b), (c)'), civilRule('12(a)(1)(A)')),
    },
    {
      id: 'prove-answer-served',
      text: 'Fill in the certificate on the last page of your answer.',
      reason: 'It says how and when you sent the copy, and to what name and address.',
      source: read(smallClaimsRule('6(b)'), justiceRule('120(d)'), civilRule('5(c)(3)')),
    },
  ],
  deadlines: [
    {
      id: 'disclosures',
      courts: JUSTICE,
      text: 'Send your "disclosure statement" within 40 days after you answer.',
      reason: 'It lists your witnesses and papers. It goes to the other side, not to the court.',
      source: read(justiceRule('120(f), 121(a)')),
    },
    {
      id: 'disclosures',
      courts: SUPERIOR,
      text: 'Send your "disclosure statement" within 30 days after you answer.',
      reason: 'It tells the other side your facts, witnesses and papers.',
      source: read(civilRule('26.1(f)')),
    },
  ],
  afterwards: [
    {
      id: 'their-fees',
      courts: [...MAYBE_JUSTICE, ...SUPERIOR],
      text: "Know that the loser may have to pay the winner's lawyer.",
      reason: 'An Arizona judge can order this in any contract case that was fought.',
      source: read(statute('12-341.01(A)')),
    },
  ],
};
