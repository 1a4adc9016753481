import { groupIntoRows, pitch, type Word } from './rows';

export const layOut = (words: Word[]) =>
  groupIntoRows(words)
    .map((row, index, rows) => {
      const text = row.words.map((word) => word.text).join(' ');
      return pitch(rows[index - 1] ?? row, row) > 1.6 ? `\n${text}` : text;
    })
    .join('\n');
