export type Defense = {
  question: string;
  /** Asks for the facts behind it. */
  prompt: string;
  title: string;
  plea: string;
  needsFacts?: boolean;
};

export const DEFENSES = {
  too_old: {
    question: 'Did they wait too long to sue?',
    prompt: 'When was the last payment, or when did the claim arise?',
    title: 'Statute of Limitations',
    plea: "Plaintiff's claims are barred by the statute of limitations.",
  },
  no_ownership: {
    question: 'Have they failed to show that they own the debt?',
    prompt: 'Did you ever deal with this company? What proof of a sale is missing?',
    title: 'Lack of Standing',
    plea: 'Plaintiff has not shown that it owns the alleged debt or has the right to sue on it, and so lacks standing.',
  },
  not_mine: {
    question: "Is it someone else's debt?",
    prompt: 'How do you know that the debt is not yours?',
    title: 'Mistaken Identity',
    plea: 'Defendant is not the person who incurred the alleged debt.',
  },
  identity_theft: {
    question: 'Did someone use your identity?',
    prompt: 'When did you learn of the identity theft, and who did you report it to?',
    title: 'Identity Theft',
    plea: "The alleged debt arose from the use of Defendant's identity without permission.",
  },
  wrong_amount: {
    question: 'Is the amount wrong?',
    prompt: 'Which charges, fees or interest are wrong?',
    title: 'Incorrect Amount',
    plea: 'The amount that Plaintiff claims is not correct.',
  },
  paid: {
    question: 'Have you already paid some or all of it?',
    prompt: 'List each payment: its date, its amount and who got it.',
    title: 'Payment',
    plea: 'The amount claimed has been paid in whole or in part.',
    needsFacts: true,
  },
  settled: {
    question: 'Was it settled or forgiven?',
    prompt: 'When was it settled, with whom, and on what terms?',
    title: 'Accord and Satisfaction; Release',
    plea: 'The claim has been settled by an accord and satisfaction, or has been released.',
  },
  bankruptcy: {
    question: 'Was it wiped out in bankruptcy?',
    prompt: 'Give the bankruptcy court, the case number and the date of the discharge.',
    title: 'Discharge in Bankruptcy',
    plea: 'The alleged debt was discharged in bankruptcy.',
  },
  already_decided: {
    question: 'Has a court already decided this same claim?',
    prompt: 'Give that court, the case number and the result.',
    title: 'Res Judicata',
    plea: 'The claim is barred by an earlier judgment.',
  },
  fraud: {
    question: 'Were you tricked or forced into the agreement?',
    prompt: 'Who said or did what, when, and how did it make you agree?',
    title: 'Fraud or Duress',
    plea: 'Any agreement was obtained by fraud or duress.',
    needsFacts: true,
  },
  skipped_step: {
    question: 'Did they skip a step that the contract requires before suing?',
    prompt: 'Which step, such as a notice, was required, and what happened instead?',
    title: 'Failure of a Condition Precedent',
    plea: 'Defendant specifically denies that the condition precedent described below was performed or has occurred.',
    needsFacts: true,
  },
  setoff: {
    question: 'Do they owe you money that should come off the total?',
    prompt: 'How much do they owe you, and why?',
    title: 'Setoff',
    plea: 'Any recovery must be reduced by what Plaintiff owes Defendant.',
  },
  arbitration: {
    question: 'Does the contract call for arbitration, and do you want that?',
    prompt: 'Which agreement has the arbitration clause, and what does it say?',
    title: 'Arbitration',
    plea: 'The agreement on which Plaintiff sues provides for arbitration, which Defendant demands and does not waive by answering.',
  },
} satisfies Record<string, Defense>;

/** Only some states let an answer raise these. */
export const OBJECTIONS = {
  bad_service: {
    question: 'Were the court papers not delivered to you properly?',
    prompt: 'How and when did you get the papers, and what was wrong with that?',
    title: 'Improper Service; Lack of Personal Jurisdiction',
    plea: 'Defendant was not properly served with the summons and complaint, so the Court lacks personal jurisdiction over Defendant.',
    needsFacts: true,
  },
  wrong_venue: {
    question: 'Did they sue in the wrong county?',
    prompt: 'Where do you live, and where was any agreement made?',
    title: 'Improper Venue',
    plea: 'This case was filed in an improper venue.',
    needsFacts: true,
  },
} satisfies Record<string, Defense>;

export const unlicensed = (plea: string): Defense => ({
  question: 'Do they lack a license to collect debts?',
  prompt: 'Where did you look for their license, and what did you find?',
  title: 'No License',
  plea,
});

export const OWN_DEFENSE: Defense = {
  question: 'Is there another reason why they should not win?',
  prompt: 'What is your other reason?',
  title: 'Further Defense',
  plea: "Plaintiff's claims are barred in whole or in part for the reason that follows.",
  needsFacts: true,
};
