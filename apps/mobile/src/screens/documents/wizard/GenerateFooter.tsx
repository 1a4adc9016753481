import type { GeneratedDocument } from '@evenhand/api';
import type { ReactNode } from 'react';
import { Button, ErrorNotice, Notice, OfflineNotice, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { forgetFormDrafts } from '../../../stores/formDraftStore';
import { describeError, hasErrorCode } from '../../../utils/errors';
import { useIsOnline } from '../../../utils/useIsOnline';
import { saveCase } from '../../cases/saveCase';
import { FinalPrice } from '../FinalPrice';
import { useGenerate } from '../useGenerate';
import { factsLearnedFrom } from './factsLearnedFrom';
import type { Wizard } from './useWizard';

type GenerateFooterProps = { wizard: Wizard; backButton: ReactNode };

export const GenerateFooter = ({ wizard, backButton }: GenerateFooterProps) => {
  const { api, sync } = useServices();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { file, template, answers, existing } = wizard;

  const openViewer = (document: GeneratedDocument) => {
    const learned = factsLearnedFrom({ document, file });
    if (Object.keys(learned).length > 0) saveCase(sync, { ...file.case, ...learned });
    navigation.popTo('DocumentViewer', { documentId: document.id });
    forgetFormDrafts(({ documentId }) => documentId === document.id);
  };
  const free = useGenerate(file.case.id, openViewer);
  const paid = useGenerate(file.case.id, openViewer);

  const error = free.error ?? paid.error;
  const needsNewDocument =
    hasErrorCode(error, 'new_document_needed') || hasErrorCode(error, 'not_found');
  const isFinal = existing !== undefined && existing.status !== 'draft';

  const clearError = () => [free, paid].forEach(({ reset }) => reset());

  const generate = (final: boolean) => {
    const id = wizard.finish();
    if (!id) return;
    clearError();
    const request = {
      id,
      caseId: file.case.id,
      templateCode: template.code,
      templateVersion: template.version,
      answers,
      final,
    };
    (final ? paid : free).run(() =>
      existing && !final ? api.documents.regenerate(id, answers) : api.documents.generate(request),
    );
  };

  const startAnew = () => {
    wizard.becomeNewDocument();
    clearError();
  };

  return (
    <>
      <OfflineNotice message="Your answers are saved on this phone." />
      {isOnline && !needsNewDocument && <ErrorNotice error={error} />}
      {needsNewDocument && (
        <Notice
          tone="amber"
          message={describeError(error)}
          action={{ label: 'Use these answers for a new one', onPress: startAnew }}
        />
      )}
      {isOnline && !isFinal && <FinalPrice templateCode={template.code} state={file.case.state} />}
      {/* Not where Next was, so that one tap too many spends no credit. */}
      {!isFinal && (
        <Button
          label="Generate final"
          busy={paid.isPending}
          disabled={!isOnline || free.isPending}
          onPress={() => generate(true)}
        />
      )}
      <Row gap="sm" align="stretch">
        {backButton}
        <Button
          label={isFinal ? 'Regenerate for free' : 'Generate free draft'}
          kind={isFinal ? 'brand' : 'outline'}
          fill
          busy={free.isPending}
          disabled={!isOnline || paid.isPending}
          onPress={() => generate(false)}
        />
      </Row>
    </>
  );
};
