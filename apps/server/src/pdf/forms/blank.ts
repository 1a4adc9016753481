import { readFile } from 'node:fs/promises';
import { PDFButton, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

/** Measured from the top left of its page. */
export type Box = { pageIndex: number; x: number; y: number; width: number; height: number };

const isScreenOnly = (layer: PDFDict) =>
  layer
    .lookupMaybe(PDFName.of('Usage'), PDFDict)
    ?.lookupMaybe(PDFName.of('Print'), PDFDict)
    ?.get(PDFName.of('PrintState')) === PDFName.of('OFF');

/** Copied pages would otherwise show and print such notes as "press the Clear button". */
const hideScreenOnlyLayers = ({ catalog, context }: PDFDocument) => {
  const layers = context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFDict && object.get(PDFName.of('Type')) === PDFName.of('OCG'),
    )
    .map(([reference]) => reference);
  const hidden = layers.filter((layer) => isScreenOnly(context.lookup(layer, PDFDict)));
  if (hidden.length > 0)
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: layers, D: { OFF: hidden } }));
};

const prepareBlank = async (path: string) => {
  // Courts lock their forms against editing, with no password to open them.
  const source = await PDFDocument.load(await readFile(path), { password: '', preserveXFA: true });
  const form = source.getForm();
  const pages = source.getPages();
  const boxes = new Map<string, Box>();
  for (const field of form.getFields()) {
    for (const widget of field.acroField.getWidgets()) {
      const reference = source.context.getObjectRef(widget.dict);
      const page = reference && source.findPageForAnnotationRef(reference);
      if (!page) continue;
      const { x, y, width, height } = widget.getRectangle();
      boxes.set(field.getName(), {
        pageIndex: pages.indexOf(page),
        x,
        y: page.getHeight() - y - height,
        width,
        height,
      });
    }
    if (field instanceof PDFButton && /\b(Print|Save|Reset)\b/.test(field.getName()))
      form.removeField(field);
  }
  form.flatten();
  await source.flush();

  const boxOf = (name: string): Box => {
    const box = boxes.get(name);
    if (!box)
      throw Object.assign(new Error(`The blank has no field ${name}`), {
        code: 'WRONG_FORM_EDITION',
      });
    return box;
  };
  const copyInto = async (target: PDFDocument) => {
    const copies = await target.copyPages(source, source.getPageIndices());
    hideScreenOnlyLayers(target);
    return copies;
  };
  return { pageCount: pages.length, boxOf, copyInto };
};

const prepared = new Map<string, Awaited<ReturnType<typeof prepareBlank>>>();

/** The court's pages without their screen buttons, and where each field was. */
export const openBlank = async (path: string) => {
  const blank = prepared.get(path) ?? (await prepareBlank(path));
  prepared.set(path, blank);
  return blank;
};
