import { CONTRACT_KIND_LABELS, type Scan } from '@evenhand/api';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, FactRow, RowCard, Section } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { ViewpointSheet } from './ViewpointSheet';

type Fact = { label: string; value: string | null | undefined };

const Facts = ({ title, facts }: { title: string; facts: Fact[] }) => {
  const known = facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
  if (known.length === 0) return null;
  return (
    <Card aria-label={title} style={{ paddingBottom: SPACE.xs }}>
      <View>
        <AppText variant="overline" color="faint">
          {title}
        </AppText>
        {known.map((fact, index) => (
          <FactRow key={index} {...fact} last={index === known.length - 1} />
        ))}
      </View>
    </Card>
  );
};

export const AtAGlance = ({ scan }: { scan: Scan }) => {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { glance, viewpoint } = scan;
  if (!glance || !viewpoint) return null;

  const terms = [
    ...glance.parties.map(({ role, name }) => ({ label: role, value: name })),
    { label: 'Price', value: glance.price },
    { label: 'Term', value: glance.term },
    { label: 'Notice to end it', value: glance.noticePeriod },
  ];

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
      <Facts title="Terms" facts={terms} />
      <Facts
        title="Fees"
        facts={glance.fees.map(({ label, amount }) => ({ label, value: amount }))}
      />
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
