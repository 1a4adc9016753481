import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, Button, Column, ProgressBar, Row } from '../../components';
import { usePalette } from '../../constants/theme';
import { useIsOnline } from '../../utils/useIsOnline';
import { pageNumbersWhere } from './draftActions';
import type { Draft } from './useDraft';
import type { Sending } from './useSendDraft';

type SendButtonProps = { label: string; draft: Draft; sending: Sending; onPress: () => void };

const DOUBLE_TAP_MS = 500;

/** Send and Cancel take each other's place, so a double tap would otherwise press both. */
const useHasJustSwapped = (isPending: boolean) => {
  const [wasPending, setWasPending] = useState(isPending);
  useEffect(() => {
    const timer = setTimeout(() => setWasPending(isPending), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isPending]);
  return wasPending !== isPending;
};

/** Once pressed, it gives way to the progress of the reading and then of the upload. */
export const SendButton = ({ label, draft: { pages }, sending, onPress }: SendButtonProps) => {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const hasJustSwapped = useHasJustSwapped(sending.isPending);
  const read = pages.length - pageNumbersWhere(pages, 'waiting').length;
  const isAskingUser = sending.uploadedShare === null && read === pages.length;
  if (!sending.isPending || isAskingUser) {
    return (
      <Button
        label={isOnline ? label : 'Needs connection'}
        icon={isOnline ? 'sparkles' : 'cloud-offline'}
        disabled={!isOnline || sending.isPending || hasJustSwapped}
        onPress={onPress}
      />
    );
  }

  const step =
    sending.uploadedShare === null
      ? {
          label: `Reading page ${read + 1} of ${pages.length} on this phone`,
          value: read + 0.5,
          max: pages.length,
        }
      : {
          label: sending.uploadedShare < 1 ? 'Sending' : 'Reading',
          value: sending.uploadedShare,
          max: 1,
        };
  return (
    <Row gap="lg">
      <Column gap="sm" fill>
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={palette.brand} />
          <AppText aria-live="polite" variant="rowTitle" style={{ flexShrink: 1 }}>
            {step.label}
          </AppText>
        </Row>
        <ProgressBar {...step} />
      </Column>
      {/* The server reviews whatever arrives whole, so after the last byte it is too late. */}
      <Button
        label="Cancel"
        kind="outline"
        disabled={sending.uploadedShare === 1 || hasJustSwapped}
        onPress={sending.cancel}
      />
    </Row>
  );
};
