import { PRACTICE, read, recalled, secondary } from '../../sources';
import { dollars, flatFee } from '../shorthand';
import type { Court, StateLaw } from '../types';
import {
  cityCourtAct,
  civilCourtAct,
  courtRule,
  districtCourtAct,
  justiceCourtAct,
  practiceLaw,
} from './citations';
import { cityPart, nycPart, townPart } from './small-claims-parts';

export const CIVIL = ['nyc_civil', 'city_or_district', 'supreme', 'unknown'];

const mail = {
  days: 20,
  note: 'The 20 days start when you send back the signed form that came with the papers.',
};
const substituted = {
  days: 30,
  note: 'The time starts once the server files proof with the court. We assumed that was the same day.',
};

const response = {
  value: 'answer',
  text: "You must answer. File it, and have a copy sent to the other side's lawyer, by the due date. If you do not, they can win without a trial.",
  ...read(practiceLaw('320(a), 3215')),
} as const;

const answerFee = {
  value: flatFee(0),
  text: 'The Supreme Court and the New York City Civil Court charge nothing to answer.',
  ...secondary(PRACTICE),
};
const localFee = {
  value: { tiers: [] },
  text: `${answerFee.text} We could not confirm that for other courts.`,
  ...recalled(PRACTICE),
};

const cityCount = {
  days: 10,
  byService: { mail, substituted },
  source: read(cityCourtAct('402'), districtCourtAct('402'), practiceLaw('312-a(b)')),
};

export const courts: Court[] = [
  {
    key: 'nyc_civil',
    name: 'New York City Civil Court',
    howToTell: {
      text: 'The heading says "Civil Court of the City of New York." A credit case says "Consumer Credit Transaction" on top.',
      ...read(courtRule('208.6')),
    },
    response,
    count: {
      days: 20,
      byService: { mail, substituted },
      source: read(civilCourtAct('402, 410'), practiceLaw('312-a(b)')),
    },
    limit: {
      value: dollars(50_000),
      text: 'The New York City Civil Court hears claims up to $50,000.',
      ...read(civilCourtAct('202')),
    },
    answerFee,
    smallClaimsPart: nycPart,
  },
  {
    key: 'city_or_district',
    name: 'City or District Court',
    howToTell: {
      text: 'The heading names the court of a city other than New York City, or a District Court on Long Island.',
      ...read(courtRule('210.6, 212.6')),
    },
    response,
    count: {
      ...cityCount,
      note: 'We used the earlier of the two courts. If the papers were handed to you, a City Court allows 10 days and a District Court 20.',
    },
    limit: {
      value: dollars(15_000),
      text: 'City and district courts hear claims up to $15,000.',
      ...read(cityCourtAct('202'), districtCourtAct('202')),
    },
    answerFee: localFee,
    smallClaimsPart: cityPart,
  },
  {
    key: 'supreme',
    name: 'Supreme or County Court',
    howToTell: {
      text: 'The heading says "Supreme Court of the State of New York" or "County Court." These are trial courts, and they hear small debts too.',
      ...recalled('New York Constitution, Article 6, §§ 7, 11'),
    },
    response,
    count: {
      days: 20,
      byService: {
        mail,
        substituted: {
          days: 40,
          note: 'Service is complete 10 days after the server files proof with the court. Then you have 30 days. We assumed it was filed the same day.',
        },
      },
      source: read(practiceLaw('308, 312-a(b), 320(a), 3012')),
    },
    answerFee,
  },
  {
    key: 'town_or_village',
    name: 'Town or Village Court',
    howToTell: {
      text: 'The heading says "Justice Court" of a town or village. The summons prints a date to come to court.',
      ...read(courtRule('214.3')),
    },
    response: {
      value: 'appear',
      text: 'You must come and give your answer on the printed date. It can be only 6 days after you were served.',
      ...read(justiceCourtAct('402, 410')),
    },
    limit: {
      value: dollars(3_000),
      text: 'Town and village courts hear claims up to $3,000.',
      ...read(justiceCourtAct('202')),
    },
    smallClaimsPart: townPart,
  },
];

export const unknownCourt: Court = {
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'Read the heading of the summons. It names the Civil Court of New York City, or a City, District, Supreme, Town or Village Court. The amount does not tell you which.',
    ...read(courtRule('208.6, 210.6, 212.6, 214.3')),
  },
  response: {
    value: 'unsure',
    text: 'Most New York courts need an answer. Town, village and small claims courts print a date when you must come. If you miss either, you can lose.',
    ...read(practiceLaw('320(a)'), justiceCourtAct('402')),
  },
  count: {
    ...cityCount,
    note: 'You are not sure of the court, so we used the shortest count. A date printed on your papers comes first, and can be only 6 days after service.',
  },
  answerFee: localFee,
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left with someone or on my door, and mailed',
    dateHelp: 'Use the day they were left, or the postmark if it is earlier.',
  },
  mail: {
    label: 'By mail, with a form to sign and send back',
    dateHelp:
      'Use the day you sent the form back. If you have not, use the day it came. If there was no such form, choose "I\'m not sure."',
  },
};
