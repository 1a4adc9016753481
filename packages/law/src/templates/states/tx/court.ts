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

export const caption = (given: Given, userIs: Side): Caption => {
  const county = `${countyOf(given, 'TX').toUpperCase()} COUNTY`;
  // The county has its own line, so it is taken off the end of "Justice Court of Harris County, Texas".
  const name = courtNameOf(given).replace(/,? (?:TEXAS|TX)$/, '');
  const court = name.endsWith(` ${county}`)
    ? name.slice(0, -county.length).replace(/,? (?:OF |IN AND FOR |IN |FOR )?$/, '')
    : name;
  return {
    type: 'caption',
    heading: [`CAUSE NO. ${caseNumberOf(given)}`],
    parties: partiesOf(given, userIs),
    divider: '§',
    details: [...`IN THE ${court}`.split(/,? (?=PRECINCT)/), `${county}, TEXAS`],
  };
};
