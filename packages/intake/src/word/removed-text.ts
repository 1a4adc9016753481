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
const PARAGRAPH_STYLE = /^<w:pPr>\s*<w:pStyle w:val="([^"<>]*)"/;
const RUN_STYLE = /<w:rStyle w:val="([^"<>]*)"/;
/** Where a paragraph's style starts or stops. One in a tracked change of format is its former style. */
const STYLE_EDGE = /(?=<w:p[\s>]|<\/w:p>)|(?=<w:pPr>)(?<!<w:pPrChange[^<>]*>\s*)/;
const PLAIN_RUN = /<w:r(?:\s[^<>/]*)?>(?!\s*<w:rPr>)/g;

type Removals = Record<string, boolean>;
type RemovalsByStyle = Map<string | undefined, Removals>;

const inherited = (byStyle: RemovalsByStyle, reference: RegExp, xml: string) =>
  byStyle.get(reference.exec(xml)?.[1] ?? '') ?? {};

const removes = (removals: Removals) => Object.values(removals).includes(true);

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
  const ofParagraph = inherited(byStyle, PARAGRAPH_STYLE, paragraph);
  const withLooks = removes(ofParagraph)
    ? paragraph.replace(PLAIN_RUN, '$&<w:rPr></w:rPr>')
    : paragraph;
  return withLooks.replace(RUN_LOOK, (whole, look: string) => {
    const fromStyles = { ...ofParagraph };
    // In Word, a run's style switches off a strike that its paragraph's style switched on.
    for (const [name, isOn] of Object.entries(inherited(byStyle, RUN_STYLE, look)))
      fromStyles[name] = isOn && !ofParagraph[name];
    if (removes({ ...fromStyles, ...removalsIn(look) })) return `<w:rPr>${STRIKE}${look}`;
    // mammoth takes "off" for on.
    return whole.replaceAll('"off"', '"0"');
  });
};

/**
 * Gives a plain strike to every run that is struck out or hidden, by itself or by a style. A
 * paragraph's style reaches only as far as a text box in it, whose paragraphs have their own.
 */
export const strikeRemovedText = (xml: string, byStyle: RemovalsByStyle) =>
  xml
    .split(STYLE_EDGE)
    .map((paragraph) => strikeInParagraph(paragraph, byStyle))
    .join('');
