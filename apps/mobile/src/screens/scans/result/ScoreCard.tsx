import type { Scan } from '@evenhand/api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, Divider } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { verdictOf } from '../verdict';
import { ProofOfReading } from './ProofOfReading';
import { RiskGauge } from './RiskGauge';
import { ScoreSheet } from './ScoreSheet';

export const ScoreCard = ({ scan }: { scan: Scan }) => {
  const [isExplained, setIsExplained] = useState(false);
  const verdict = verdictOf(scan);
  return (
    <Card aria-label="Risk score">
      <Column align="center">
        <RiskGauge verdict={verdict} />
        <Badge label={verdict.label} tone={verdict.tone} />
      </Column>
      <ProofOfReading scan={scan} />
      <Divider />
      <Button
        label="How this score was made"
        kind="text"
        size="small"
        icon="calculator-outline"
        style={styles.link}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && <ScoreSheet flags={scan.flags} onClose={() => setIsExplained(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({ link: { marginTop: -SPACE.md, marginBottom: -SPACE.lg } });
