import { pointsFor, riskScoreOf, type Flag } from '@evenhand/api';
import { AppText, Divider, Notice, Row, Sheet, TitleBlock } from '../../../components';
import { severityOf } from '../../../constants/risk';

export const ScoreSheet = ({ flags, onClose }: { flags: Flag[]; onClose: () => void }) => {
  const score = riskScoreOf(flags);
  const sum = flags.reduce((points, { severity }) => points + pointsFor(severity), 0);
  return (
    <Sheet visible title="How this score was made" onClose={onClose}>
      <AppText color="soft">
        Each flag is rated from 1 to 5, and each step is worth {pointsFor(1)} points. A term that is
        stated several times counts once.
      </AppText>
      {flags.map((flag) => (
        <Row key={flag.id}>
          <TitleBlock title={flag.title} caption={`Severity ${flag.severity} of 5`} />
          <AppText variant="cardTitle" color={severityOf(flag).tone}>
            +{pointsFor(flag.severity)}
          </AppText>
        </Row>
      ))}
      <Divider />
      <Row>
        <TitleBlock
          variant="cardTitle"
          title="Risk score"
          caption={sum > score ? `${sum} points in all. The score stops at ${score}.` : null}
        />
        <AppText variant="title">{score}</AppText>
      </Row>
      <Notice
        tone="neutral"
        title="0 to 33 is low, 34 to 66 medium, 67 and up high"
        message="One severe clause can cost you a lot even when the total is low."
      />
    </Sheet>
  );
};
