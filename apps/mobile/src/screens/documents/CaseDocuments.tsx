import { templatesFor } from '@evenhand/law';
import { useMemo } from 'react';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  IconButton,
  QueryState,
  RowCard,
} from '../../components';
import { DOCUMENT_KINDS, documentStatusOf } from '../../constants/documents';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';
import { captionOf } from './describeDocument';
import { useDocuments } from './useDocuments';
import { askToDiscard, draftKeyOf, useIsStarted } from './wizard/drafts';

export const CaseDocuments = ({ file }: { file: CaseFile }) => {
  const caseId = file.case.id;
  const navigation = useAppNavigation();
  const isStarted = useIsStarted();
  const query = useDocuments();
  useRefetchOnFocus(query);

  const documents = query.data?.filter((document) => document.caseId === caseId);
  const unfinished = useMemo(() => templatesFor(file.case), [file.case]).filter((template) =>
    isStarted(draftKeyOf(caseId, template)),
  );

  return (
    <Column>
      <Button
        label="Add document"
        icon="add"
        kind="tint"
        onPress={() => navigation.navigate('DocumentWizard', { caseId })}
      />
      {unfinished.map((template) => (
        <RowCard
          key={template.code}
          icon="create-outline"
          title={template.name}
          caption="Your answers are saved on this phone"
          badges={<Badge label="In progress" />}
          actions={
            <IconButton
              icon="trash-outline"
              kind="bare"
              label={`Discard ${template.name}`}
              onPress={() => askToDiscard(draftKeyOf(caseId, template))}
            />
          }
          onPress={() =>
            navigation.navigate('DocumentWizard', { caseId, templateKind: template.kind })
          }
        />
      ))}
      {documents?.map((document) => (
        <RowCard
          key={document.id}
          icon={DOCUMENT_KINDS[document.kind].icon}
          title={document.title}
          caption={captionOf(document)}
          badges={<Badge {...documentStatusOf(document)} />}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      ))}
      {!documents && <QueryState query={query} />}
      {documents?.length === 0 && unfinished.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title="No documents yet"
          message="Answer a few questions to get a court paper or a letter that is ready to sign. Drafts are free."
        />
      )}
    </Column>
  );
};
