import type {
  Case,
  ChatLink,
  Deadline,
  Flag,
  GeneratedDocument,
  PrepPack,
  Scan,
  StateCode,
  Topic,
} from '@evenhand/api';
import type { Mark } from '../sources';
import type { Court } from '../states/types';
import type { Question } from './language/read-question';

/** What the contract reviewer's playbook says of one kind of clause. */
export type ClauseGuide = {
  topic: Topic;
  alsoCalled: string;
  explanation: string;
  suggestedAsk: string;
};

export type CaseRecord = {
  case: Case;
  pack: PrepPack;
  deadlines: Deadline[];
  documents: Pick<GeneratedDocument, 'title' | 'status'>[];
  /** Finished reviews, newest first. */
  scans: Scan[];
};

type FlaggedClause = { scanId: string; flag: Flag };

/** A question, and everything that its answer may draw on. */
export type Asking = {
  question: Question;
  state: StateCode | null;
  court: Court | null;
  side: 'plaintiff' | 'defendant' | null;
  /** Only in a case's thread. */
  record: CaseRecord | null;
  clause: FlaggedClause | null;
};

export type Passage = {
  text: string;
  citation?: string;
  mark?: Mark;
  /** Set on a state's own law. It names the courts meant, or is empty for the whole state. */
  courts?: string;
};

/** Plain text states no law. A part may be switched off with `&&`. */
export type AnswerPart = Passage | string | false | null | undefined | AnswerPart[];

export type HelpTopic = {
  id: string;
  /** Ways of asking, with commas between them. Each counts as far as a question holds all of it. */
  phrasings: string;
  /** Words that often come with it. They count a little, and only together. */
  related?: string;
  /** The direct answer first. Later parts are dropped when there is no room. */
  answer: (asking: Asking) => AnswerPart[];
  link?: ChatLink | ((asking: Asking) => ChatLink | undefined);
  /** The topic that the same words mean from someone who is being sued. */
  ifSued?: string;
  /** Scales the topic's score. */
  weight?: (question: Question) => number;
  /** Its words are common, so it is chosen only when they are most of what is asked. */
  broad?: boolean;
  /** Its phrasings, such as "is that legal?", are often about the exchange before. */
  leansOnEarlier?: boolean;
  /** Says that the matter is out of scope, so no second topic may follow it. */
  declines?: boolean;
  /** Given word for word, even with a language model. */
  fixed?: boolean;
};

/** What a follow-up needs to know of the exchange before it. */
export type HelpMemory = { question: string; homeState: StateCode | null; state: StateCode | null };

export type HelpRequest = {
  message: string;
  /** The case's state in its thread, and otherwise the user's. */
  homeState: StateCode | null;
  record?: CaseRecord | null;
  /** A flag that was sent with this message, or (`isEarlier`) that the last answer was about. */
  clause?: (FlaggedClause & { isEarlier: boolean }) | null;
  memory?: HelpMemory | null;
};

export type HelpAnswer = {
  topicIds: string[];
  paragraphs: string[];
  sources: string | null;
  links: ChatLink[];
  /** Not to be reworded by a language model. */
  isFixed: boolean;
  isAboutClause: boolean;
  memory: HelpMemory;
};
