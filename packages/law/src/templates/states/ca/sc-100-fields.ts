import { BLANK, present } from '../../writing/blocks';
import type { FormEntry, FormFill } from '../../writing/content';
import { countyOf } from '../../writing/court-paper';
import { filerOf } from '../../writing/filer';
import type { Given } from '../../writing/given';
import { LARGER_CLAIM } from './sc-100-worksheet';

/** The full name of a field on the edition of January 1, 2026. */
const fieldAt = (path: string) =>
  `SC-100.${path}`
    .split('.')
    .map((part) => (part.endsWith(']') ? part : `${part}[0]`))
    .join('.');

const PLAINTIFF = 'Page2.List1.Item1';
const DEFENDANT = 'Page2.List2.item2';

const entry = (path: string, text: string, item: string): FormEntry => ({
  field: fieldAt(path),
  text,
  item: `SC-100, ${item}`,
});

const yesOrNo = (path: string, yes: boolean) => `${path}[${yes ? 0 : 1}]`;

export const fillClaimForm = (given: Given): FormFill => {
  const address = (whose: string, pathOf: (part: string) => string, item: string) =>
    Object.entries({ Street: 'Address', City: 'City', State: 'State', Zip: 'Zip' }).map(
      ([ours, theirs]) =>
        entry(pathOf(theirs), given.text(whose + ours), `${item} ${theirs.toLowerCase()}`),
    );
  const plaintiff = filerOf(given);
  const plaintiffName = "Item 1: Plaintiff's name";
  const entries = [
    entry(
      'Page1.CaptionRight.County.CourtInfo',
      `${countyOf(given, 'CA')}\n${given.text('courtAddress')}`,
      'Page 1: Court',
    ),
    ...[2, 3, 4].map((page) =>
      entry(`Page${page}.PxCaption.Plaintiff`, plaintiff.name, plaintiffName),
    ),
    entry(`${PLAINTIFF}.PlaintiffName1`, plaintiff.name, plaintiffName),
    entry(`${PLAINTIFF}.PlaintiffPhone1`, given.text('yourPhone'), "Item 1: Plaintiff's phone"),
    ...address(
      given.is('suingAs', 'company') ? 'company' : 'your',
      (part) => `${PLAINTIFF}.Plaintiff${part}1`,
      "Item 1: Plaintiff's",
    ),
    entry(`${PLAINTIFF}.EmailAdd1`, given.text('yourEmail'), "Item 1: Plaintiff's email"),
    entry(`${DEFENDANT}.DefendantName1`, given.text('opposingParty'), "Item 2: Defendant's name"),
    entry(`${DEFENDANT}.DefendantPhone1`, given.text('theirPhone'), "Item 2: Defendant's phone"),
    ...address('their', (part) => `${DEFENDANT}.Defendant${part}1`, "Item 2: Defendant's"),
    entry(`${DEFENDANT}.DefendantName2`, given.text('agentName'), "Item 2: Agent's name"),
    entry(`${DEFENDANT}.DefendantJob1`, given.text('agentTitle'), "Item 2: Agent's job title"),
    ...address('agent', (part) => `${DEFENDANT}.Defendant${part}2`, "Item 2: Agent's"),
    entry('Page2.List3.PlaintiffClaimAmount1', given.text('amount').replace('$', ''), 'Item 3'),
    entry(
      'Page2.List3.Lia.FillField2',
      given.text('reason'),
      'Item 3 (a): Why the defendant owes the money',
    ),
    entry('Page3.List3.Lib.Date1', given.day('aroseOn'), 'Item 3 (b)'),
    entry(
      'Page3.List3.Lic.FillField1',
      given.text('calculation'),
      'Item 3 (c): How the amount was calculated',
    ),
    entry('Page3.List4.Item4.FillField2', given.text('whyNoDemand'), 'Item 4'),
    entry('Page3.List5.Lie.FillField55', given.text('otherVenue'), 'Item 5 (e)'),
    entry('Page3.List6.item6.ZipCode1', given.text('venueZip'), 'Item 6'),
    entry('Page3.List8.item8.Date4', given.day('publicClaimOn'), 'Item 8'),
    entry('Page4.Sign.PlaintiffName1', plaintiff.signer, 'Page 4: Name of the person who signs'),
  ];
  const ticks = present([
    given.is('specialCases', 'business_name') && `${PLAINTIFF}.Checkbox2`,
    given.is('specialCases', 'payday_lender') && `${PLAINTIFF}.Checkbox3`,
    given.is('specialCases', 'more_defendants') && `${DEFENDANT}.Checkbox4`,
    given.is('specialCases', 'military') && `${DEFENDANT}.Checkbox5`,
    yesOrNo('Page3.List4.Item4.Checkbox50', given.yes('demanded')),
    `Page3.List5.Li${given.text('venue')}.Checkbox5cb`,
    yesOrNo('Page3.List7.item7.Checkbox60', given.yes('feeDispute')),
    given.yes('arbitrated') && 'Page3.List7.item7.Checkbox11',
    yesOrNo('Page3.List8.item8.Checkbox61', given.yes('publicEntity')),
    given.yes('publicEntity') && 'Page3.List8.item8.Checkbox14',
    yesOrNo('Page4.List9.Item9.Checkbox62', given.yes('frequentFiler')),
    yesOrNo('Page4.List10.li10.Checkbox63', given.cents('amount') > LARGER_CLAIM),
  ]);
  const moreSpace = fieldAt('Page3.List3.Checkbox1');
  return {
    title: "Plaintiff's Claim (form SC-100)",
    entries: entries
      .filter(({ text }) => text)
      .map((each) =>
        each.item.startsWith('SC-100, Item 3') ? { ...each, tickIfContinued: moreSpace } : each,
      ),
    ticks: ticks.map(fieldAt),
    attachmentFooter: `Attachment to form SC-100. Case number: ${BLANK}\nPlaintiff: ${plaintiff.name}`,
  };
};
