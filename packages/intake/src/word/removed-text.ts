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

export const removalsByStyle = (styles: string) =>
  new Map(
    styles.split('<w:style ').map((style) => {
      const [look] = style.match(RUN_LOOK) ?? [];
      return [/w:styleId="([^"<>]*)"/.exec(style)?.[1], removalsIn(look ?? '')];
    }),
  );

/** Gives a plain strike to every run that is struck out or hidden, by itself or by its style. */
export const strikeRemovedText = (xml: string, byStyle: ReturnType<typeof removalsByStyle>) =>
  xml.replace(RUN_LOOK, (whole, look: string) => {
    const style = /<w:rStyle w:val="([^"<>]*)"/.exec(look)?.[1];
    const removals = { ...(style ? byStyle.get(style) : {}), ...removalsIn(look) };
    if (Object.values(removals).includes(true)) return `<w:rPr>${STRIKE}${look}`;
    // mammoth takes "off" for on.
    return whole.replaceAll('"off"', '"0"');
  });
