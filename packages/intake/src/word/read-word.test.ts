import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CLAUSES,
  CONTRACT,
  fixture,
  makeWord,
  oneLine,
  paragraph,
  run,
  wordPart,
} from '../../testing/files';
import { readWord } from './read-word';

const pagesOf = async (file) => (await readWord(file)).map((page) => page.text.trim());
const recorded = (count) => ({
  'docProps/app.xml': `<Properties><Pages>${count}</Pages></Properties>`,
});
const cell = (text) => `<w:tc>${paragraph(text)}</w:tc>`;
const styled = (look, text) => `<w:r><w:rPr>${look}</w:rPr><w:t>${text}</w:t></w:r>`;
const formField = (type, data) =>
  `<w:r><w:fldChar w:fldCharType="begin"><w:ffData>${data}</w:ffData></w:fldChar><w:instrText>${type}</w:instrText><w:fldChar w:fldCharType="end"/></w:r>`;
const RAISED = '<w:vertAlign w:val="superscript"/>';
const BOX = `<w:txbxContent>${paragraph('No refunds.')}</w:txbxContent>`;
const DRAWN_BOX = `<w:drawing><wps:txbx xmlns:wps="shapes">${BOX}</wps:txbx></w:drawing>`;
const PAGE_BREAK = '<w:r><w:lastRenderedPageBreak/></w:r>';

test('reads a plain file word for word', async () => {
  expect((await pagesOf(fixture('clean.docx'))).map(oneLine)).toEqual([oneLine(CONTRACT)]);
});

test('reads footnotes and tracked insertions, but not tracked deletions', async () => {
  const [text] = await pagesOf(fixture('numbered-tracked.docx'));
  expect(text).toContain('a facility upkeep fee of $79.00');
  expect(text).toContain('personally and unconditionally guarantees');
  expect(text).not.toMatch(/non-?compet|\[1\]|↑/i);
});

test.each([
  ['a table', `<w:tbl><w:tr>${cell('Late fee')}${cell('$50')}</w:tr></w:tbl>`, 'Late fee\t$50'],
  [
    'a text box',
    `<w:p><w:r><w:pict><v:shape><v:textbox><w:txbxContent>${paragraph('No refunds.')}</w:txbxContent></v:textbox></v:shape></w:pict></w:r></w:p>`,
    'No refunds.',
  ],
  ['a text box in a drawing', `<w:p><w:r>${DRAWN_BOX}</w:r></w:p>`, 'No refunds.'],
  [
    'a text box saved in both forms, once',
    `<w:p><w:r><mc:AlternateContent xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"><mc:Choice>${DRAWN_BOX}</mc:Choice><mc:Fallback><w:pict>${BOX}</w:pict></mc:Fallback></mc:AlternateContent></w:r></w:p>`,
    'No refunds.',
  ],
  [
    'a mail-merge field',
    `<w:p>${run('The fee is ')}<w:fldSimple w:instr="MERGEFIELD fee">${run('$25.')}</w:fldSimple></w:p>`,
    'The fee is $25.',
  ],
  [
    'a tracked move',
    `<w:p><w:moveFrom>${run('No pets. ')}</w:moveFrom>${run('No smoking. ')}<w:moveTo>${run('No pets.')}</w:moveTo></w:p>`,
    'No smoking. No pets.',
  ],
  [
    'struck-out words',
    `<w:p>${run('The fee is ')}<w:r><w:rPr><w:strike/></w:rPr><w:t>$90</w:t></w:r>${run('$25.')}</w:p>`,
    'The fee is $25.',
  ],
  [
    'a line break and a tab',
    `<w:p>${run('Rent')}<w:r><w:tab/></w:r>${run('$900')}<w:r><w:br/></w:r>${run('Pets')}</w:p>`,
    'Rent\t$900\nPets',
  ],
  [
    'text that looks like markup',
    paragraph('&lt;b&gt;A &amp;amp; B&lt;/b&gt;'),
    '<b>A &amp; B</b>',
  ],
])('reads %s', async (_, body, expected) => {
  expect(await pagesOf(await makeWord(body))).toEqual([expected]);
});

test.each([
  ['a double strike', styled('<w:strike w:val="0"/><w:dstrike/>', '$90') + run('$25'), '$25'],
  ['hidden text', styled('<w:vanish/>', '$90') + run('$25'), '$25'],
  ['text struck by its style', styled('<w:rStyle w:val="Cut"/>', '$90') + run('$25'), '$25'],
  ['text struck by a base style', styled('<w:rStyle w:val="Heir"/>', '$90') + run('$25'), '$25'],
  [
    'styles that cancel out',
    `<w:pPr><w:pStyle w:val="Old"/></w:pPr>${styled('<w:rStyle w:val="Cut"/>', '$25')}`,
    '$25',
  ],
  ['a style overruled', styled('<w:rStyle w:val="Cut"/><w:strike w:val="0"/>', '$25'), '$25'],
  ['a strike switched off', styled('<w:strike w:val="off"/>', '$25'), '$25'],
  [
    'a style overruled in two tags',
    styled('<w:rStyle w:val="Cut"/><w:strike w:val="0"></w:strike>', '$25'),
    '$25',
  ],
  [
    'text once hidden',
    styled('<w:rPrChange><w:rPr><w:vanish/></w:rPr></w:rPrChange>', '$25'),
    '$25',
  ],
  ['a note mark typed by hand', run('$25') + styled(RAISED, '1'), '$25'],
  ['a raised numerator', run('1') + styled(RAISED, '1') + run('/2%'), '1 1/2%'],
  ['an equation', '<m:oMath xmlns:m="math"><m:r><m:t>$25</m:t></m:r></m:oMath>', '$25'],
  ['a page break', '<w:r><w:t>not</w:t><w:br w:type="page"/><w:t>due</w:t></w:r>', 'not\ndue'],
  ['a check box', formField('FORMCHECKBOX', '<w:checkBox><w:checked/></w:checkBox>'), '☑'],
  [
    'a drop-down list',
    formField(
      'FORMDROPDOWN',
      '<w:ddList><w:result w:val="1"/><w:listEntry w:val="$90"/><w:listEntry w:val="$25"/></w:ddList>',
    ),
    '$25',
  ],
])('reads a sentence with %s', async (_, runs, expected) => {
  const file = await makeWord(`<w:p>${run('The fee is ')}${runs}</w:p>`, {
    'word/styles.xml': wordPart(
      'styles',
      `<w:style w:type="character" w:styleId="Cut"><w:rPr><w:strike/></w:rPr></w:style>
      <w:style w:type="character" w:styleId="Heir"><w:basedOn w:val="Cut"/></w:style>
      <w:style w:type="paragraph" w:styleId="Old"><w:rPr><w:strike/></w:rPr></w:style>`,
    ),
  });
  expect(await pagesOf(file)).toEqual([`The fee is ${expected}`]);
});

const inStyle = (style, runs) => `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr>${runs}</w:p>`;

test.each([
  ['strikes it out', inStyle('Old', run('No pets.') + styled('<w:b/>', 'Ever.')), ''],
  ['hides it', inStyle('Note', run('No pets.') + '<w:r><w:rPr/><w:t>Ever.</w:t></w:r>'), ''],
  ['inherits a strike', inStyle('Older', run('No pets.')), ''],
  ['switches an inherited strike off', inStyle('Restored', run('No pets.')), 'No pets.'],
  [
    'is overruled in one run',
    inStyle('Note', run('No pets.') + styled('<w:vanish w:val="0"/>', 'No cars.')),
    'No cars.',
  ],
  [
    'no longer strikes it out',
    `<w:p><w:pPr><w:pPrChange><w:pPr><w:pStyle w:val="Old"/></w:pPr></w:pPrChange></w:pPr>${run('No pets.')}</w:p>`,
    'No pets.',
  ],
  [
    'does not reach its text box',
    inStyle('Old', `${run('No pets.')}<w:r>${DRAWN_BOX}</w:r>`),
    'No refunds.',
  ],
])('reads a paragraph whose style %s', async (_, body, expected) => {
  const file = await makeWord(body + paragraph('No smoking.'), {
    'word/styles.xml': wordPart(
      'styles',
      `<w:style w:type="paragraph" w:styleId="Old"><w:rPr><w:strike/></w:rPr></w:style>
      <w:style w:type="paragraph" w:styleId="Older"><w:basedOn w:val="Old"/></w:style>
      <w:style w:type="paragraph" w:styleId="Restored"><w:basedOn w:val="Old"/><w:rPr><w:strike w:val="0"/></w:rPr></w:style>
      <w:style w:type="paragraph" w:styleId="Note"><w:rPr><w:vanish/></w:rPr></w:style>`,
    ),
  });
  expect((await pagesOf(file)).map(oneLine)).toEqual([oneLine(`${expected} No smoking.`)]);
});

test('joins a drop cap to its word', async () => {
  const capital = `<w:p><w:pPr><w:framePr w:dropCap="drop"/></w:pPr>${run('N')}</w:p>`;
  expect(await pagesOf(await makeWord(capital + paragraph('o refunds.')))).toEqual(['No refunds.']);
});

test('reads a field in a footnote', async () => {
  const note = `<w:footnote w:id="2"><w:p><w:fldSimple>${run('$25')}</w:fldSimple></w:p></w:footnote>`;
  const file = await makeWord(
    `<w:p>${run('Fee')}<w:r><w:footnoteReference w:id="2"/></w:r></w:p>`,
    {
      'word/footnotes.xml': wordPart('footnotes', note),
    },
  );
  expect(await pagesOf(file)).toEqual(['Fee\n\n$25']);
});

test('reads a term in a footer, but not its title or a struck term', async () => {
  const struck = `<w:p>${styled('<w:strike/>', 'A $90 fee applies.')}</w:p>`;
  const footer = `<w:ftr>${struck}${paragraph('Oak Court Lease')}${paragraph('A $40 fee applies.')}</w:ftr>`;
  const file = await makeWord(paragraph('No pets.'), { 'word/footer1.xml': footer });
  expect(await pagesOf(file)).toEqual(['No pets.\n\nA $40 fee applies.']);
});

test('breaks pages where Word last did', async () => {
  const file = await makeWord(
    `<w:p>${run('It will ')}${PAGE_BREAK}${run('renew.')}</w:p>`,
    recorded(2),
  );
  expect(await pagesOf(file)).toEqual(['It will', 'renew.']);
});

test('gives the recorded number of pages and all the text, whatever breaks are noted', async () => {
  const paragraphs = fc.array(fc.tuple(fc.constantFrom(...CLAUSES), fc.boolean()), {
    minLength: 1,
  });
  const property = fc.asyncProperty(
    paragraphs,
    fc.integer({ min: 1, max: 30 }),
    async (parts, count) => {
      const body = parts.map(
        ([text, breaks]) => `<w:p>${breaks ? PAGE_BREAK : ''}${run(text)}</w:p>`,
      );
      const pages = await pagesOf(await makeWord(body.join(''), recorded(count)));
      expect(pages).toHaveLength(count);
      expect(oneLine(pages.join(' '))).toBe(parts.map(([text]) => text).join(' '));
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 40 });
});
