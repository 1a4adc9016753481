import { isSupportedState, type ChatLink } from '@evenhand/api';
import { WRITE_ANSWER } from '../prep/actions';
import type { Asking } from './types';

export const SCAN: ChatLink = { type: 'new_scan', label: 'Scan a contract' };
export const PREP_PACK: ChatLink = { type: 'prep_pack', label: 'Open the prep pack' };
export const OPEN_CASE: ChatLink = { type: 'case', label: 'Open my case' };
export const READ_PAPERS: ChatLink = { type: 'papers', label: 'Photograph my papers' };
export const ACCOUNT: ChatLink = { type: 'account', label: 'Open Account' };

export const scanLink = (scanId: string): ChatLink => ({
  type: 'scan',
  label: 'Open the review',
  scanId,
});

export const deadlineLink = ({ record }: Asking): ChatLink =>
  record ? PREP_PACK : { type: 'new_case', label: 'Track my deadline' };

export const answerLink = ({ state, court }: Asking): ChatLink =>
  state && isSupportedState(state) && court?.response.value !== 'appear' ? WRITE_ANSWER : PREP_PACK;
