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
  type IconName,
} from '../../../components';
import { severityOf } from '../../../constants/risk';
import { SPACE } from '../../../constants/theme';
import { FlagSheet } from '../flags/FlagSheet';
import { hasGaps } from '../verdict';

const SHOWN = 3;

const CATEGORY_ICONS: Record<Flag['category'], IconName> = {
  auto_renewal: 'repeat',
  arbitration: 'hammer-outline',
  non_compete: 'briefcase-outline',
  personal_guarantee: 'wallet-outline',
  hidden_fee: 'cash-outline',
  one_sided: 'hand-left-outline',
  other: 'flag-outline',
};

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
    <AppText color="soft">
      We looked for automatic renewals, arbitration, non-competes, personal guarantees, hidden fees
      and one-sided terms.
    </AppText>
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
                <AppText variant="caption" color="soft" numberOfLines={2}>
                  <AppText variant="label" color={tone}>
                    {label}.{' '}
                  </AppText>
                  {flag.explanation}
                </AppText>
              </Column>
              <Icon name="chevron-forward" size={18} color="faint" />
            </Touchable>
          );
        })}
      </MenuGroup>
      {opened && <FlagSheet scan={scan} flag={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
});
