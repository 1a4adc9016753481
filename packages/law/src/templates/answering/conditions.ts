import { parseCents, type Answer, type Answers, type FieldCondition } from '@evenhand/api';

export const valuesOf = (answer: Answer | undefined) =>
  [answer ?? []].flat().map((entry) => (typeof entry === 'object' ? entry.response : entry));

const holds = ({ field, is, given, overCents, upToCents }: FieldCondition, answers: Answers) => {
  const values = valuesOf(answers[field]);
  if (is) return is.some((value) => values.includes(value));
  if (given !== undefined) return given === values.length > 0;
  const cents = parseCents(String(answers[field]));
  return cents !== null && cents > (overCents ?? -1) && cents <= (upToCents ?? Infinity);
};

export const appliesTo =
  (answers: Answers) =>
  ({ when = [] }: { when?: FieldCondition[] }): boolean =>
    when.every((condition) => holds(condition, answers));
