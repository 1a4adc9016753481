import { detectFileKind } from './file-kind';
import { withPdf } from './pdf/open-pdf';
import { checkPhoto } from './photos/decode-photo';
import { refuseAsDamaged } from './refusals';
import { serveTasks } from './threads/serve-tasks';
import { openWord } from './word/open-word';

const PAGE_COUNTERS = {
  pdf: (file: Uint8Array) => withPdf(file, (pdf) => pdf.pageCount),
  docx: (file: Uint8Array) => openWord(file).then((word) => word.pageCount),
  photos: (file: Uint8Array) => checkPhoto(file).then(() => 1),
};

const tasks = {
  inspectFile: async (file: Uint8Array) => {
    const kind = await detectFileKind(file).catch(refuseAsDamaged);
    return { kind, pageCount: await PAGE_COUNTERS[kind](file).catch(refuseAsDamaged) };
  },
};

export type InspectionTasks = typeof tasks;

export default serveTasks(tasks);
