// Mail-merge fields hold a contract's names and sums. The others mark a text direction.
const SKIPPED_WRAPPER = /<\/?w:(?:fldSimple|dir|bdo)(?:\s[^<>]*|\/)?>/g;
const BOX_OR_SHAPE_EDGE = /<\/?w:txbxContent>|<\/w:(?:drawing|pict)>/g;
const SKIPPED_BREAK = /<w:(?:cr|br w:type="(?:page|column)") ?\/>/g;
const ALIGNED_TAB = /<w:ptab [^<>]*\/>/g;
const DROP_DOWN = /<w:ddList>((?:<w:[^<>]*\/>)*)<\/w:ddList><\/w:ffData><\/w:fldChar>/g;
const EQUATION_TAG = /<\/?m:(\w+)(?:[\s/][^<>]*)?>/g;
const EQUATION_SIGNS = new Map([
  ['<m:num>', ' '],
  ['<m:den>', '/'],
  ['<m:sup>', '^'],
]);

/** Follows each drawing with its text boxes in the older form, which only Word itself adds. */
const withOlderTextBoxes = (xml: string) => {
  let boxStart: number | null = null;
  let boxes = '';
  return xml.replace(BOX_OR_SHAPE_EDGE, (tag, index: number) => {
    if (tag === '<w:txbxContent>') boxStart = index;
    if (boxStart === null) {
      const copy = boxes && tag === '</w:drawing>' ? `<w:pict>${boxes}</w:pict>` : '';
      boxes = '';
      return tag + copy;
    }
    if (tag === '</w:txbxContent>') {
      boxes += xml.slice(boxStart, index + tag.length);
      boxStart = null;
    }
    return tag;
  });
};

/** A form's drop-down list records only which of its entries is chosen. */
const withChosenEntry = (field: string, list: string) => {
  const entries = [...list.matchAll(/<w:listEntry w:val="([^"<>]*)"/g)];
  const chosen = Number(/<w:(?:result|default) w:val="(\d+)"/.exec(list)?.[1] ?? 0);
  return `${field}<w:t>${entries[chosen]?.[1] ?? ''}</w:t>`;
};

const asPlainText = (equationTag: string, name: string) => {
  if (name === 'r' || name === 't') return equationTag.replace('m:', 'w:');
  const sign = EQUATION_SIGNS.get(equationTag);
  return sign ? `<w:r><w:t>${sign}</w:t></w:r>` : '';
};

/** Rewrites the markup whose text mammoth would silently leave out. */
export const exposeSkippedText = (xml: string) =>
  withOlderTextBoxes(xml.replace(SKIPPED_WRAPPER, ''))
    .replace(SKIPPED_BREAK, '<w:br/>')
    .replace(ALIGNED_TAB, '<w:tab/>')
    .replace(DROP_DOWN, withChosenEntry)
    .replace(EQUATION_TAG, asPlainText);
