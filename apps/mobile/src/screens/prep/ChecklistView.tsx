import { formatDay } from '@evenhand/law';
import { AppText, Button, Card, DisclaimerNotice, Notice, Row, TitleBlock } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { CaseChecks, UrgentChecks } from './CaseChecks';
import { ChecklistSection } from './ChecklistSection';
import { JudgmentQuestion } from './JudgmentQuestion';
import { PackCountdown } from './PackCountdown';
import { PackProgress } from './PackProgress';
import { usePack } from './PackProvider';

export const ChecklistView = () => {
  const navigation = useAppNavigation();
  const { file, pack } = usePack();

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
      <Button
        label="Print as PDF"
        icon="print-outline"
        kind="outline"
        onPress={() =>
          navigation.navigate('DocumentWizard', { caseId: file.case.id, templateKind: 'prep_pack' })
        }
      />
      <DisclaimerNotice />
      <AppText variant="caption" color="faint" align="center">
        The law here is as of {formatDay(pack.lawAsOf, 'long')}.
      </AppText>
    </>
  );
};
