import type { Viewpoint, ViewpointChoice } from '@evenhand/api';
import type { Classifier } from '../model/classifier';
import type { Sentence } from '../text/clauses';
import { readViewpoint } from '../viewpoint/read-viewpoint';
import { findHits, type Hit } from './hits';

const DECIDING_HITS = 2;

/** Where the parties' names don't tell who signs, the burdens do: drafters write in their own favor. */
export const readFromUsersSide = (
  {
    text,
    sentences,
    choice,
  }: { text: string; sentences: Sentence[]; choice: ViewpointChoice | undefined },
  classify: Classifier,
): { viewpoint: Viewpoint; hits: Hit[] } => {
  const readAs = (chosen: ViewpointChoice | undefined) => {
    const { viewpoint, sides, isSure } = readViewpoint(text, chosen);
    const isUserPaid = ['employment', 'contractor'].includes(viewpoint.contractKind);
    return { viewpoint, isSure, hits: findHits({ text, sentences, sides, isUserPaid }, classify) };
  };
  const first = readAs(choice);
  const { otherParty } = first.viewpoint;
  if (first.isSure || !otherParty) return first;
  const second = readAs({ ...choice, userParty: otherParty });
  return second.hits.length >= first.hits.length + DECIDING_HITS ? second : first;
};
