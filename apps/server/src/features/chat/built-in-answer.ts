import { NOT_ADVICE_NOTE } from '@evenhand/api';
import { createHelpDesk, type HelpAnswer } from '@evenhand/law/help';
import { TOPIC_GUIDES } from '@evenhand/reviewer/playbook';

export const findAnswer = createHelpDesk(TOPIC_GUIDES);

/** Whoever wrote the paragraphs, the sources and the closing note are the server's. */
export const toContent = ({ paragraphs, sources }: Pick<HelpAnswer, 'paragraphs' | 'sources'>) =>
  [...paragraphs, sources, NOT_ADVICE_NOTE].filter(Boolean).join('\n\n');
