import type { GeneratedDocument } from '@evenhand/api';
import type { ReactNode } from 'react';
import { Button, EmptyState, PlainHeader, QueryState, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { WithCase } from '../cases/WithCase';
import { useDocuments } from './useDocuments';

export type DocumentInCase = { document: GeneratedDocument; file: CaseFile };

type WithDocumentProps = { documentId: string; children: (found: DocumentInCase) => ReactNode };

/** Draws a document's screen once it is at hand, and otherwise says why it is not. */
export const WithDocument = ({ documentId, children }: WithDocumentProps) => {
  const navigation = useAppNavigation();
  const documents = useDocuments();
  const document = documents.data?.find(({ id }) => id === documentId);

  if (document)
    return (
      <WithCase caseId={document.caseId} title="Document">
        {(file) => children({ document, file })}
      </WithCase>
    );

  return (
    <Screen header={<PlainHeader title="Document" />}>
      {!documents.data && <QueryState query={documents} />}
      {documents.data && (
        <EmptyState
          icon="document-outline"
          title="This document is not here"
          message="It may have been deleted on another phone."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
};
