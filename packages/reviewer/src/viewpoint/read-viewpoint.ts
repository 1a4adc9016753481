import type { Viewpoint, ViewpointChoice } from '@evenhand/api';
import { contractKindOf } from './contract-kind';
import { partiesOf, type Party } from './parties';
import { leaningOf } from './roles';
import { oppositeSides, sidesOf, type Sides } from './sides';

/** Fewer than this, and a third name is a passing "guest" or "manager". */
const LEAST_MENTIONS = 3;
const SURE_LEANING = 2;

const strongest = (parties: Party[], direction: 1 | -1): Party | undefined => {
  const strength = (party: Party) => direction * party.leaning * party.mentions ** 0.6;
  return parties.toSorted((a, b) => strength(b) - strength(a))[0];
};

const namesOf = (parties: (Party | undefined)[]): string[] =>
  parties.flatMap((party) => (party ? [party.name] : []));

/** Works out the kind of contract and whose side to take, unless the user has said. */
export const readViewpoint = (
  text: string,
  choice: ViewpointChoice = {},
): { viewpoint: Viewpoint; sides: Sides; isSure: boolean } => {
  const contractKind = choice.contractKind ?? contractKindOf(text);
  const parties = partiesOf(text, contractKind);
  const signer = strongest(
    parties.filter((party) => party.leaning > -2),
    1,
  );
  const rest = parties.filter((party) => party !== signer);
  // In a letter from "I" to "you", the writer is the other side.
  const drafter = strongest(
    rest.filter(({ leaning, name }) => leaning < (name === 'I' ? 0.4 : 1.5)),
    -1,
  );
  const others = rest.filter((party) => party !== drafter && party.mentions >= LEAST_MENTIONS);
  const signerNames = namesOf([signer, ...others.filter((party) => party.leaning >= 1.5)]);
  const drafterNames = namesOf([drafter, ...others.filter((party) => party.leaning < 0)]);

  const chosen = choice.userParty;
  const isDrafter = drafterNames.some((name) => name.toLowerCase() === chosen?.toLowerCase());
  return {
    viewpoint: {
      contractKind,
      userParty: chosen ?? signer?.name ?? null,
      otherParty: (isDrafter ? signer : drafter)?.name ?? null,
      partyChoices: [
        ...new Set([...namesOf([signer, drafter, ...others]), ...(chosen ? [chosen] : [])]),
      ],
    },
    isSure:
      chosen !== undefined || (leaningOf(signer?.name ?? '', contractKind) ?? 0) >= SURE_LEANING,
    sides: isDrafter
      ? oppositeSides(sidesOf(signerNames, drafterNames))
      : sidesOf(chosen ? [...signerNames, chosen] : signerNames, drafterNames),
  };
};
