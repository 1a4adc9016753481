import { parseCents, type Answers, type ParagraphResponse } from '@evenhand/api';
import { formatDay } from '../../calendar/days';
import { valuesOf } from '../answering/conditions';

export type Given = ReturnType<typeof readGiven>;

/** Checked answers, as a template's wording needs them. One that was skipped reads as empty. */
export const readGiven = (answers: Answers) => {
  const text = (key: string): string => {
    const answer = answers[key];
    return typeof answer === 'string' ? answer : '';
  };
  const address = (whose: string): string[] => {
    const [street, city, state, zip] = ['Street', 'City', 'State', 'Zip'].map((part) =>
      text(whose + part),
    );
    return street ? [street, `${city}, ${state} ${zip}`] : [];
  };
  return {
    text,
    address,
    oneLineAddress: (whose: string) => address(whose).join(', '),
    day: (key: string) => text(key) && formatDay(text(key), 'long'),
    cents: (key: string) => parseCents(text(key)) ?? 0,
    yes: (key: string) => answers[key] === true,
    is: (key: string, ...values: string[]) =>
      values.some((value) => valuesOf(answers[key]).includes(value)),
    /** The wording that goes with the chosen option. */
    pick: (key: string, wording: Record<string, string>) => wording[text(key)] ?? '',
    responses: (key: string): ParagraphResponse[] =>
      [answers[key]].flat().filter((row) => typeof row === 'object'),
  };
};
