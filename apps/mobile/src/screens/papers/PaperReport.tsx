import type { Paper } from '@evenhand/api';
import { FIND_LEGAL_AID } from '@evenhand/law';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  DisclaimerNotice,
  IconTile,
  Notice,
  Row,
  Screen,
} from '../../components';
import { dropRoutes } from '../../navigation/dropRoutes';
import { useAppNavigation } from '../../navigation/routes';
import { useCaseFiles } from '../../services/sync/useRecords';
import { showErrorToast } from '../../stores/toastStore';
import { CaseChoice } from './fill/CaseChoice';
import { caseForPaper } from './fill/matchCase';
import { isPaperRoute } from './isPaperRoute';
import { PaperFields } from './PaperFields';
import { PAPER_KINDS } from './paperKinds';

type PaperReportProps = {
  paper: Paper;
  header: ReactNode;
  note?: string;
  draftId?: string;
  caseId?: string;
};

/** What a paper is, what it says, and the way on from it. */
export const PaperReport = ({ paper, header, note, draftId, caseId }: PaperReportProps) => {
  const navigation = useAppNavigation();
  const { icon, tone, title, meaning, askTheClerk, startLabel } = PAPER_KINDS[paper.kind];
  const isContract = paper.kind === 'contract';
  const itsCase = caseForPaper(useCaseFiles().data ?? [], paper, caseId);

  const startCase = () => {
    navigation.navigate('CaseEditor', { paper });
    navigation.dispatch(dropRoutes(isPaperRoute));
  };

  return (
    <Screen
      header={header}
      footer={
        isContract ? (
          <Button
            label="Scan this contract"
            icon="scan"
            onPress={() => navigation.replace('ScanCapture', { draftId, caseId })}
          />
        ) : itsCase ? (
          <CaseChoice paper={paper} file={itsCase} onStartCase={startCase} />
        ) : (
          <Button label={startLabel ?? 'Confirm the details'} onPress={startCase} />
        )
      }
    >
      <Card>
        <Row>
          <IconTile icon={icon} size={48} tone={tone} />
          <Column fill style={{ gap: 0 }}>
            <AppText variant="caption" color="faint">
              This looks like
            </AppText>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
          </Column>
        </Row>
        {askTheClerk ? (
          <Notice
            tone="red"
            title="Urgent: call the court clerk and legal aid today"
            message={`Look for the clerk's number on the first page. ${askTheClerk}`}
            action={{
              label: FIND_LEGAL_AID.label,
              onPress: () => Linking.openURL(FIND_LEGAL_AID.url).catch(showErrorToast),
            }}
          />
        ) : null}
        <AppText color="soft">{meaning}</AppText>
      </Card>
      {!isContract && <PaperFields paper={paper} />}
      {note ? <Notice message={note} /> : null}
      <DisclaimerNotice />
    </Screen>
  );
};
