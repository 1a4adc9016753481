import { describe, expect, it } from 'vitest';
import { readGlance } from './read-glance';

const glanceAt = (
  paragraphs,
  contractKind = 'lease',
  userParty = 'Tenant',
  otherParty = 'Landlord',
) =>
  readGlance({
    text: paragraphs.join('\n\n'),
    viewpoint: { contractKind, userParty, otherParty, partyChoices: [] },
  });

describe('readGlance', () => {
  it('reads a lease', () => {
    expect(
      glanceAt([
        'This Lease is made between Tamarack Homes, LLC, 4 Mill Road, Austin, Texas (“Landlord”) and Nguyễn Thị Hằng (“Tenant”).',
        '1. Tenant shall pay rent of $1,800.00 on the first day of each month.',
        '2. The term is twelve (12) months. It renews for successive two-year terms unless Tenant gives notice by certified mail 60 days before it ends.',
        '3. Tenant shall pay a security deposit of $3,600 and a monthly trash fee of $15.',
        '4. If rent is late, Tenant owes $50 plus $5 per day. The trash fee is $15.',
      ]),
    ).toEqual({
      parties: [
        { role: 'Tenant', name: 'Nguyễn Thị Hằng' },
        { role: 'Landlord', name: 'Tamarack Homes, LLC' },
      ],
      price: '$1,800 per month',
      monthlyPriceCents: 1800_00,
      term: '12 months',
      termMonths: 12,
      noticePeriod: '60 days, by certified mail',
      fees: [
        { label: 'Security deposit', amount: '$3,600' },
        { label: 'Monthly trash fee', amount: '$15 per month' },
        { label: 'Late fee', amount: '$50 plus $5 per day' },
      ],
    });
  });

  it('reads a fee table, and keeps the price and total out of it', () => {
    const rows = [
      'FEE SCHEDULE',
      'Monthly dues\t$42.00',
      'Lost key ........ $45',
      'Card payments\t3%',
      'Freeze',
      '$10/mo',
      'Total due today\t$87',
    ];
    expect(glanceAt(rows, 'membership')).toMatchObject({
      price: '$42 per month',
      fees: [
        { label: 'Lost key', amount: '$45' },
        { label: 'Card payments', amount: '3%' },
        { label: 'Freeze', amount: '$10 per month' },
      ],
    });
  });

  it.each([
    [
      'The lease term begins on March 1, 2027 and ends on February 29, 2028.',
      '12 months, March 1, 2027 to February 29, 2028',
      12,
    ],
    ['Term: 8/15/2027 to 5/31/2028', '8/15/2027 to 5/31/2028', 9],
    ['You are committing to a minimum three (3) month membership.', '3 months', 3],
    ['The term is month-to-month.', 'Month to month', null],
  ])('reads the term in "%s"', (sentence, term, termMonths) => {
    expect(glanceAt([sentence])).toMatchObject({ term, termMonths });
  });

  it('takes pay for the price of a job, and no bonus for a fee', () => {
    const offer = ['Your base salary will be $60,000 per year, with a signing bonus of $2,000.'];
    expect(glanceAt(offer, 'employment', 'you', 'Company')).toMatchObject({
      price: '$60,000 per year',
      fees: [],
    });
  });

  it('leaves out what is blank, doubtful or about something else', () => {
    const form = [
      'This Agreement is between ________ of Austin, Texas ("Company") and the person named below ("Customer").',
      'The Basic plan is $9 per month. The Plus plan is $19 per month.',
      'The renewal term is two years. Company may terminate on 10 days notice.',
      'Our liability will not exceed the fees paid or $100. The late fee is $____.',
    ];
    expect(glanceAt(form, 'subscription', 'Customer', 'Company')).toEqual({
      parties: [
        { role: 'Customer', name: null },
        { role: 'Company', name: null },
      ],
      price: null,
      monthlyPriceCents: null,
      term: null,
      termMonths: null,
      noticePeriod: null,
      fees: [],
    });
  });
});
