import type { Topic } from '@evenhand/api';
import { marginFor, PLATFORM_TOPICS, type Margins } from '../model/outputs';

const OPENING_LENGTH = 20_000;
const PLATFORM_WORD =
  /\b(?:content|(?:web)?sites?|apps?|users?|post(?:ed|ing)?|upload|password|software|games?|platform|copyrights?|privacy policy|intellectual)\b/gi;
const LEAST_PLATFORM_WORDS = 12;
const CHARACTERS_PER_PLATFORM_WORD = 520;
const LEAST_MARGIN = -0.33;

export const isOnlineTerms = (text: string): boolean => {
  const opening = text.slice(0, OPENING_LENGTH);
  const count = opening.match(PLATFORM_WORD)?.length ?? 0;
  return count >= Math.max(LEAST_PLATFORM_WORDS, opening.length / CHARACTERS_PER_PLATFORM_WORD);
};

/**
 * For a website's or app's terms, legal experts count every statement of these four powers as
 * unfair, narrow ones too. Other contracts are held to the main statements.
 */
export const platformTopicsIn = (margins: Margins): Topic[] =>
  PLATFORM_TOPICS.filter((topic) => marginFor(margins, `online_${topic}`) > LEAST_MARGIN);
