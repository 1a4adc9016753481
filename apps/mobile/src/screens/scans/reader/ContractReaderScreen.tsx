import { PlainHeader, QueryState, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { useContractText, useScan } from '../useScan';
import { MarkedContract } from './MarkedContract';

export const ContractReaderScreen = ({ route, navigation }: ScreenProps<'ContractReader'>) => {
  const scan = useScan(route.params.scanId);
  const contract = useContractText(route.params.scanId);
  const header = <PlainHeader title="The whole contract" caption={scan.data?.title} />;

  if (!scan.data || !contract.data) {
    return (
      <Screen header={header}>
        <QueryState query={scan.data ? contract : scan} />
      </Screen>
    );
  }
  return (
    <MarkedContract
      scan={scan.data}
      contract={contract.data}
      header={header}
      start={route.params.start}
      onJump={(start) => navigation.setParams({ start })}
    />
  );
};
