export { createHelpDesk, type HelpAnswer, type HelpMemory } from './help-desk';
export { summarizeCase } from './passages/case-passages';
export type { CaseRecord } from './types';
