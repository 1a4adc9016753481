export { createHelpDesk } from './help-desk';
export { summarizeCase } from './passages/case-passages';
export type { CaseRecord, HelpAnswer, HelpMemory } from './types';
