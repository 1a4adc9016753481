// Mail-merge fields hold a contract's names and sums. The others mark a text direction.
const SKIPPED_WRAPPER = /<\/?w:(?:fldSimple|dir|bdo)(?:\s[^<>]*|\/)?>/g;
const BOX_OR_SHAPE_EDGE = /<\/?w:txbxContent>|<\/w:(?:drawing|pict)>/g;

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

/** Rewrites the markup whose text mammoth would silently leave out. */
export const exposeSkippedText = (xml: string) =>
  withOlderTextBoxes(xml.replace(SKIPPED_WRAPPER, ''));
