import type { Court } from '../../states/types';
import { passagesOf } from '../compose';
import type { AnswerPart, Asking, Passage } from '../types';
import { fromLaw, type Law } from './state-rules';

const isSmallClaims = ({ key }: Court) => key.endsWith('small_claims');

const everyCourt = ({ courts, smallClaimsCourt, unknownCourt }: Law) =>
  courts.length > 0 ? [...new Set([...courts, smallClaimsCourt])] : [unknownCourt];

/** Someone who is sued for one sum is not in a court whose limit is below it. */
const couldHear = ({ limit }: Court, { side, question: { amounts } }: Asking) =>
  side !== 'defendant' ||
  amounts.length !== 1 ||
  amounts.every((cents) => cents <= (limit?.value ?? Infinity));

const nameOf = (courts: Court[], law: Law) => {
  const isEveryRegularCourt =
    isSmallClaims(law.smallClaimsCourt) &&
    !courts.some(isSmallClaims) &&
    law.courts.every(
      (court) =>
        courts.includes(court) || isSmallClaims(court) || court.response.value === 'appear',
    );
  if (isEveryRegularCourt) return 'regular civil cases';
  return courts.map((court) => (isSmallClaims(court) ? 'small claims' : court.name)).join(' or ');
};

/** Asks of the court in question, or of each court. Where they differ, a passage names its own. */
export const byCourt = (asking: Asking, pick: (court: Court, law: Law) => AnswerPart): Passage[] =>
  fromLaw(asking, (law) => {
    const all = everyCourt(law);
    const groups = new Map<string, { passage: Passage; courts: Court[] }>();
    for (const court of asking.court
      ? [asking.court]
      : all.filter((each) => couldHear(each, asking))) {
      for (const passage of passagesOf(pick(court, law))) {
        const group = groups.get(passage.text);
        const citation = [group?.passage.citation, passage.citation].filter(Boolean).join('; ');
        groups.set(passage.text, {
          passage: { ...passage, citation: citation || undefined },
          courts: [...new Set([...(group?.courts ?? []), court])],
        });
      }
    }
    return [...groups.values()].map(({ passage, courts }) => {
      // Outside the states that we cover, a court's text is general guidance and not that state's law.
      if (!law.rules) return { ...passage, courts: undefined };
      const name = courts.length < all.length && nameOf(courts, law);
      return { ...passage, courts: [name, passage.courts].filter(Boolean).join(', ') };
    });
  });
