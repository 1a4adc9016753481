import type { PrepAction, PrepPack } from '@evenhand/api';
import type { Fee } from './types';

export const dollars = (amount: number): number => Math.round(amount * 100);

export const feeTiers = (...tiers: [fee: number, upTo?: number][]): Fee['tiers'] =>
  tiers.map(([fee, upTo]) => ({ cents: dollars(fee), ...(upTo && { upToCents: dollars(upTo) }) }));

export const flatFee = (amount: number): Fee => ({ tiers: feeTiers([amount]) });

export const link = (label: string, url: string): Extract<PrepAction, { type: 'link' }> => ({
  type: 'link',
  label,
  url,
});

export const DEFENDANTS: PrepPack['kind'][] = ['debt_defendant', 'small_claims_defendant'];
export const DEBT_DEFENDANTS: PrepPack['kind'][] = ['debt_defendant'];
export const PLAINTIFFS: PrepPack['kind'][] = ['small_claims_plaintiff'];
