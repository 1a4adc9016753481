import { AppText, Column, Icon, Row } from '../../../components';
import type { Verdict } from '../verdict';

type ScoreShiftProps = { caption: string; from: number; to: Verdict };

export const ScoreShift = ({ caption, from, to }: ScoreShiftProps) => (
  <Row accessible role="status" aria-label={`${caption}: from ${from} to ${to.score}. ${to.label}`}>
    <Column fill gap="xs">
      <AppText variant="caption" color="soft">
        {caption}
      </AppText>
      <AppText variant="rowTitle" color={to.tone}>
        {to.label}
      </AppText>
    </Column>
    <Row gap="xs">
      <AppText variant="section" color="faint">
        {from}
      </AppText>
      <Icon name="arrow-forward" size={16} color="faint" />
      <AppText variant="display" color={to.tone}>
        {to.score}
      </AppText>
    </Row>
  </Row>
);
