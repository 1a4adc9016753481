import { AppText, Button, Column, ProgressBar } from '../../components';
import { useIsOnline } from '../../utils/useIsOnline';
import { pageNumbersWhere } from './draftActions';
import type { Draft } from './useDraft';
import type { Sending } from './useSendDraft';

type SendButtonProps = { label: string; draft: Draft; sending: Sending; onPress: () => void };

/** Once pressed, it gives way to the progress of the reading and then of the upload. */
export const SendButton = ({ label, draft: { pages }, sending, onPress }: SendButtonProps) => {
  const isOnline = useIsOnline();
  if (!sending.isPending)
    return <Button label={label} icon="sparkles" disabled={!isOnline} onPress={onPress} />;

  const read = pages.length - pageNumbersWhere(pages, 'waiting').length;
  const step =
    read < pages.length
      ? {
          label: `Reading page ${read + 1} of ${pages.length} on this phone`,
          value: read,
          max: pages.length,
        }
      : { label: 'Sending', value: sending.uploadedShare, max: 1 };
  return (
    <Column gap="sm" style={{ minHeight: 48 }}>
      <AppText aria-live="polite" variant="rowTitle" align="center">
        {step.label}
      </AppText>
      <ProgressBar {...step} />
    </Column>
  );
};
