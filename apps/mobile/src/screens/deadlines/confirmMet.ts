import type { Deadline } from '@evenhand/api';
import { askToConfirm } from '../../stores/dialogStore';

const QUESTIONS: Partial<Record<Deadline['kind'], { title: string; confirmLabel: string }>> = {
  answer_due: { title: 'Does the court have your answer?', confirmLabel: 'Yes, it is filed' },
  hearing: { title: 'Have you been to court?', confirmLabel: 'Yes, I went' },
};

/** A stray tap must not end the reminders of a deadline that can lose the case. */
export const confirmMet = async (kind: Deadline['kind']) => {
  const question = QUESTIONS[kind];
  const message = 'Tick this only once it has happened. We then treat that deadline as met.';
  return !question || askToConfirm({ ...question, message, cancelLabel: 'Not yet' });
};
