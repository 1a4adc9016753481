import type { Paper } from '@evenhand/api';
import { hasHeading } from './headings';
import { has, loose } from './loose';
import { STATE_SIGNS } from './state-signs';
import type { CourtSigns } from './types';
import { heaviestOf } from './votes';

const CAPTION_LENGTH = 1200;
const OTHER_RULES = loose(
  /(in the )?(united states|U S) (district|bankruptcy) court/,
  /family court|probate (court|division)|dissolution of marriage/,
);

type Fields = Omit<Paper, 'kind' | 'court' | 'plaintiff'>;

const fitsAmount = ({ claims }: CourtSigns, { amountCents }: Fields) =>
  claims && amountCents ? amountCents > claims.overCents && amountCents <= claims.upToCents : null;

const bestSupported = (courts: CourtSigns[], pointers: CourtSigns[][]) => {
  if (pointers.length === 0) return courts;
  const votes = courts.map((value) => ({
    value,
    weight: pointers.reduce((sum, pointedTo) => sum + (pointedTo.includes(value) ? 1 : -1), 0),
  }));
  return heaviestOf(votes).map(({ value }) => value);
};

/** Among the courts that the caption may mean, the one that most of the other signs point to. */
export const readCourt = (text: string, fields: Fields): CourtSigns | null => {
  if (hasHeading(text.slice(0, CAPTION_LENGTH), OTHER_RULES)) return null;
  const courts = STATE_SIGNS.find(({ state }) => state === fields.state)?.courts ?? [];
  const inCaption = courts.filter(({ name }) => hasHeading(text, name));
  const named = inCaption.length > 0 ? inCaption : courts.filter(({ name }) => has(text, name));
  const byNumber: CourtSigns[] = courts.filter(({ caseNumber }) =>
    caseNumber?.test(fields.caseNumber ?? ''),
  );
  const pointers = [
    courts.filter(({ title }) => title && hasHeading(text, title)),
    courts.filter(
      ({ wording, printsDate }) =>
        wording && (has(text, wording) || (printsDate && fields.appearOn)),
    ),
    byNumber,
  ].filter((pointedTo) => pointedTo.length > 0);

  const possible = bestSupported(named.length > 0 ? named : (pointers[0] ?? []), pointers);
  const [court, rival] = possible.filter((candidate) => {
    const fits = fitsAmount(candidate, fields);
    if (possible.length === 1) return fits !== false || byNumber.includes(candidate);
    return fits ?? (candidate.usual && pointers.length === 0);
  });
  return court && !rival ? court : null;
};
