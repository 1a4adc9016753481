import { formatDay } from '@evenhand/law';
import { AppText, Button, Card, DisclaimerNotice, Notice, Row, TitleBlock } from '../../components';
import { CaseChecks, UrgentChecks } from './CaseChecks';
import { ChecklistSection } from './ChecklistSection';
import { JudgmentQuestion } from './JudgmentQuestion';
import { PackCountdown } from './PackCountdown';
import { PackProgress } from './PackProgress';
import { usePack } from './PackProvider';
import { usePrintButton } from './usePackAction';

export const ChecklistView = () => {
  const { file, pack } = usePack();
  const print = usePrintButton(file.case.id);

  return (
    <>
      <UrgentChecks />
      <Card>
        <PackCountdown />
        {pack.asksJudgment && <JudgmentQuestion />}
        <Row>
          <TitleBlock variant="cardTitle" title={pack.title} caption={pack.subtitle} />
        </Row>
        <PackProgress />
      </Card>
      {pack.coverage === 'general' && pack.kind !== 'settle_first' && (
        <Notice
          tone="amber"
          title="We do not have this state's court rules"
          message="These steps fit most courts. Ask the clerk for its own forms, fees and dates."
        />
      )}
      <CaseChecks />
      {pack.sections.map((section) => (
        <ChecklistSection key={section.key} section={section} />
      ))}
      <Button kind="outline" {...print} />
      <DisclaimerNotice />
      <AppText variant="caption" color="faint" align="center">
        The law here is as of {formatDay(pack.lawAsOf, 'long')}.
      </AppText>
    </>
  );
};
