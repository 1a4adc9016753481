import { CATEGORY_OF_TOPIC } from '@evenhand/api';
import { cut } from '../text/span';
import type { Hit } from './hits';

const SECTION_REACH = 2500;

/** Giving up a jury or group claims is part of an arbitration section, and its filing fees are no trap. */
export const foldIntoArbitration = (text: string, hits: Hit[]): Hit[] => {
  const arbitrations = hits.filter((hit) => hit.topic === 'binding_arbitration');
  if (arbitrations.length === 0) return hits;
  let passed = 0;

  return hits.flatMap((hit): Hit[] => {
    if (hit === arbitrations[passed]) passed += 1;
    const isNamed = /arbitra[tl]/i.test(cut(text, hit));
    if (isNamed && CATEGORY_OF_TOPIC[hit.topic] === 'hidden_fee') return [];
    if (hit.topic !== 'jury_waiver' && hit.topic !== 'class_waiver') return [hit];

    const isInSection = [arbitrations[passed - 1], arbitrations[passed]].some(
      (nearest) =>
        nearest?.clause.section === hit.clause.section &&
        Math.abs(nearest.start - hit.start) < SECTION_REACH,
    );
    return [isNamed || isInSection ? { ...hit, topic: 'binding_arbitration', confidence: 0 } : hit];
  });
};
