export type Random = () => number;

/** A linear congruential generator, so that one seed always gives the same weights. */
export const createRandom = (seed: number): Random => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (state >>> 8) / 2 ** 24;
  };
};

export const shuffle = <Item>(items: Item[], random: Random): Item[] => {
  const shuffled: Item[] = [];
  items.forEach((item, index) => {
    const place = Math.floor(random() * (index + 1));
    shuffled[index] = shuffled[place] ?? item;
    shuffled[place] = item;
  });
  return shuffled;
};
