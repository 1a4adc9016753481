export type Vote<Value> = { value: Value; weight: number };

/** The value with the most weight in all. A tie gives null, since an empty field beats a guess. */
export const winnerOf = <Value>(votes: Vote<Value>[]): Value | null => {
  const totals = new Map<Value, number>();
  for (const { value, weight } of votes) totals.set(value, (totals.get(value) ?? 0) + weight);
  const [first, second] = [...totals].sort(([, a], [, b]) => b - a);
  return first && first[1] > (second?.[1] ?? 0) ? first[0] : null;
};

export const heaviestOf = <Value>(votes: Vote<Value>[]): Vote<Value>[] => {
  const most = Math.max(...votes.map(({ weight }) => weight));
  return votes.filter(({ weight }) => weight > 0 && weight === most);
};
