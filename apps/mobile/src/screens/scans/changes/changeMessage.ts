import type { Flag } from '@evenhand/api';
import { placeOf } from '../flags/placeOf';

const MAX_QUOTE_CHARACTERS = 240;

type ChangeRequest = { flags: Flag[]; recipient: string | null; sender: string | null | undefined };

const shortened = (quote: string) =>
  quote.length <= MAX_QUOTE_CHARACTERS
    ? quote
    : `${quote.slice(0, MAX_QUOTE_CHARACTERS).replace(/ \S*$/, '')} …`;

/** One message to the other party, with the changes in the contract's own order. */
export const writeChangeMessage = ({ flags, recipient, sender }: ChangeRequest) => {
  const isSingle = flags.length === 1;
  const changes = [...flags]
    .sort((a, b) => a.start - b.start)
    .map((flag, index) =>
      [
        `${isSingle ? '' : `${index + 1}) `}${placeOf(flag)}`.trim(),
        `It now says: “${shortened(flag.quote)}”\n`,
        `I suggest: “${flag.replacement}”`,
      ]
        .filter(Boolean)
        .join('\n'),
    );

  return [
    recipient ? `Hello ${recipient},` : 'Hello,',
    `Thank you for sending the contract. I have read it, and before I sign I would like to ask for ${isSingle ? 'one change' : `${flags.length} changes`}.`,
    ...changes,
    'If this works for you, could you send me an updated copy? I am glad to talk it over.',
    `Thank you,\n${sender ?? ''}`.trim(),
  ].join('\n\n');
};
