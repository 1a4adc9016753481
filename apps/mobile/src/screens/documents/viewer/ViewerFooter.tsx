import { Button, ErrorNotice, Notice, OfflineNotice, Row } from '../../../components';
import { useServices } from '../../../services/useServices';
import { showToast } from '../../../stores/toastStore';
import { useIsOnline } from '../../../utils/useIsOnline';
import { FinalPrice } from '../FinalPrice';
import { useGenerate } from '../useGenerate';
import type { DocumentInCase } from '../WithDocument';
import { useIsStarted } from '../wizard/drafts';
import { MarkButton } from './MarkButton';

type ViewerFooterProps = DocumentInCase & { onShare: () => void };

export const ViewerFooter = ({ document, file, onShare }: ViewerFooterProps) => {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const regeneration = useGenerate(file.case.id, () => showToast('Regenerated at no charge'));
  const finishing = useGenerate(file.case.id, () => showToast('Your final document is ready'));
  const { id, caseId, kind, templateCode, state, answers, status } = document;
  const hasLooseEdits = useIsStarted()(id) && status !== 'filed';
  const isBusy = regeneration.isPending || finishing.isPending;
  const disabled = !isOnline || isBusy;

  const regenerate = () => {
    finishing.reset();
    regeneration.run(() => api.documents.regenerate(id));
  };

  const makeFinal = () => {
    regeneration.reset();
    finishing.run(() => api.documents.generate({ id, caseId, templateCode, answers, final: true }));
  };

  return (
    <>
      <OfflineNotice message="Go online to make a new PDF." />
      {hasLooseEdits && (
        <Notice
          tone="amber"
          message="Your changes are not in this PDF yet. Tap Edit to finish them."
        />
      )}
      {isOnline && (
        <ErrorNotice error={regeneration.error ?? (status === 'draft' && finishing.error)} />
      )}
      {isOnline && status === 'draft' && <FinalPrice templateCode={templateCode} state={state} />}
      <Row gap="sm" align="stretch">
        <Button
          label="Regenerate"
          kind="tint"
          fill
          busy={regeneration.isPending}
          disabled={disabled}
          onPress={regenerate}
        />
        {status === 'draft' ? (
          <Button
            label="Make final"
            fill
            busy={finishing.isPending}
            disabled={disabled}
            onPress={makeFinal}
          />
        ) : (
          <MarkButton document={document} file={file} disabled={isBusy} />
        )}
        {kind === 'prep_pack' && status !== 'draft' && (
          <Button label="Print or share" fill onPress={onShare} />
        )}
      </Row>
    </>
  );
};
