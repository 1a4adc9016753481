import { describe, expect, test } from 'vitest';
import { samplePapers } from '../../fixtures/papers';
import { paperKindOf } from './paper-kind';
import { readPaper } from './read-paper';

const captioned = (body) =>
  `IN THE COUNTY COURT\nAlder Holdings LLC,\nPlaintiff,\nvs. Case No. 26-CC-004410\nJo Park,\nDefendant.\n${body}`;

const LAYOUTS = {
  collection_letter: [
    'Larch Recovery\nJO PARK\n$412.00\nThis cornmunication is frorn a debt co1lector.',
    'We may report this item. Any inforrnation obtained will be used for that purpose.',
    'Saldo $412.00\nEsto es un intento de cobrar una deuda.',
    'SETTLEMENT OFFER\nBalance: $900\nIf you agree, we may accept $500 under your card agreement. This is an attempt to collect a debt.',
    'Re: Alder Bank v. Jo Park\nCounty Court, Case No. 24-CC-1234\nA judgment was entered against you in 2024. Call about a plan.\nThis letter is an attempt to collect a debt.',
    'Re: Elm Court Apartments, lease balance\nYou owe $1,900 in unpaid rent since you vacated the premises. Your former landlord placed it with us. We are a debt collector.',
    'SECOND NOTICE\n01/04/2027\nYour invoices are 60 days past due. Total due $310. Please remit payment.',
    'NOTICE OF INTENT TO SUE\nJanuary 4, 2027\nNo lawsuit has been filed. This is not a summons. Our client may sue in the Justice Court unless the balance is paid.\nThis firm is a debt collector.',
    'January 4, 2027\nDear Ms. Park:\nYou owe me $2,400 for the roof work under our contract. I demand payment within ten days, or I will sue you in small claims court.\nSincerely,\nSam Ortiz',
    'Pinyon Credit Union\nJanuary 4, 2027\nNOTICE OF DEFAULT AND RIGHT TO CURE\nDear Member:\nYour loan is past due. Amount due: $820. If you do not pay, we may refer your account for collection.',
    'Larch Recovery is a debt collector. We are trying to collect a debt that you owe to Alder Bank.\nUnder your agreement, the bank may add interest. If a judgment is entered, we may garnish wages.',
    'ACCOUNT PAST DUE\nStatement date 01/04/2027\nAmount due $310\nWe have not received your payment. Pay in full within ten days or the account goes to a collection agency. Call us today.',
    'Dear Jo Park:\nRe: Notice of Default\nOur file: Alder Bank, original creditor. Balance due: $900.\nTHlS lS AN ATTEMPT T0 C0LLECT A DEBT.',
  ],
  eviction: [
    'THREE-DAY NOTICE TO PAY RENT OR QUIT\nYou owe $1,800 in rent. Pay it or deliver possession. This is an attempt to collect a debt.',
    "LANDLORD'S FIVE DAY NOTICE\nJo Park, Unit 4\nThere is now due $1,200 in rent. Unless it is paid in five days, your lease will be terminated.",
    'NOTICE OF NON-RENEWAL\nDear Jo Park:\nYour tenancy will end on March 31, 2027. You must vacate the premises by then.',
    'January 4, 2027\nDear Tenant:\nYour rent of $950 is past due. You have three days to pay in full or move out. Otherwise we will file for eviction.\nSincerely,\nElm Court',
    'NOTICE TO PAY OR QUIT\nTo: Jo Park\nUnder the Lease Agreement entered into on May 1, 2026, Tenant shall pay rent monthly. You owe $900. Pay or vacate the premises, or Landlord will end this lease and file an eviction.',
    captioned('WRIT OF POSSESSION\nTo the sheriff: remove all persons from the premises.'),
    captioned('COMPLAINT FOR POSSESSION\nDefendant has not paid rent and still lives in the unit.'),
    captioned(
      'SUMMONS\nYour landlord is suing you for possession of the apartment. Answer in 5 days.',
    ),
    captioned(
      'NOTICE OF PETITION\nPetitioner asks for a final judgment of eviction, awarding possession of the premises and rent.',
    ),
    'NOTICE TO VACATE\nJo Park, Unit 4\nBecause rent was not paid, I demand that you vacate the premises in three days.',
    'FOURTEEN DAY RENT DEMAND\nTo: Jo Park\nTAKE NOTICE that you owe $3,000. Pay or surrender possession. This firm is a debt collector.',
    "MARSHAL'S NOTICE OF EVICTION\nCivil Court, Index No. LT-300100-26\nElm LLC, Petitioner\nagainst\nJo Park, Respondent\nYou may be evicted on or after January 20, 2027.",
    captioned('EVICTION SUMMONS\nYou have been sued. A default judgment may be entered.'),
  ],
  default: [
    captioned(
      'FINAL JUDGMENT\nPlaintiff shall recover $900. This is an attempt to collect a debt.',
    ),
    captioned('NOTICE OF LEVY\nTo the judgment debtor: your bank account is being held.'),
    captioned('NOTICE OF HEARING ON MOTION FOR DEFAULT\nSummons served: 11/02/2026'),
    captioned(
      'NOTICE OF INTENT TO TAKE DEFAULT\nSummons and Complaint served 11/02/2026. You have failed to answer.',
    ),
    captioned(
      'WRIT OF GARNISHMENT AND SUMMONS\nTo the garnishee: you are commanded to answer in ten days.',
    ),
    captioned(
      'ORDER TO APPEAR FOR EXAMINATION\nJudgment debtor: Jo Park\nYou are ordered to appear and answer about your property.',
    ),
    captioned(
      'ORDER APPOINTING RECEIVER AND FOR TURNOVER\nThe judgment of May 4, 2026 remains unpaid.',
    ),
    captioned(
      'DEFAULT JUDGMENT\nComplaint filed: 09/01/2026\nThe clerk finds no answer on file. Total $900.',
    ),
    'WRIT OF GARNISHMENT\nCase No. 26-CC-004410\nBalance: $900\nTo the garnishee: hold the wages. This is an attempt to collect a debt.',
    captioned('NOTICE OF JUDGMENT\nA judgment was signed on January 4, 2027.'),
    captioned(
      "MOTION FOR CLERK'S DEFAULT\nDefendant was served with the summons and filed nothing.",
    ),
    captioned(
      'ORDER\nDefendant, served with summons, is found in default. Judgment is entered for $900.',
    ),
    'Office of the District Clerk\nJanuary 4, 2027\nRe: Cause No. 2026-01234, Alder Bank vs. Jo Park\nDear Jo Park:\nA default judgment was signed against you on December 30, 2026 in the District Court.\nDeputy Clerk',
    'EXEMPTION NOTICE\nYOUR BANK ACCOUNT IS RESTRAINED\nA creditor holds a money judgment against you. Some funds of a judgment debtor are protected.',
  ],
  summons: [
    'SUMMONS\nDate: 01/04/2027\nYou have been sued. This communication is from a debt collector.',
    captioned(
      'SUMMONS\nYou are summoned to answer.\nWARNING: DEFAULT JUDGMENT\nYour wages may be garnished.',
    ),
    captioned('COMPLAINT FOR UNPAID RENT\nThe tenant moved out of the premises owing $900.'),
  ],
  contract: [
    'PAYMENT AGREEMENT\nThis agreement is entered into on January 4, 2027. You agree to pay $50 a month, and we may end the plan if you miss one. This communication is from a debt collector.',
  ],
};

describe.each(Object.entries(LAYOUTS))('%s', (kind, texts) => {
  test.each(texts)('is the kind of %j in any letter case', (text) => {
    const kinds = [text, text.toLowerCase(), text.toUpperCase()].map((page) => paperKindOf([page]));
    expect(kinds).toEqual([kind, kind, kind]);
  });
});

test.each(samplePapers)('$name keeps its kind and court in any letter case', ({ text }) => {
  const { kind, court, appearOn } = readPaper([text]);
  expect(readPaper([text.toLowerCase()])).toMatchObject({ kind, court, appearOn });
  expect(readPaper([text.toUpperCase()])).toMatchObject({ kind, court, appearOn });
});

test.each([
  ['FILED 12/01/2026\n2026L000321\n40012345', { caseNumber: '2026L000321' }],
  ['37-2026-00012345-CU-BC-CTL - Deputy Clerk', { caseNumber: '37-2026-00012345-CU-BC-CTL' }],
  ['Our file no. 26-AB-00321', { caseNumber: null }],
  ['Alder Bank, N.A., assignee of Elm Bank\nPlaintiff', { plaintiff: 'Alder Bank, N.A.' }],
  ['ALDER BANK, an )\nIowa corporation, )\nPlaintiff )', { plaintiff: 'Alder Bank' }],
  [
    'SUFFOLK COUNTY DISTRICT COURT\nIndex No. CV-000321-26',
    { state: 'NY', court: 'city_or_district' },
  ],
  ['JUSTICE COURT\nAnswer to the clerk at 4 Elm Road, Yuma, Arizona.', { state: 'AZ' }],
])('reads the caption %j', (caption, fields) => {
  expect(readPaper([`${caption}\nSUMMONS\nYou have been sued.`])).toMatchObject(fields);
});
