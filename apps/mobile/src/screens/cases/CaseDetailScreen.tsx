import { IconButton, PlainHeader, Screen } from '../../components';
import { CASE_TYPE_LABELS } from '../../constants/cases';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { NextStepCard } from '../prep/NextStepCard';
import { PackCard } from '../prep/PackProgress';
import { PackProvider } from '../prep/PackProvider';
import { CaseFacts } from './CaseFacts';
import { CaseSections } from './CaseSections';
import { SyncNotice } from './SyncNotice';
import { useDeleteCase } from './useDeleteCase';
import { WithCase } from './WithCase';

const CaseHeader = ({ file }: { file: CaseFile }) => {
  const navigation = useAppNavigation();
  const deleteCase = useDeleteCase();
  const { id, title, type } = file.case;

  return (
    <PlainHeader
      title={title}
      caption={CASE_TYPE_LABELS[type]}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit case"
            onPress={() => navigation.navigate('CaseEditor', { caseId: id })}
          />
          <IconButton
            icon="trash-outline"
            label="Delete case"
            onPress={() => deleteCase(file.case, () => navigation.popToTop())}
          />
        </>
      }
    />
  );
};

export const CaseDetailScreen = ({ route: { params } }: ScreenProps<'CaseDetail'>) => (
  <WithCase caseId={params.caseId} title="Case">
    {(file, refresh) => (
      <Screen key={file.case.id} header={<CaseHeader file={file} />} onRefresh={refresh}>
        <SyncNotice />
        <PackProvider file={file}>
          <NextStepCard />
          <PackCard />
        </PackProvider>
        <CaseSections file={file} />
        <CaseFacts facts={file.case} />
      </Screen>
    )}
  </WithCase>
);
