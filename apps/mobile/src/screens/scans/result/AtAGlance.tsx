import { CONTRACT_KIND_LABELS, type Scan } from '@evenhand/api';
import { useState } from 'react';
import { Button, FactCard, RowCard, Section } from '../../../components';
import { ViewpointSheet } from './ViewpointSheet';

export const AtAGlance = ({ scan }: { scan: Scan }) => {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { glance, viewpoint } = scan;
  if (!glance || !viewpoint) return null;

  return (
    <Section title="At a glance">
      <RowCard
        icon="person-circle-outline"
        title={CONTRACT_KIND_LABELS[viewpoint.contractKind]}
        caption={
          viewpoint.userParty
            ? `Your side: “${viewpoint.userParty}”`
            : 'Your side is not clear from the text'
        }
        actions={
          <Button
            label="Change"
            aria-label="Change your side or the kind of contract"
            kind="text"
            size="small"
            onPress={() => setIsCorrecting(true)}
          />
        }
      />
      <FactCard
        title="Terms"
        facts={[
          ...glance.parties.map(({ role, name }) => [role, name] as const),
          ['Price', glance.price],
          ['Term', glance.term],
          ['Notice to end it', glance.noticePeriod],
        ]}
      />
      <FactCard title="Fees" facts={glance.fees.map(({ label, amount }) => [label, amount])} />
      {isCorrecting && (
        <ViewpointSheet
          scanId={scan.id}
          viewpoint={viewpoint}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Section>
  );
};
