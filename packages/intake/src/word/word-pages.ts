const PAGE_BREAK = '\ue000';

/** Word notes where its pages last broke. mammoth skips those notes, but passes text through. */
export const markPageBreaks = (xml: string) =>
  xml.replaceAll('<w:lastRenderedPageBreak/>', `<w:t>${PAGE_BREAK}</w:t>`);

const splitEvenly = (text: string, count: number) => {
  const pages = Array.from({ length: count }, (): string[] => []);
  let offset = 0;
  for (const paragraph of text.split('\n\n')) {
    pages[Math.floor((offset * count) / (text.length + 1))]?.push(paragraph);
    offset += paragraph.length + 2;
  }
  return pages.map((paragraphs) => paragraphs.join('\n\n'));
};

/** Exactly `pageCount` pages. Breaks that the file doesn't note go where the text is longest. */
export const splitIntoPages = (text: string, pageCount: number) => {
  const noted = text.split(PAGE_BREAK);
  const parts = (noted.length > pageCount ? [noted.join('')] : noted).map((part) => ({
    part,
    count: 1,
  }));
  for (let total = parts.length; total < pageCount; total++) {
    parts.reduce((a, b) => (b.part.length / b.count > a.part.length / a.count ? b : a)).count++;
  }
  return parts.flatMap(({ part, count }) => splitEvenly(part, count));
};
