import { AppText, Button, Card, Column, Divider, Notice } from '../../components';
import { UrgentChecks } from './CaseChecks';
import { JudgmentQuestion } from './JudgmentQuestion';
import { PackCountdown } from './PackCountdown';
import { usePack } from './PackProvider';
import { usePackAction } from './usePackAction';
import { usePackEdits } from './usePackEdits';

export const NextStepCard = () => {
  const { file, pack } = usePack();
  const { tick } = usePackEdits();
  const buttonFor = usePackAction();
  const step = pack.sections
    .flatMap(({ items }) => items)
    .find(({ id }) => id === pack.nextStep?.itemId);

  if (!step) {
    return file.case.status === 'closed' ? (
      <Notice
        tone="neutral"
        icon="archive-outline"
        title="This case is closed"
        message="Everything in it stays here. Edit the case to reopen it."
      />
    ) : (
      <Notice
        tone="green"
        title="Every step is done"
        message="Keep an eye on your deadlines, and close the case once it is over."
      />
    );
  }

  const isAskedHere =
    pack.asksJudgment && step.action?.type === 'edit_case' && step.action.field === 'judgment';
  const button = isAskedHere ? undefined : buttonFor(step);

  return (
    <>
      <UrgentChecks />
      <Card aria-label="Next step">
        <PackCountdown />
        <Column gap="xs">
          <AppText role="heading" variant="overline" color="brand">
            Next step
          </AppText>
          <AppText variant="cardTitle">{step.text}</AppText>
          {step.reason ? <AppText color="soft">{step.reason}</AppText> : null}
        </Column>
        {button && <Button {...button} />}
        {step.action?.type !== 'edit_case' && (
          <Button
            label="I have done this"
            icon="checkmark"
            kind="tint"
            onPress={() => tick(step, true)}
          />
        )}
        {pack.asksJudgment && (
          <>
            <Divider />
            <JudgmentQuestion />
          </>
        )}
      </Card>
    </>
  );
};
