import { AppText, Button, QueryState, RowCard, Sheet } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useCases } from '../../services/sync/useRecords';
import type { useChatLinks } from './useChatLinks';

export const WhichCaseSheet = ({
  waiting,
  openInCase,
  stopWaiting,
}: ReturnType<typeof useChatLinks>) => {
  const navigation = useAppNavigation();
  const cases = useCases();

  const startCase = () => {
    stopWaiting();
    navigation.navigate('CaseEditor');
  };

  return (
    <Sheet
      visible={waiting !== null}
      title={cases.data?.length === 0 ? 'Start a case first' : 'For which case?'}
      onClose={stopWaiting}
      footer={<Button label="New case" icon="add" onPress={startCase} />}
    >
      <AppText color="soft">
        A case keeps your letters, court papers and prep pack together.
      </AppText>
      {!cases.data && <QueryState query={cases} />}
      {cases.data?.map(({ id, title, opposingParty }) => (
        <RowCard
          key={id}
          icon="briefcase-outline"
          title={title}
          caption={opposingParty}
          onPress={() => waiting && openInCase(waiting, id)}
        />
      ))}
    </Sheet>
  );
};
