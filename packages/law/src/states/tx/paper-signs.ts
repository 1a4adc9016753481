import type { PaperSigns } from '../../papers/types';

const MONDAY_RULE = /monday (next )?(following|after)/;

export const paperSigns: PaperSigns = {
  marks: /texas (rules?|property code|civil practice)|\btex R civ|texaslawhelp|efiletexas/,
  counties: /tarrant|bexar|travis|collin|denton|fort bend|nueces|galveston|lubbock|brazoria/,
  courts: [
    {
      key: 'justice',
      name: /(justice|\bJ P) court|justice of the peace|small claims court/,
      wording: /([1Il]4 th|fourteenth) day after/,
    },
    { key: 'county', name: /county (civil )?court/, wording: MONDAY_RULE },
    { key: 'district', name: /district court|judicial district/, wording: MONDAY_RULE },
  ],
};
