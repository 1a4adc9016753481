import { AppText, Button, RowCard, Sheet } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useCases } from '../../services/sync/useRecords';
import type { useChatLinks } from './useChatLinks';

export const WhichCaseSheet = ({
  waiting,
  openInCase,
  stopWaiting,
}: ReturnType<typeof useChatLinks>) => {
  const navigation = useAppNavigation();
  const cases = useCases().data ?? [];

  const startCase = () => {
    stopWaiting();
    navigation.navigate('CaseEditor');
  };

  return (
    <Sheet
      visible={waiting !== null}
      title={cases.length > 0 ? 'For which case?' : 'Start a case first'}
      onClose={stopWaiting}
      footer={<Button label="New case" icon="add" onPress={startCase} />}
    >
      <AppText color="soft">
        A case keeps your letters, court papers and prep pack together.
      </AppText>
      {cases.map(({ id, title, opposingParty }) => (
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
