import type { HelpTopic } from '../types';

/** Each word, what it means, and the topic that says more. */
const WORDS: [names: string, meaning: string, topicId?: string][] = [
  [
    'plaintiff, defendant',
    'The plaintiff is the side that sues. The defendant is the side that is sued.',
  ],
  [
    'summons, citation, complaint, petition',
    'A summons (in Texas, a citation) is the notice that you are being sued, and says how to respond. The complaint, or petition, says what the other side claims and wants.',
    'answer-deadline',
  ],
  [
    'answer',
    'An answer is your written response to a lawsuit. It says which claims you deny, and lists your defenses.',
    'write-answer',
  ],
  [
    'general denial',
    'A general denial is one sentence that denies all of the claims, so that the other side must prove them.',
    'write-answer',
  ],
  [
    'affirmative defense',
    'An affirmative defense is a reason the other side should lose even if its claims are true, such as that it sued too late.',
    'defenses',
  ],
  [
    'default, default judgment',
    'A default judgment is a loss without a trial, because a side did not answer or come to court.',
    'default-judgment',
  ],
  [
    'judgment, judgement',
    "A judgment is the court's final decision on who owes what. The winner can use it to collect.",
    'judgments',
  ],
  [
    'service of process, process server, proof of service',
    'Service is delivering court papers in a way that the rules allow. A proof of service is a signed paper that tells the court when and how that was done.',
  ],
  [
    'statute of limitations, time barred',
    'A statute of limitations is the time limit for starting a lawsuit. A claim that is past it is called time-barred.',
    'time-to-sue',
  ],
  [
    'garnishment, levy, lien',
    'Garnishment, or a levy, takes money from pay or a bank account to pay a judgment. A lien is a claim on property, paid when it is sold.',
    'wages',
  ],
  [
    'judgment proof, exempt, exemption',
    'Exempt money or property cannot be taken to pay a judgment. Someone who has nothing else is called judgment proof, but can still be sued.',
    'property',
  ],
  [
    'counterclaim',
    'A counterclaim is your own claim against the side that sued you, made in the same case.',
    'counterclaim',
  ],
  [
    'venue, jurisdiction',
    "Jurisdiction is a court's power to decide a case. Venue is the county or district where the case belongs.",
  ],
  [
    'discovery, interrogatories',
    "Discovery is how each side gets the other's facts and papers before trial. Interrogatories are written questions, answered under oath.",
    'after-answering',
  ],
  [
    'summary judgment',
    'Summary judgment is a decision without a trial, when no important fact is in dispute. A motion for it needs a written response.',
  ],
  ['motion', 'A motion is a request that the judge make an order.'],
  [
    'affidavit, verified, perjury',
    'An affidavit, or a verified paper, is one that the signer swears is true. Lying in it is the crime of perjury.',
    'notary',
  ],
  ['subpoena', 'A subpoena is a court order to come and testify, or to bring papers.', 'witnesses'],
  [
    'continuance, adjournment',
    'A continuance, or adjournment, moves a court date to a later day.',
    'postpone',
  ],
  [
    'prejudice, dismissed, dismissed with prejudice',
    'A dismissed case is over. "With prejudice" means that it cannot be filed again, and "without prejudice" that it can.',
  ],
  [
    'mediation',
    'In mediation, a neutral person helps both sides look for a deal. Nobody has to agree.',
    'settling',
  ],
  [
    'charge off, charged off',
    'A charge-off means that the lender has written the debt off in its own books. The debt can still be collected or sold.',
  ],
  [
    'debt buyer, standing',
    'A debt buyer is a company that buys unpaid debts to collect them. Standing is the right to sue, which for a buyer means owning the debt.',
    'their-proof',
  ],
  ['creditor, debtor', 'A creditor is owed money, and a debtor owes it.'],
  [
    'pro se, pro per',
    'Pro se, or pro per, means handling your own case without a lawyer.',
    'lawyers',
  ],
  ['damages', 'Damages are the money that a court awards for a loss.'],
  ['breach, breach of contract', 'A breach is a failure to do what a contract requires.'],
  [
    'stipulation, stipulated judgment',
    'A stipulation is a written agreement between the sides of a case. A stipulated judgment is still a judgment.',
    'settling',
  ],
  [
    'clerk',
    "The court clerk takes filings and keeps the case's file. A clerk can tell you dates, fees and forms, but cannot give legal advice.",
  ],
  [
    'small claims',
    'Small claims is a simpler, cheaper court process for smaller sums, made for people without a lawyer.',
    'small-claims-limit',
  ],
  [
    'force majeure',
    'A force majeure clause excuses a side when something beyond its control, such as a disaster, stops it from performing.',
  ],
  [
    'severability',
    'A severability clause keeps the rest of a contract in force if one part is struck out.',
  ],
  ['governing law', "A governing law clause says which state's law applies to the contract."],
];

export const glossaryOf = (topics: HelpTopic[]): HelpTopic[] =>
  WORDS.map(([list, meaning, topicId]) => {
    const names = list.split(', ');
    const more = topics.find(({ id }) => id === topicId);
    return {
      id: `word:${names[0]}`,
      phrasings: [...names, names.join(' ')]
        .flatMap((name) => [`what is ${name}`, `what is a ${name} clause`])
        .join(','),
      broad: true,
      // Synonyms share a term, but a definition is only right for the word itself.
      weight: ({ text }) => (names.some((name) => text.includes(name)) ? 1.2 : 0),
      answer: (asking) => [meaning, more?.answer(asking)],
      link: more?.link,
    };
  });
