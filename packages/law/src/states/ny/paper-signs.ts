import type { PaperSigns } from '../../papers/types';

export const paperSigns: PaperSigns = {
  marks:
    /nyscef|\bCPLR\b|\bNYCRR\b|\bRPAPL\b|nycourts|court of the city of new york|\bindex (no\b|number|#)/,
  counties: /bronx|queens|westchester|onondaga|rockland|dutchess|schenectady|rensselaer/,
  courts: [
    { key: 'nyc_civil', name: /(new york city |NYC )?civil court/ },
    {
      key: 'city_or_district',
      name: /(?<!(?<!state of )new york )city court|(?<!civil )court of the city of (?! new york)|district court/,
    },
    // A County Court follows the Supreme Court's time limits.
    { key: 'supreme', name: /supreme court|^county court|county court of the state/ },
    { key: 'town_or_village', name: /(justice|town|village) court/, printsDate: true },
  ],
};
