import type { PaperSigns } from '../../papers/types';

export const paperSigns: PaperSigns = {
  marks:
    /judicial council of california|\b(sum|sc|civ|ud|jud|ej|wg)-[01OIl][0-3OIl][\dO]\b|\bPLD-C|courts\.ca\.gov|california (code|rules)/,
  counties:
    /los angeles|san (diego|bernardino|francisco|mateo|joaquin)|riverside|santa clara|alameda|sacramento|contra costa|fresno|kern|ventura/,
  courts: [
    {
      key: 'superior',
      name: /superior court/,
      wording:
        /[3][0O] (calendar )?days after this summons|limited civil|\b(sum|civ|jud)-[1Il][0O]{2}/,
      caseNumber: /CV|CIV|LC|CL|CU/,
      usual: true,
    },
    {
      key: 'small_claims',
      name: /superior court|small claims court/,
      title: /small claims(?! advis)/,
      wording: /go to small claims|\bsc-[1Il][03O][0O]|small claims case/,
      printsDate: true,
      caseNumber: /SC(?![A-Z])|^SC[A-Z]{2}\d|^CSM/,
    },
  ],
};
