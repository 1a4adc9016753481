import { ERRORS, type Scan } from '@evenhand/api';
import {
  Button,
  DisclaimerNotice,
  EmptyState,
  ErrorNotice,
  OfflineNotice,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useIsDraftKept } from '../../../stores/pageDraftStore';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useScanMutation } from '../useScan';
import { useScanAllowance } from '../useScanAllowance';

export const ScanFailure = ({ scan }: { scan: Scan }) => {
  const navigation = useAppNavigation();
  const { spend } = useScanAllowance();
  const retry = useScanMutation((scans) => scans.retry(scan.id));
  const pagesAreKept = useIsDraftKept(scan.id);
  const isOnline = useIsOnline();

  const [httpStatus, usualMessage] = ERRORS[scan.errorCode ?? 'review_failed'];
  const isOurFault = httpStatus >= 500;
  const cause = scan.errorMessage ?? usualMessage;

  const addAgain = () =>
    pagesAreKept
      ? navigation.goBack()
      : navigation.replace('ScanCapture', {
          caseId: scan.caseId ?? undefined,
          revisionOf: scan.revisionOf ?? undefined,
        });

  return (
    <>
      <OfflineNotice message="You can retry when you are back online." />
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="This scan failed"
        message={
          isOurFault
            ? `${cause} The fault is on our side, so try again.`
            : `${cause}\nNo scan was used.`
        }
      >
        <ErrorNotice error={retry.error} />
        {!isOurFault && (
          <Button
            label={pagesAreKept ? 'Back to your pages' : 'Scan another copy'}
            onPress={addAgain}
          />
        )}
        <Button
          label="Retry"
          icon="refresh"
          kind={isOurFault ? 'brand' : 'outline'}
          busy={retry.isPending}
          disabled={!isOnline}
          onPress={() => spend((callbacks) => retry.mutate(undefined, callbacks))}
        />
      </EmptyState>
      <DisclaimerNotice />
    </>
  );
};
