import type { Scan } from '@evenhand/api';
import { useState } from 'react';
import { Button, DisclaimerNotice, PlainHeader, Row, Screen, TextWell } from '../../../components';
import { TYPE } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import { useDiscardGuard } from '../../../utils/useDiscardGuard';
import { useProfile } from '../../account/useProfile';
import { otherPartyOf } from '../useSaveToCase';
import { WithScan } from '../WithScan';
import { writeChangeMessage } from './changeMessage';
import { CheckRevisionCard } from './CheckRevisionCard';

const TITLE = 'Your message';

const MessageEditor = ({ scan, flagIds }: { scan: Scan; flagIds: string[] }) => {
  const { sharing } = useServices();
  const written = writeChangeMessage({
    flags: scan.flags.filter(({ id }) => flagIds.includes(id)),
    recipient: otherPartyOf(scan),
    sender: useProfile().data?.displayName,
  });
  const [message, setMessage] = useState(written);
  const [lastSent, setLastSent] = useState(written);
  useDiscardGuard(message !== lastSent);

  const sendBy = (way: (text: string) => Promise<void>) => () =>
    way(message).then(() => setLastSent(message), showErrorToast);
  const copy = (text: string) => sharing.copyText(text).then(() => showToast('Message copied'));
  const isBlank = message.trim() === '';

  return (
    <Screen
      header={<PlainHeader title={TITLE} caption="Edit anything before you send it" />}
      footer={
        <Row gap="sm">
          <Button
            fill
            label="Copy"
            kind="tint"
            icon="copy-outline"
            disabled={isBlank}
            onPress={sendBy(copy)}
          />
          <Button
            fill
            label="Share"
            icon="share-outline"
            disabled={isBlank}
            onPress={sendBy(sharing.shareText)}
          />
        </Row>
      }
    >
      <TextWell
        label="Message"
        multiline
        scrollEnabled={false}
        value={message}
        onChange={setMessage}
        style={{ lineHeight: TYPE.body.lineHeight }}
      />
      <CheckRevisionCard scan={scan} />
      <DisclaimerNotice />
    </Screen>
  );
};

export const ChangeMessageScreen = ({ route: { params } }: ScreenProps<'ChangeMessage'>) => (
  <WithScan scanId={params.scanId} title={TITLE}>
    {(scan) => <MessageEditor scan={scan} flagIds={params.flagIds} />}
  </WithScan>
);
