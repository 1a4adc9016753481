import { AppError } from '@evenhand/api';
import { describeUnprintable, tidyTyped } from '../answering/printable';
import type { DocumentContent } from './content';

const QUOTED_CHARACTERS = 40;

// Fitting a word of thousands of letters onto lines would take many seconds.
const ENDLESS_WORD = /\S{200}(?=\S)/g;
const OPTIONAL_BREAK = '\u200b';

/** Text from the case and its prep pack has not been through the questions, so it is checked here. */
export const requirePrintable = (content: DocumentContent): DocumentContent =>
  JSON.parse(JSON.stringify(content), (_, value: unknown) => {
    if (typeof value !== 'string') return value;
    const text = tidyTyped(value);
    const fault = describeUnprintable(text);
    if (fault)
      throw new AppError(
        'invalid_input',
        `${fault} Look in your case for "${[...text].slice(0, QUOTED_CHARACTERS).join('')}".`,
      );
    return text.replace(ENDLESS_WORD, `$&${OPTIONAL_BREAK}`);
  });
