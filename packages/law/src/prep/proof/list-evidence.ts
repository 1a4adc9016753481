import type { PrepPack } from '@evenhand/api';
import { writtenEntries } from '../entries';
import type { Situation } from '../situation';
import { proofFor } from './proof-for';

export const listEvidence = (situation: Situation): Pick<PrepPack, 'points' | 'exhibits'> => {
  const { points } = proofFor(situation);
  const exhibits = writtenEntries(situation.entries, 'exhibit').map(
    ({ id, text, target }, index) => ({
      entryId: id,
      number: index + 1,
      text,
      pointId: points.some((point) => point.id === target) ? target : null,
    }),
  );
  return {
    exhibits,
    points: points.map(({ theirs, ...point }) => {
      const exhibitNumbers = exhibits
        .filter(({ pointId }) => pointId === point.id)
        .map(({ number }) => number);
      return {
        ...point,
        burden: theirs ? 'other_side' : 'you',
        exhibitNumbers,
        gap: !theirs && exhibitNumbers.length === 0,
      };
    }),
  };
};
