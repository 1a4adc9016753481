import { detectFileKind } from './file-kind';
import { layOut } from './layout/lay-out';
import { withPage, withPdf } from './pdf/open-pdf';
import { readWords } from './pdf/page-words';
import { serveTasks } from './threads/serve-tasks';
import { readWord } from './word/read-word';

const tasks = {
  inspectFile: async (file: Uint8Array) => {
    const kind = await detectFileKind(file);
    return { kind, pageCount: kind === 'pdf' ? await withPdf(file, (pdf) => pdf.pageCount) : 1 };
  },
  extract: async (file: Uint8Array) =>
    (await detectFileKind(file)) === 'docx'
      ? readWord(file)
      : withPdf(file, (pdf) =>
          Array.from({ length: pdf.pageCount }, (_, index) =>
            withPage(pdf, index, (page) => readWords(page).map(layOut).join('\n\n')),
          ),
        ),
};

export type ExtractionTasks = typeof tasks;

export default serveTasks(tasks);
