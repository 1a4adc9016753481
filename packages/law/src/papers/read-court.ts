import type { Paper } from '@evenhand/api';
import { has, loose } from './loose';
import { hasHeading } from './paper-text';
import { STATE_SIGNS } from './state-signs';
import type { CourtSigns } from './types';

const OTHER_RULES = loose(
  /(in the )?(united states|U S) (district|bankruptcy) court/,
  /family (court|law)|probate (court|division)|dissolution of marriage/,
);

/** Each kind of sign narrows the state's courts. Signs that disagree leave none. */
export const readCourt = (
  text: string,
  { state, caseNumber, amountCents, appearOn }: Omit<Paper, 'kind' | 'court' | 'plaintiff'>,
): CourtSigns | null => {
  if (hasHeading(text, OTHER_RULES)) return null;
  const courts = STATE_SIGNS.find((signs) => signs.state === state)?.courts ?? [];
  const inCaption = courts.filter(({ name }) => hasHeading(text, name));
  const named = inCaption.length > 0 ? inCaption : courts.filter(({ name }) => has(text, name));
  const pointers = [
    courts.filter(({ title }) => title && hasHeading(text, title)),
    courts.filter(
      ({ wording, printsDate }) => (wording && has(text, wording)) || (printsDate && appearOn),
    ),
    courts.filter((court) => caseNumber && court.caseNumber?.test(caseNumber)),
  ].filter((pointedTo) => pointedTo.length > 0);

  const possible = (named.length > 0 ? named : (pointers[0] ?? [])).filter((court) =>
    pointers.every((pointedTo) => pointedTo.includes(court)),
  );
  const [court, rival] = possible.filter(({ claims, usual }) => {
    if (possible.length === 1) return true;
    if (claims && amountCents)
      return amountCents > claims.overCents && amountCents <= claims.upToCents;
    return usual && pointers.length === 0;
  });
  return court && !rival ? court : null;
};
