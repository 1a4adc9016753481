import { AppError } from '@evenhand/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CLAUSES, wrap } from '../../testing/files';
import { markExact } from './exact-page';
import { tidyPages } from './tidy-pages';

const body = (index) =>
  CLAUSES.slice(index * 3, index * 3 + 3)
    .map((clause) => wrap(clause, 80).join('\n'))
    .join('\n\n');
const [ONE, TWO, THREE] = [0, 1, 2].map(body);
const SPANISH =
  'El inquilino se obliga a pagar la renta el primer día de cada mes, y cualquier pago atrasado tendrá un cargo por mora de cincuenta dólares.';
const NOISE = 'ee i Sw ~ a oe ae; TT rn | Ss ll to — fe Wi ot ir 1 EE as \\ nn ve ae or i Bh = ey';
const refusal = (code) => expect.objectContaining({ code });

describe('characters', () => {
  test.each([
    [
      '\ufeffThe ﬁrst\u00a0fee is\0 due\r\non the fi\u00adf\u200bth.',
      'The first fee is due\non the fifth.',
    ],
    ['This lease will auto\u00ad\nmatically renew.', 'This lease will auto-\nmatically renew.'],
    ['The late fee is $50¹ plus 1½% interest.', 'The late fee is $50 plus 1 1/2% interest.'],
    ['The late fee is $__25____ for each day.', 'The late fee is $25 for each day.'],
    [
      'The  late fee \t $50\n \n\n\nRent is due monthly.',
      'The late fee\t$50\n\nRent is due monthly.',
    ],
  ])('normalizes %j', (raw, expected) => {
    expect(tidyPages([raw]).pages).toEqual([expected]);
  });
});

describe('unread pages', () => {
  test.each([
    ['nothing', ''],
    ['a few words', 'the Tenant shall'],
    ['noise', NOISE],
    ['another language', SPANISH],
    ['another language in a text PDF', markExact(SPANISH)],
  ])('names a page with %s', (_, page) => {
    expect(tidyPages([ONE, page, TWO])).toMatchObject({ pages: [ONE, '', TWO], unreadPages: [1] });
  });

  test.each([
    ['a blank page of a text PDF', markExact('')],
    ['a signature page of a text PDF', markExact('X________ Nguyễn Thị Hằng')],
    ['one short clause', 'A late fee of $50 applies.'],
    ['an inventory', 'Refrigerator\tGood\nDishwasher\tScratched\nCarpet\tStained\nBlinds\t$45.00'],
    ['both languages', `${CLAUSES[9]}\n\n${SPANISH}`],
  ])('reads %s', (_, page) => {
    expect(tidyPages([ONE, page]).unreadPages).toEqual([]);
  });

  test.each(['A late fee of $50 applies.', 'Tenant waives jury trial', 'No refunds.'])(
    'reads %j alone',
    (clause) => {
      expect(tidyPages([clause]).pages).toEqual([clause]);
    },
  );

  test.each([
    ['unreadable', ['', ' ']],
    ['unreadable', [markExact('')]],
    ['unreadable', [NOISE]],
    ['unreadable', ['asdf qwer zxcv hjkl sdfg wert xcvb uiop dfgh erty cvbn']],
    ['not_english', [SPANISH, '']],
    ['not_english', ['承租人应于每月第一天支付租金，逾期付款将收取五十美元的滞纳金。']],
    ['not_english', ['Người thuê nhà phải trả tiền thuê vào ngày đầu tiên của mỗi tháng.']],
    ['too_much_text', ['The rent is due. '.repeat(18_000)]],
  ])('refuses as %s (%#)', (code, pages) => {
    expect(() => tidyPages(pages)).toThrow(refusal(code));
  });
});

describe('running lines', () => {
  test('drops headers, footers and numbers, allowing for slips', () => {
    const pages = [
      `Oak Court Residential Lease\n${ONE}\nInitials: ____ Page 1 of 3`,
      `Oak Court Residentlal Lease\n${TWO}\nlnitials: JD Page 2 of 3\nrn`,
      `Oak Court Residential Lease.\n${THREE}\n- 3 -`,
    ];
    expect(tidyPages(pages).pages).toEqual([ONE, TWO, THREE]);
  });

  test('drops the numbers of two pages on a sheet', () => {
    expect(tidyPages([`${ONE}\n1\t2`, `${TWO}\n3\t4`])).toMatchObject({
      pages: [ONE, TWO],
      missingPages: [],
    });
  });

  test('keeps one copy of a term that is printed on every page', () => {
    const term = 'All deposits are nonrefundable.';
    const { pages } = tidyPages([ONE, TWO, THREE].map((page) => `${term}\n${page}`));
    expect(pages).toEqual([ONE, TWO, `${THREE}\n\n${term}`]);
  });

  test.each([
    ['The pet fee is $50.', 'The pet fee is $90.'],
    [
      'The Tenant may sublet the whole of the premises.',
      'The Tenant may not sublet the whole of the premises.',
    ],
    ['See the fee table on page 4', 'The rules are on Page 9.'],
  ])('keeps the last lines %j and %j', (first, second) => {
    const pages = [`${ONE}\n${first}`, `${TWO}\n${second}`];
    expect(tidyPages(pages)).toMatchObject({ pages, missingPages: [] });
  });

  test('moves a footnote out of a sentence that runs on to the next page', () => {
    const { pages } = tidyPages([
      `${ONE}\n\nThis lease shall auto-\n\n1 See the rules.`,
      `matically renew.\n\n${TWO}`,
    ]);
    expect(pages[0]).toBe(`${ONE}\n\n1 See the rules.\n\nThis lease shall auto-`);
  });
});

describe('repeated pages', () => {
  test('drops a page that was photographed twice', () => {
    const again = `~ ${ONE.replace('thirty', 'thirly').replace('Club will', 'C1ub wiil').replace('10:00', '1O:00')}`;
    expect(tidyPages([ONE, TWO, again])).toMatchObject({
      pages: [ONE, TWO, ''],
      duplicatePages: [2],
      unreadPages: [],
    });
  });

  test.each([
    ['a sum', 'The pet fee is $50.', 'The pet fee is $80.'],
    ['a name', 'Guarantor: Maria Lopez', 'Guarantor: David Chen'],
    ['a sentence', '', 'You waive trial by jury.'],
    ['one word', 'The deposit is refundable.', 'The deposit is not refundable.'],
    ['a prefix', 'The deposit is refundable.', 'The deposit is nonrefundable.'],
  ])('keeps all of two pages of one form that differ in %s', (_, first, second) => {
    const pages = [first, second].map((line) => [ONE, line, TWO].filter(Boolean).join('\n\n'));
    expect(tidyPages(pages)).toMatchObject({ pages, duplicatePages: [] });
  });
});

describe('missing pages', () => {
  test.each([
    [
      ['Page 1 of 4', 'Page 3 of 4'],
      [2, 4],
    ],
    [['Page 3 of 3', 'Page 1 of 3', 'Page 2 of 3'], []],
    [['Initials: _ _|Page1lof3'], [2, 3]],
    [['Initials: _ _|Page20of3'], [1, 3]],
    [['1', '2', '4'], [3]],
    [['', '2', '3'], []],
    [['', '1', '2'], []],
    [['Page 1 of 3', '', 'Page 3 of 3'], []],
    [['Page 1 of 3', 'Page 2 of 8', 'Page 3 of 3'], []],
    [['Page 1', 'Page 7', 'Page 3'], []],
    [['Page 1 of 2', 'Page 2 of 2', 'Page 1 of 3', 'Page 3 of 3'], [2]],
    [['40', '41'], []],
    [['Page 1 of 4\tPage 2 of 4', 'Page 3 of 4\tPage 4 of 4'], []],
    [
      ['Page 1 of 6\tPage 2 of 6', 'Page 5 of 6\tPage 6 of 6'],
      [3, 4],
    ],
    [['Continued on Page 2 of 3\nPage 1 of 3', 'Page 3 of 3'], [2]],
  ])('with the footers %j finds %j', (footers, missing) => {
    expect(
      tidyPages(footers.map((footer, index) => `${body(index)}\n${footer}`)).missingPages,
    ).toEqual(missing);
  });

  test('names exactly the pages that were left out, in any order of the rest', () => {
    const all = [1, 2, 3, 4, 5, 6];
    const property = fc.property(fc.shuffledSubarray(all, { minLength: 1 }), (sent) => {
      const { missingPages } = tidyPages(
        sent.map((number) => `${body(number - 1)}\nPage ${number} of 6`),
      );
      expect(missingPages).toEqual(all.filter((number) => !sent.includes(number)));
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});

test('gives storable text for every page, or a refusal, on any input', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...CLAUSES, '\n', '\0', '\ud800', 'Page 2'),
  );
  const page = fc.array(piece).map((pieces) => pieces.join(''));
  const property = fc.property(fc.array(page, { maxLength: 6 }), (raw) => {
    let pages;
    try {
      ({ pages } = tidyPages(raw));
    } catch (error) {
      return error instanceof AppError;
    }
    return pages.length === raw.length && !/(?![\t\n])[\p{Cc}\p{Cs}]/u.test(pages.join(' '));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('shuffled pages are put back only when their numbers make one whole set', () => {
  const numbered = (...numbers) =>
    [THREE, ONE, TWO].map((page, index) => `${page}\n\nPage ${numbers[index]}`);
  expect(tidyPages(numbered('3 of 3', '1 of 3', '2 of 3')).pages).toEqual([ONE, TWO, THREE]);
  expect(tidyPages(numbered('2 of 2', '1 of 2', '2 of 2')).pages).toEqual([THREE, ONE, TWO]);
});
