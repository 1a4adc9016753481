import type { Paper } from '@evenhand/api';
import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';

type PaperKind = {
  icon: IconName;
  tone: Tone;
  title: string;
  meaning: string;
  /** Set on papers that cannot wait: what to ask the court's clerk. */
  askTheClerk?: string;
  /** The button that starts a case, where "Confirm the details" would not fit the paper. */
  startLabel?: string;
};

export const PAPER_KINDS: Record<Paper['kind'], PaperKind> = {
  summons: {
    icon: 'time-outline',
    tone: 'amber',
    title: 'A court summons',
    meaning:
      'Someone has filed a lawsuit. The time to respond can be just days, and missing it can lose the case. Confirm the details to see your next step.',
  },
  eviction: {
    icon: 'home-outline',
    tone: 'red',
    title: 'An eviction paper',
    meaning:
      'Evictions move fast, and you may have only days. Evenhand does not estimate this deadline.',
    askTheClerk: 'Ask whether a case is filed, and the last day to answer or appear.',
  },
  default: {
    icon: 'alert-circle-outline',
    tone: 'red',
    title: 'A default or judgment paper',
    meaning:
      'The other side has won, or is asking to win, without hearing from you. Any time to undo that is short. Evenhand does not estimate this deadline.',
    askTheClerk: 'Ask whether a judgment was entered, on what day, and how to ask to set it aside.',
  },
  collection_letter: {
    icon: 'mail-open-outline',
    tone: 'blue',
    title: "A debt collector's letter",
    meaning:
      'This is not a lawsuit. You can dispute the debt in writing and ask for proof, best by the date that the letter gives. Start a case to write that letter.',
    startLabel: 'Start a case',
  },
  contract: {
    icon: 'document-text-outline',
    tone: 'brand',
    title: 'A contract',
    meaning:
      'This is not a court paper. A scan flags its risky clauses and scores it, from the pages that you just added.',
  },
  unknown: {
    icon: 'help-circle-outline',
    tone: 'neutral',
    title: 'A paper we do not recognize',
    meaning:
      'Make sure the first page is there and easy to read. If it names a court, it may set a deadline: call that court’s clerk today.',
    startLabel: 'Enter the details myself',
  },
};
