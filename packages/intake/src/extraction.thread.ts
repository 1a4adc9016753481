import { withPage, withPdf } from './pdf/open-pdf';
import { readTextLayer } from './pdf/text-layer';
import { checkRawLength, refuseAsDamaged } from './refusals';
import { serveTasks } from './threads/serve-tasks';
import { readWord } from './word/read-word';

const tasks = {
  readTextLayers: ({ file, indexes }: { file: Uint8Array; indexes: number[] }) =>
    withPdf(file, (pdf) => {
      let characters = 0;
      return indexes.map((index) => {
        const layer = withPage(pdf, index, readTextLayer);
        checkRawLength((characters += layer.text.length));
        return layer;
      });
    }),
  readWord: (file: Uint8Array) => readWord(file).catch(refuseAsDamaged),
};

export type ExtractionTasks = typeof tasks;

export default serveTasks(tasks);
