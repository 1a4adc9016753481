import { PRACTICE, read, recalled } from '../../sources';
import { DEBT_DEFENDANTS, link } from '../shorthand';
import type { Steps } from '../types';
import { SUMMONS_FORM, civilRule, generalRule, smallClaimsRule, statute } from './citations';
import { CIVIL, SMALL_CLAIMS } from './courts';

export const defendant: Steps = {
  filing: [
    {
      id: 'respond-to-claims',
      courts: CIVIL,
      text: 'For each numbered paragraph, admit it, deny it, or say you are without knowledge.',
      reason:
        'What you do not deny counts as true. "Without knowledge" works as a denial. If part is true, admit that part and deny the rest.',
      source: read(civilRule('1.110(c), (e)')),
    },
    {
      id: 'list-defenses',
      courts: CIVIL,
      text: 'List each defense that is true for you, with the facts behind it.',
      reason:
        'Naming a defense is not enough in Florida. To say the claim is too old, for example, give the date of your last payment.',
      source: read(civilRule('1.110(d)')),
    },
    {
      id: 'object-first',
      courts: CIVIL,
      text: 'If you were served the wrong way or sued in the wrong county, say so now.',
      reason:
        'Give the details in the first response you file. If you leave these out, you lose them.',
      source: read(civilRule('1.140(b), (h)')),
    },
    {
      id: 'ask-to-arbitrate',
      courts: CIVIL,
      text: 'If the contract has an arbitration clause, decide now whether you want to use it.',
      reason:
        'Arbitration puts a private decision maker in place of the court. An answer that does not ask for it can give up that right.',
      source: recalled('Raymond James v. Saldukas, 896 So. 2d 707 (Fla. 2005)'),
    },
    {
      id: 'own-claim',
      courts: CIVIL,
      text: 'Decide whether to add a claim of your own, or ask for a jury.',
      reason:
        'A claim from the same deal is lost if you leave it out. You can ask for a jury in your answer. That right can end 10 days later.',
      source: read(civilRule('1.170(a), 1.430(b)')),
    },
    {
      id: 'free-form',
      courts: CIVIL,
      text: 'If you would rather fill in a form, ask whether the clerk has one.',
      reason: 'Florida has no required answer form for debt cases. A typed answer is fine.',
      source: recalled(PRACTICE),
      action: link('Open Florida Courts Help', 'https://help.flcourts.gov'),
    },
    {
      id: 'email-form',
      courts: CIVIL,
      text: 'Give the court an email address for your case, on Form 2.602.',
      reason:
        'Court papers will come there, so check it often. If you have no email or internet, file Form 2.601 instead.',
      source: read(generalRule('2.516(b)')),
    },
    {
      id: 'clerk-check',
      courts: CIVIL,
      text: 'Sign your answer, and check it for what clerks send back.',
      reason:
        'It needs the court, the names, the case number, and your address, phone and email. Number the pages and print on one side. Use a paper clip, not a staple.',
      source: read(civilRule('1.100(c)'), generalRule('2.515, 2.520')),
    },
    {
      id: 'object-first',
      courts: SMALL_CLAIMS,
      text: 'If the county is wrong or you want a jury, say so by the pretrial conference.',
      reason:
        'After that it is too late. You can also object to the county in a sworn paper, filed 7 days before.',
      source: read(smallClaimsRule('7.060, 7.150(a)')),
    },
    {
      id: 'own-claim',
      courts: SMALL_CLAIMS,
      text: 'If they owe you money too, file your own claim at least 5 business days before the conference.',
      reason:
        'It must be in writing. If it comes from the same deal and you leave it out, you give it up.',
      source: read(smallClaimsRule('7.100'), generalRule('2.514(a)')),
    },
  ],
  copies: [
    {
      id: 'copy-papers',
      courts: CIVIL,
      text: 'Make two copies of your signed answer.',
      reason:
        "The court keeps the original, and the other side's lawyer gets a copy. Keep the second for yourself.",
      source: read(SUMMONS_FORM),
    },
  ],
  service: [
    {
      id: 'serve-answer',
      courts: CIVIL,
      text: 'By the same due date, send a copy to {opponent}, or to their lawyer if they have one.',
      reason:
        'If you file online, the site sends it. Otherwise email a PDF, with "SERVICE OF COURT DOCUMENT," the case number and the case name as the subject. You may use paper if you were excused from email.',
      source: read(generalRule('2.516(b)')),
    },
    {
      id: 'prove-answer-served',
      courts: CIVIL,
      text: 'Sign the certificate of service at the end of your answer.',
      reason: 'It gives the date, the name, the address and how you sent the copy.',
      source: read(generalRule('2.516(f)')),
    },
  ],
  deadlines: [
    {
      id: 'disclosures',
      courts: CIVIL,
      text: 'Send your "initial disclosures" within 60 days of being served.',
      reason:
        'This is a list of your witnesses and papers. It goes to the other side without their asking.',
      source: read(civilRule('1.280(a)')),
    },
    {
      id: 'requests-to-admit',
      courts: CIVIL,
      text: 'Reply on time to "requests for admission" or a "motion for summary judgment."',
      reason:
        'You have 30 days for the requests, or until day 45 after you were served if that is later. You have 40 days for the motion. Silence can lose the case.',
      source: read(civilRule('1.370(a), 1.510(c)')),
    },
  ],
  evidence: [
    {
      id: 'medical-rules',
      packs: DEBT_DEFENDANTS,
      debts: ['medical'],
      text: 'For a hospital bill, gather every notice the hospital sent.',
      reason:
        "Before suing, it must check whether you qualify for aid, send an itemized bill, bill your insurer and give you 30 days' written notice.",
      source: read(statute('395.3011(2)')),
    },
  ],
  afterwards: [
    {
      id: 'list-assets',
      courts: SMALL_CLAIMS,
      text: 'If you lose, check whether the judgment orders a Fact Information Sheet.',
      reason:
        'That is Form 7.343, a list of what you earn and own. You have 45 days to send it to the other side.',
      source: read(smallClaimsRule('7.221')),
    },
  ],
};
