/** The only form of removal that mammoth knows. */
export const STRIKE = '<w:strike/>';

const REMOVAL = /<w:(strike|dstrike|vanish)(?: w:val="(\w+)")? ?\/?>/g;
/** It stops short of the former look that a tracked change of format records. */
const RUN_LOOK = /<w:rPr>((?:\s*<(?!\/?w:rPr)[^<>]*>)*)/g;
const OFF = ['0', 'false', 'off'];

const removalsIn = (look: string) =>
  Object.fromEntries(
    [...look.matchAll(REMOVAL)].map(([, name = '', value = '']) => [name, !OFF.includes(value)]),
  );

const STYLE_ID = /w:styleId="([^"<>]*)"/;
const BASE_STYLE = /<w:basedOn w:val="([^"<>]*)"/;
const PARAGRAPH_STYLE = /<w:pStyle w:val="([^"<>]*)"/;
const RUN_STYLE = /<w:rStyle w:val="([^"<>]*)"/;

type RemovalsByStyle = Map<string | undefined, Record<string, boolean>>;

const inherited = (byStyle: RemovalsByStyle, reference: RegExp, xml: string) =>
  byStyle.get(reference.exec(xml)?.[1] ?? '') ?? {};

const removes = (removals: Record<string, boolean>) => Object.values(removals).includes(true);

export const removalsByStyle = (styles: string) => {
  const byStyle: RemovalsByStyle = new Map();
  for (const style of styles.split('<w:style ')) {
    const [look = ''] = style.match(RUN_LOOK) ?? [];
    const removals = { ...inherited(byStyle, BASE_STYLE, style), ...removalsIn(look) };
    byStyle.set(STYLE_ID.exec(style)?.[1], removals);
  }
  return byStyle;
};

const strikeInParagraph = (paragraph: string, byStyle: RemovalsByStyle) => {
  // In Word, a run's style switches off a strike that its paragraph's style switched on.
  const stylesCancel = removes(inherited(byStyle, PARAGRAPH_STYLE, paragraph));
  return paragraph.replace(RUN_LOOK, (whole, look: string) => {
    const fromStyle = stylesCancel ? {} : inherited(byStyle, RUN_STYLE, look);
    if (removes({ ...fromStyle, ...removalsIn(look) })) return `<w:rPr>${STRIKE}${look}`;
    // mammoth takes "off" for on.
    return whole.replaceAll('"off"', '"0"');
  });
};

/** Gives a plain strike to every run that is struck out or hidden, by itself or by its style. */
export const strikeRemovedText = (xml: string, byStyle: RemovalsByStyle) =>
  xml
    .split('</w:p>')
    .map((paragraph) => strikeInParagraph(paragraph, byStyle))
    .join('</w:p>');
