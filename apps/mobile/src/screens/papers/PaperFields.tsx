import { formatCents, STATE_NAMES, type Paper } from '@evenhand/api';
import { courtsOf, formatDay } from '@evenhand/law';
import { AppText, Card, FactRow, Section } from '../../components';
import { SPACE } from '../../constants/theme';

const fieldsOf = ({ kind, state, court, caseNumber, plaintiff, amountCents, appearOn }: Paper) =>
  Object.entries({
    State: state && STATE_NAMES[state],
    Court: state && court !== 'unknown' && courtsOf(state).find(({ key }) => key === court)?.name,
    'Case number': caseNumber,
    [kind === 'collection_letter' ? 'From' : 'Filed by']: plaintiff,
    Amount: amountCents !== null && formatCents(amountCents),
    'Date to appear': appearOn && formatDay(appearOn),
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));

export const PaperFields = ({ paper }: { paper: Paper }) => {
  const fields = fieldsOf(paper);
  if (fields.length === 0) return null;
  return (
    <Section title="What we read">
      <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>
        {fields.map((field, index) => (
          <FactRow key={field.label} {...field} last={index === fields.length - 1} />
        ))}
      </Card>
      <AppText variant="caption" color="faint">
        Anything unclear was left out, not guessed. You can correct and add details next.
      </AppText>
    </Section>
  );
};
