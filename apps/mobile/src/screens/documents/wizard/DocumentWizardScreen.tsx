import type { Template } from '@evenhand/api';
import { templateOf, templatesFor } from '@evenhand/law';
import { useMemo, useState } from 'react';
import { EmptyState, PlainHeader, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { WithCase } from '../../cases/WithCase';
import { useDocuments } from '../useDocuments';
import { WithDocument, type DocumentInCase } from '../WithDocument';
import { Interview } from './Interview';
import { TemplateStep } from './TemplateStep';

const NewDocument = ({ file, preset }: { file: CaseFile; preset?: Template['kind'] }) => {
  const templates = useMemo(() => templatesFor(file.case), [file.case]);
  const documents = useDocuments().data;
  const [kind, setKind] = useState(preset);
  const [isChoosing, setIsChoosing] = useState(!preset);
  const template = templates.find((each) => each.kind === kind && each.available);

  if (isChoosing || !template)
    return (
      <TemplateStep
        file={file}
        templates={templates}
        chosen={template}
        onChoose={(chosen) => {
          setKind(chosen.kind);
          setIsChoosing(true);
        }}
        onNext={() => setIsChoosing(false)}
      />
    );

  // A case has one prep pack, so printing it again is never paid for again.
  const printedPack = documents?.find(
    (document) => document.caseId === file.case.id && document.kind === 'prep_pack',
  );
  return (
    <Interview
      key={template.code}
      file={file}
      template={template}
      correcting={kind === 'prep_pack' ? printedPack : undefined}
      onChangeTemplate={() => setIsChoosing(true)}
    />
  );
};

const Correction = ({ document, file }: DocumentInCase) => {
  const template = useMemo(() => templateOf(document, file.case), [document, file.case]);
  if (template) return <Interview file={file} template={template} correcting={document} />;
  return (
    <Screen header={<PlainHeader title="Edit answers" />}>
      <EmptyState
        icon="cloud-download-outline"
        title="Update the app to edit this"
        message="This document was made with a newer version of Evenhand."
      />
    </Screen>
  );
};

export const DocumentWizardScreen = ({ route: { params } }: ScreenProps<'DocumentWizard'>) =>
  params.documentId ? (
    <WithDocument documentId={params.documentId}>
      {(found) => <Correction {...found} />}
    </WithDocument>
  ) : (
    <WithCase caseId={params.caseId} title="New document">
      {(file) => <NewDocument file={file} preset={params.templateKind} />}
    </WithCase>
  );
