import type { GeneratedDocument } from '@evenhand/api';
import { formatMadeOn } from '../../utils/dates';

const LONGEST_FILE_NAME = 80;

const partyOf = ({ answers }: GeneratedDocument) => String(answers.opposingParty ?? '');

/** Tells it from the case's other documents of the same title. */
export const captionOf = (document: GeneratedDocument): string =>
  [formatMadeOn(document.createdAt), partyOf(document)].filter(Boolean).join(' · ');

/** Only letters, digits and hyphens, which every phone, mail program and e-filing site accepts. */
export const fileNameOf = (document: GeneratedDocument): string => {
  const words =
    `${document.status === 'draft' ? 'Draft' : ''} ${document.title} ${partyOf(document)}`
      .normalize('NFD')
      .replace(/[\u0300-\u036F'’]/g, '')
      .slice(0, LONGEST_FILE_NAME)
      .split(/[^A-Za-z\d]+/);
  return `${words.filter(Boolean).join('-')}.pdf`;
};
