import { answered, yesNo } from '../../questions/kinds';
import { paragraph, type Maybe } from '../../writing/blocks';
import type { Block, Caption } from '../../writing/content';
import {
  caseNumberOf,
  countyOf,
  courtNameOf,
  partiesOf,
  type Side,
} from '../../writing/court-paper';
import type { Given } from '../../writing/given';

export const emailConsent = yesNo('emailConsent', 'May court papers be sent to you by email?', {
  hint: 'An emailed paper counts as delivered, even if you miss it.',
  when: [answered('yourEmail')],
});

export const writeEmailConsent = (given: Given, userIs: Side): Maybe<Block> =>
  given.yes('emailConsent') &&
  paragraph(
    `${userIs} consents to service of documents in this case by email at ${given.text('yourEmail')}.`,
  );

/** "Justice Court, Precinct 1 of Harris County, Texas" and "Precinct 1" give the same lines. */
const courtLines = (given: Given, county: string) => {
  const typed = courtNameOf(given, 'TX');
  const name = typed.endsWith(` ${county}`)
    ? typed.slice(0, -county.length).replace(/,? (?:OF |IN AND FOR |IN |FOR )?$/, '')
    : typed;
  if (name.includes('COURT')) return `IN THE ${name}`.split(/(?<=COURT),? (?=PRECINCT)/);
  return [`IN THE ${(given.text('court') || 'justice').toUpperCase()} COURT`, name];
};

export const caption = (given: Given, userIs: Side): Caption => {
  const county = `${countyOf(given, 'TX').toUpperCase()} COUNTY`;
  return {
    type: 'caption',
    heading: [`CAUSE NO. ${caseNumberOf(given)}`],
    parties: partiesOf(given, userIs),
    divider: '§',
    details: [...courtLines(given, county), `${county}, TEXAS`],
  };
};
