import { formatCents, STATE_NAMES, type Case } from '@evenhand/api';
import { formatDay } from '@evenhand/law';
import { AppText, Card, FactCard, Section } from '../../components';
import { CASE_STATUS_LABELS } from '../../constants/cases';
import { courtNameOf } from './courtNameOf';

const rowsOf = (facts: Case) =>
  Object.entries({
    Status: CASE_STATUS_LABELS[facts.status],
    'Opposing party': facts.opposingParty,
    Amount: facts.amountCents !== null && formatCents(facts.amountCents),
    State: STATE_NAMES[facts.state],
    Court: facts.courtName || courtNameOf(facts),
    County: facts.county,
    'Case number': facts.caseNumber,
    Served: facts.servedOn && formatDay(facts.servedOn),
    'Date on the papers': facts.appearOn && formatDay(facts.appearOn),
    'You filed': facts.filedOn && formatDay(facts.filedOn),
    Hearing: facts.hearingOn && formatDay(facts.hearingOn),
    Judgment: facts.judgmentOn && formatDay(facts.judgmentOn),
  });

export const CaseFacts = ({ facts }: { facts: Case }) => (
  <>
    <Section title="Details">
      <FactCard facts={rowsOf(facts)} />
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
