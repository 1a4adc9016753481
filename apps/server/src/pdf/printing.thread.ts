import { serveTasks } from '@evenhand/intake/threads';
import type { DocumentContent } from '@evenhand/law';
import { fillForm } from './forms/fill-form';
import { paperSection, typeset } from './typeset';

export interface PrintJob {
  content: DocumentContent;
  draft: boolean;
  /** The court's blank, for content that can fill one. */
  blankPath?: string;
}

const tasks = {
  print: ({ content: { title, format, papers, form }, draft, blankPath }: PrintJob) =>
    form && blankPath
      ? fillForm(blankPath, form, draft)
      : typeset(
          title,
          papers.map((paper) => paperSection(paper, format, draft)),
        ),
};

export type PrintingTasks = typeof tasks;

export default serveTasks(tasks);
