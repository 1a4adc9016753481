import type { Glance, Viewpoint } from '@evenhand/api';

export const readGlance = ({ viewpoint }: { text: string; viewpoint: Viewpoint }): Glance => ({
  parties: viewpoint.partyChoices.map((role) => ({ role, name: null })),
  price: null,
  monthlyPriceCents: null,
  term: null,
  termMonths: null,
  noticePeriod: null,
  fees: [],
});
