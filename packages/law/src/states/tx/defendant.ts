import { CASE_LAW, PRACTICE, read, recalled, secondary } from '../../sources';
import { DEBT_DEFENDANTS, link } from '../shorthand';
import type { Steps } from '../types';
import { civilRule, localCode, remediesCode } from './citations';
import { HIGHER, JUSTICE } from './courts';

export const defendant: Steps = {
  filing: [
    {
      id: 'respond-to-claims',
      courts: JUSTICE,
      text: 'Decide whether to use a general denial.',
      reason:
        'That is one sentence that makes the other side prove its case. In justice court it is a full answer, and you can still raise any defense at trial.',
      source: read(civilRule('502.5(b)')),
    },
    {
      id: 'sworn-denial',
      courts: [...HIGHER, 'unknown'],
      text: 'Look for a sworn statement (an affidavit) attached to the petition.',
      reason:
        'In county and district court, a plain denial is not always enough. A sworn account must be denied under oath. So must your signature, or the sale of the debt, if you dispute it. Swear only to what is true.',
      source: read(civilRule('92, 93, 185')),
    },
    {
      id: 'list-defenses',
      courts: [...HIGHER, 'unknown'],
      text: 'List each defense that is true for you.',
      reason:
        'In county and district court you can lose a defense that you leave out, such as that the claim is too old, was paid or was wiped out in bankruptcy. If you paid, list each payment.',
      source: recalled(civilRule('94, 95'), CASE_LAW),
    },
    {
      id: 'object-first',
      courts: JUSTICE,
      text: 'Before you file, check how and where you were sued.',
      reason:
        'Once you answer, a mistake in how you were served no longer matters. If the county or precinct is wrong, you have 21 days after answering to ask, under oath, to move the case.',
      source: read(civilRule('121, 502.4(d)')),
    },
    {
      id: 'object-first',
      courts: [...HIGHER, 'unknown'],
      text: 'Before you file, check how and where you were sued.',
      reason:
        'Once you answer, a mistake in how you were served no longer matters. If the county is wrong, or Texas courts have no power over you, say so in writing before or with your answer.',
      source: read(civilRule('86, 120a, 121')),
    },
    {
      id: 'own-claim',
      courts: JUSTICE,
      text: 'If they owe you money too, decide whether to file your own claim.',
      reason: 'This is a counterclaim. It can be up to $20,000 and costs $54 to file.',
      source: read(civilRule('502.6(a)'), localCode('133.151(a-1), 135.103')),
    },
    {
      id: 'own-claim',
      courts: HIGHER,
      text: 'If they owe you money too, decide whether to add your own claim.',
      reason: 'A claim that comes from the same deal must be made in this case, or you lose it.',
      source: read(civilRule('97(a)')),
    },
    {
      id: 'free-form',
      text: 'If you would rather fill in a form, get a free one.',
      reason:
        'Texas has no required answer form, so a typed answer is fine. TexasLawHelp has free ones: CV-ANS-103 for a debt case in justice court, and CV-ANS-102.',
      source: secondary('TexasLawHelp.org, forms CV-ANS-102 and CV-ANS-103'),
      action: link('Open TexasLawHelp', 'https://texaslawhelp.org'),
    },
    {
      id: 'clerk-check',
      text: 'Sign your answer, and check it for what clerks send back.',
      reason:
        'It needs your name, address, phone number and signature. County and district courts need your email too. Copy the court, the names and the case number exactly from the citation.',
      source: read(civilRule('57, 502.1, 502.5(a)')),
    },
    {
      id: 'file-by-mail',
      late: false,
      courts: JUSTICE,
      text: 'If you cannot get to the court, you can mail your answer.',
      reason:
        'It counts if you mail it by the due date and it arrives within 10 days. Get a postmarked receipt, and call to check that it came.',
      source: read(civilRule('500.4(b)')),
    },
  ],
  copies: [
    {
      id: 'copy-papers',
      text: 'Make two copies of your signed answer.',
      reason:
        'The court keeps the original. One copy goes to the other side and one is yours. Add one for each extra party.',
      source: recalled(PRACTICE),
    },
  ],
  service: [
    {
      id: 'serve-answer',
      courts: [...JUSTICE, 'unknown'],
      text: 'On the day you file, send a copy to {opponent}, or to their lawyer if they have one.',
      reason:
        'You may do this yourself, by certified mail, by hand, by courier or by fax. In justice court, plain mail is not on the list, and email works only if they agreed in writing.',
      source: read(civilRule('501.4')),
    },
    {
      id: 'serve-answer',
      courts: HIGHER,
      text: 'On the day you file, send a copy to {opponent}, or to their lawyer if they have one.',
      reason:
        'If you file online, send it through the filing system. Otherwise you may send it yourself by hand, mail, courier, fax or email.',
      source: read(civilRule('21a')),
    },
    {
      id: 'prove-answer-served',
      text: 'Sign the certificate of service at the end of your answer, and keep your receipt.',
      reason:
        'It tells the court how and when you sent the copy. Fill it in before you hand the answer to the clerk.',
      source: read(civilRule('21(d), 501.4')),
    },
  ],
  deadlines: [
    {
      id: 'disclosures',
      courts: HIGHER,
      text: 'Send your "initial disclosures" within 30 days after the first answer is filed.',
      reason: 'They tell the other side who your witnesses are and what papers you will use.',
      source: read(civilRule('194.2(a)')),
    },
    {
      id: 'requests-to-admit',
      courts: HIGHER,
      text: 'Reply within 30 days to any "requests for admission" that you get.',
      reason:
        'These ask you to admit or deny facts. If you do not reply, the court can treat them as true.',
      source: read(civilRule('198.2')),
    },
  ],
  evidence: [
    {
      id: 'ask-for-records',
      courts: JUSTICE,
      text: "If you want to see the other side's records before trial, ask the judge in writing.",
      reason:
        'In justice court, the judge must approve a request for records before the other side has to answer it.',
      source: read(civilRule('500.8')),
    },
    {
      id: 'medical-rules',
      packs: DEBT_DEFENDANTS,
      debts: ['medical'],
      text: 'Find the date of the first bill you were sent.',
      reason:
        'The bill is late if it went out after day 1 of the 11th month following your care. A provider that bills late cannot collect the share that insurance would have covered.',
      source: read(remediesCode('146.002, 146.003')),
    },
  ],
};
