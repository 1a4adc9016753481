import type { Paper } from '@evenhand/api';
import { has, loose } from './loose';
import { paperKindOf } from './paper-kind';
import { openingOf } from './paper-text';
import { readAmount } from './read-amount';
import { readAppearance } from './read-appearance';
import { readCaseNumber } from './read-case-number';
import { readCourt } from './read-court';
import { readPlaintiff } from './read-plaintiff';
import { readState } from './read-state';

// Enough for a summons and its complaint. Exhibits bring only other sums and dates.
const READ_LENGTH = 24_000;
const NO_FIELDS = {
  state: null,
  court: null,
  caseNumber: null,
  plaintiff: null,
  amountCents: null,
  appearOn: null,
};
const DAYS_TO_ANSWER = loose(
  /(answer|respon(d|se)|defenses)[^.]{0,120}within [^.]{0,25}days|days[^.]{0,120}(written|an) (answer|response)/,
  /answer is due|monday next/,
);

/** What a paper is and what it says, for its reader to confirm. A doubtful field is left empty. */
export const readPaper = (pages: string[]): Paper => {
  const kind = paperKindOf(pages);
  if (kind === 'contract' || kind === 'unknown') return { kind, ...NO_FIELDS };
  const text = openingOf(pages, READ_LENGTH);
  const amountCents = readAmount(text, kind);
  if (kind === 'collection_letter') return { kind, ...NO_FIELDS, amountCents };

  const fields = {
    state: readState(text),
    caseNumber: readCaseNumber(text),
    amountCents,
    appearOn: readAppearance(text, kind),
  };
  // Court keys select the deadlines of debt suits, which never apply to an eviction.
  const court =
    kind === 'eviction'
      ? null
      : readCourt(
          text,
          kind === 'summons' ? fields : { ...fields, appearOn: null, amountCents: null },
        );
  // A printed date replaces the estimate, so a later hearing must not hide an answer that is due first.
  const answerComesFirst =
    kind === 'summons' && court && !court.printsDate && has(text, DAYS_TO_ANSWER);
  return {
    kind,
    ...fields,
    court: court?.key ?? null,
    plaintiff: readPlaintiff(text),
    appearOn: answerComesFirst ? null : fields.appearOn,
  };
};
