import { serveTasks } from '@evenhand/intake/threads';
import { fillForm } from './forms/fill-form';
import type { PrintJob } from './printer';
import { paperSection, typeset } from './typeset';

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
