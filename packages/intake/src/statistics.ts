/** The value that the given share of the values lie under, or 0 if there are none. */
export const quantile = (values: ArrayLike<number>, share: number) =>
  new Float64Array(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;

export const median = (values: number[]) => quantile(values, 0.5);

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]) => sum(values) / values.length;

export const shareOf = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;

export const totalLength = (texts: string[]) =>
  texts.reduce((total, text) => total + text.length, 0);

export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

/** The value at a fractional place in a list, or the nearer end's beyond it. */
export const between = (values: number[], place: number) => {
  const inside = clamp(place, 0, values.length - 1);
  const before = values[Math.floor(inside)] ?? 0;
  return before + ((values[Math.ceil(inside)] ?? 0) - before) * (inside - Math.floor(inside));
};
