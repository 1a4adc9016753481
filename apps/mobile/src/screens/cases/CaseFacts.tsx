import { formatCents, STATE_NAMES, type Case } from '@evenhand/api';
import { courtsOf, formatDay } from '@evenhand/law';
import { StyleSheet } from 'react-native';
import { AppText, Card, FactRow, Section } from '../../components';
import { SPACE } from '../../constants/theme';

const rowsOf = (facts: Case) => {
  const court = courtsOf(facts.state).find(({ key }) => key === facts.court && key !== 'unknown');
  const values = {
    'Opposing party': facts.opposingParty,
    Amount: facts.amountCents !== null && formatCents(facts.amountCents),
    State: STATE_NAMES[facts.state],
    Court: facts.courtName || court?.name,
    County: facts.county,
    'Case number': facts.caseNumber,
    Served: facts.servedOn && formatDay(facts.servedOn),
    'Date on the papers': facts.appearOn && formatDay(facts.appearOn),
    'You filed': facts.filedOn && formatDay(facts.filedOn),
    Hearing: facts.hearingOn && formatDay(facts.hearingOn),
    Judgment: facts.judgmentOn && formatDay(facts.judgmentOn),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));
};

export const CaseFacts = ({ facts }: { facts: Case }) => (
  <>
    <Section title="Details">
      <Card style={styles.rows}>
        {rowsOf(facts).map((row, index, rows) => (
          <FactRow key={row.label} last={index === rows.length - 1} {...row} />
        ))}
      </Card>
    </Section>
    {facts.notes ? (
      <Section title="Notes">
        <Card>
          <AppText selectable>{facts.notes}</AppText>
        </Card>
      </Section>
    ) : null}
  </>
);

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: SPACE.xs } });
