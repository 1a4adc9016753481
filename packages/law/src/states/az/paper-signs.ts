import type { PaperSigns } from '../../papers/types';

const JUSTICE_COURT = /justice courts?|justice of the peace|justice precinct/;

export const paperSigns: PaperSigns = {
  marks: /\bA\.R\.S\b|\bJCRCP\b|arizona (revised statutes|rules)|azcourts|azturbocourt/,
  counties: /maricopa|pima|pinal|yavapai|mohave|coconino|cochise|navajo|gila/,
  courts: [
    {
      key: 'small_claims',
      name: JUSTICE_COURT,
      title: /small claims?/,
      wording: /small claims (lawsuit|procedure)/,
      caseNumber: /SC(?![A-Z])/,
    },
    { key: 'justice', name: JUSTICE_COURT, caseNumber: /RC$/, usual: true },
    { key: 'superior', name: /superior court/ },
  ],
};
