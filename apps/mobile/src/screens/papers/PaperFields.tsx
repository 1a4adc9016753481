import { formatCents, STATE_NAMES, type Paper } from '@evenhand/api';
import { formatDay } from '@evenhand/law';
import { AppText, FactCard, Section } from '../../components';
import { courtNameOf } from '../cases/courtNameOf';

const fieldsOf = ({ kind, state, court, caseNumber, plaintiff, amountCents, appearOn }: Paper) =>
  Object.entries({
    State: state && STATE_NAMES[state],
    Court: courtNameOf({ state, court }),
    'Case number': caseNumber,
    [kind === 'collection_letter' ? 'From' : 'Filed by']: plaintiff,
    Amount: amountCents !== null && formatCents(amountCents),
    'Date to appear': appearOn && formatDay(appearOn),
  });

export const PaperFields = ({ paper }: { paper: Paper }) => {
  const fields = fieldsOf(paper);
  if (!fields.some(([, value]) => value)) return null;
  return (
    <Section title="What we read">
      <FactCard facts={fields} />
      <AppText variant="caption" color="faint">
        Anything unclear was left out, not guessed. You can correct and add details next.
      </AppText>
    </Section>
  );
};
