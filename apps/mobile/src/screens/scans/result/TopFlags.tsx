import type { Flag, Scan } from '@evenhand/api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconTile,
  MenuGroup,
  Row,
  Section,
  TitleBlock,
  Touchable,
} from '../../../components';
import { CATEGORY_ICONS, severityOf } from '../../../constants/risk';
import { SPACE } from '../../../constants/theme';
import { countOf, firstSentenceOf } from '../../../utils/words';
import { FlagSheet } from '../flags/FlagSheet';
import { hasGaps } from '../verdict';
import { WhatWeCheck } from '../WhatWeCheck';

const SHOWN = 3;

const NoFlags = ({ scan }: { scan: Scan }) => (
  <Card>
    <Row>
      <IconTile icon="checkmark" tone={hasGaps(scan) ? 'amber' : 'green'} round />
      <TitleBlock
        variant="cardTitle"
        title="No flagged clauses"
        caption={hasGaps(scan) ? 'In the pages that were read' : null}
      />
    </Row>
    <WhatWeCheck title="We looked for these and found none:" />
  </Card>
);

export const TopFlags = ({ scan }: { scan: Scan }) => {
  const [opened, setOpened] = useState<Flag | null>(null);
  if (scan.flags.length === 0) return <NoFlags scan={scan} />;

  return (
    <Section title="What matters most">
      <MenuGroup>
        {scan.flags.slice(0, SHOWN).map((flag) => {
          const { label, tone } = severityOf(flag);
          return (
            <Touchable key={flag.id} onPress={() => setOpened(flag)} style={styles.row}>
              <IconTile icon={CATEGORY_ICONS[flag.category]} tone={tone} />
              <Column fill gap="xs">
                <AppText variant="rowTitle">{flag.title}</AppText>
                <AppText variant="caption" color="soft">
                  <AppText variant="label" color={tone}>
                    {label}.{' '}
                  </AppText>
                  {firstSentenceOf(flag.explanation)}
                </AppText>
              </Column>
              <Icon name="chevron-forward" size={18} color="faint" />
            </Touchable>
          );
        })}
      </MenuGroup>
      {scan.flags.length > SHOWN && (
        <AppText variant="label" color="soft" align="center">
          {countOf(scan.flags.length - SHOWN, 'more flag')} below
        </AppText>
      )}
      {opened && <FlagSheet scan={scan} flag={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
});
