import type { ReactNode } from 'react';
import { Button, EmptyState, PlainHeader, QueryState, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useCaseFile } from '../../services/sync/useRecords';

type WithCaseProps = {
  caseId: string;
  title: string;
  children: (file: CaseFile, refresh: () => Promise<unknown>) => ReactNode;
};

/** Draws a case's screen once the case is at hand, and otherwise says why it is not. */
export const WithCase = ({ caseId, title, children }: WithCaseProps) => {
  const navigation = useAppNavigation();
  const file = useCaseFile(caseId);
  if (file.data) return children(file.data, file.refetch);

  return (
    <Screen header={<PlainHeader title={title} />}>
      {file.data === null ? (
        <EmptyState
          icon="folder-open-outline"
          title="This case is not here"
          message="It may have been deleted on another phone."
        >
          <Button
            label="Go to my cases"
            onPress={() => navigation.popTo('Home', { screen: 'Cases' })}
          />
        </EmptyState>
      ) : (
        <QueryState query={file} />
      )}
    </Screen>
  );
};
