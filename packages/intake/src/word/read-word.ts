import { compile } from 'html-to-text';
import mammoth from 'mammoth';
import { refuseAsDamaged } from '../refusals';

const toText = compile({ wordwrap: false });

export const readWord = async (file: Uint8Array) => {
  const html = await mammoth.convertToHtml({ buffer: Buffer.from(file) }).catch(refuseAsDamaged);
  return [toText(html.value)];
};
