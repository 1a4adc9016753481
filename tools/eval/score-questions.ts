import { readFileSync } from 'node:fs';
import { stateSchema } from '@evenhand/api';
import { findAnswer, toContent } from '@evenhand/server/features/chat/built-in-answer';
import { z } from 'zod';

const MAX_CHARACTERS = 1_800;
const DECLINES = ["can't help", "don't know"];

const questionSchema = z.object({
  state: stateSchema,
  question: z.string(),
  /** The answer must hold one string of each list. */
  any: z.array(z.array(z.string())).default([]),
  never: z.array(z.string()).default([]),
  outOfScope: z.boolean().default(false),
});

const scoreQuestion = ({
  state,
  question,
  any,
  never,
  outOfScope,
}: z.infer<typeof questionSchema>) => {
  const answer = findAnswer({ message: question, homeState: state });
  // Sources are left out, so that a section's number cannot pass for a figure.
  const text = answer.paragraphs.join('\n').toLowerCase();
  const holds = (wanted: string) => text.includes(wanted.toLowerCase());
  const faults = [
    ...[...any, ...(outOfScope ? [DECLINES, ['legal aid']] : [])]
      .filter((choices) => !choices.some(holds))
      .map(([first]) => `lacks "${first}"`),
    ...never.filter(holds).map((banned) => `says "${banned}"`),
    ...(outOfScope && answer.sources ? ['cites law'] : []),
    ...(toContent(answer).length < MAX_CHARACTERS ? [] : ['is too long']),
  ];
  return { state, question, topics: answer.topicIds, faults };
};

/** Asks each question of a file in a new general thread, with no language model. */
export const scoreQuestions = (file: string) =>
  questionSchema
    .array()
    .min(1)
    .parse(JSON.parse(readFileSync(file, 'utf8')))
    .map(scoreQuestion);
