import { withPage, withPdf } from './pdf/open-pdf';
import { renderPage } from './pdf/render-page';
import { decodePhoto } from './photos/decode-photo';
import { recognizePage } from './photos/recognize-page';
import { refuseAsDamaged } from './refusals';
import { serveTasks } from './threads/serve-tasks';

const tasks = {
  recognizePhoto: async (file: Uint8Array) =>
    recognizePage(await decodePhoto(file).catch(refuseAsDamaged)),
  recognizePdfPage: async ({ file, index }: { file: Uint8Array; index: number }) =>
    recognizePage(await withPdf(file, (pdf) => withPage(pdf, index, renderPage))),
};

export type RecognitionTasks = typeof tasks;

export default serveTasks(tasks);
