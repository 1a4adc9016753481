import {
  answerDeadlineFor,
  answerDueFor,
  courtFor,
  formatDay,
  nearnessOf,
  type CaseFacts,
} from '@evenhand/law';
import { AppText, Card, Column, Notice } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { Countdown } from '../../deadlines/Countdown';
import { zoneOf } from '../../deadlines/courtDates';
import { SourceLine } from '../../prep/SourceLine';

/** The deadline and its counting, as the answers so far give them. */
export const AnswerDuePreview = ({ facts }: { facts: CaseFacts }) => {
  const now = useNow();
  const due = answerDueFor(facts);
  const deadline = answerDeadlineFor(facts);
  const { count, response } = courtFor(facts);

  if (!due || !deadline) {
    return count ? (
      <Notice
        icon="calculator-outline"
        message="Enter the day you were served, and we count your deadline here. It may be only days away."
      />
    ) : (
      <Notice
        tone="amber"
        title="Go by the date on your papers"
        message={`We cannot count this deadline. If you find no date, call the clerk today. ${response.text}`}
      />
    );
  }

  return (
    <Card aria-label="How we counted">
      <Countdown
        title={deadline.title}
        when={formatDay(due.dueOn, 'full')}
        nearness={nearnessOf(deadline, zoneOf(facts), now)}
      />
      <Column gap="xs">
        {due.steps.map((step) => (
          <AppText key={step}>{step}</AppText>
        ))}
      </Column>
      <SourceLine {...due} />
    </Card>
  );
};
