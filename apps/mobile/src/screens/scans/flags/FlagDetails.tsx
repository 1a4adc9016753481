import { CATEGORY_LABELS, STATE_NAMES, type Flag, type Passage, type Scan } from '@evenhand/api';
import { AppText, Badge, Button, Row } from '../../../components';
import { severityOf } from '../../../constants/risk';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { showErrorToast } from '../../../stores/toastStore';
import { Callout } from './Callout';
import { FlagReminder } from './FlagReminder';
import { placeOf } from './placeOf';
import { Quote } from './Quote';
import { Repeats } from './Repeats';
import { SeverityBadge } from './SeverityBadge';

const asText = ({ title, quote, explanation, suggestedAsk, stateNote }: Flag) =>
  [
    title,
    `The contract says: “${quote}”`,
    `What it means: ${explanation}`,
    stateNote && `${stateNote.text} (${stateNote.citation})`,
    `What to ask for: ${suggestedAsk}`,
    'From Evenhand. This is legal information, not legal advice.',
  ]
    .filter(Boolean)
    .join('\n\n');

type FlagDetailsProps = {
  scan: Scan;
  flag: Flag;
  /** Runs before another screen opens. */
  onLeave?: () => void;
};

export const FlagDetails = ({ scan, flag, onLeave }: FlagDetailsProps) => {
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { stateNote, reminder } = flag;

  const read = ({ start }: Passage) => {
    onLeave?.();
    navigation.navigate('ContractReader', { scanId: scan.id, start });
  };
  const askAssistant = () => {
    onLeave?.();
    navigation.navigate('AssistantChat', {
      caseId: scan.caseId ?? undefined,
      scanId: scan.id,
      flagId: flag.id,
    });
  };

  return (
    <>
      <Row gap="sm" wrap>
        <SeverityBadge flag={flag} />
        <Badge label={CATEGORY_LABELS[flag.category]} />
      </Row>
      <AppText>{flag.explanation}</AppText>
      <Quote
        caption={placeOf(flag)}
        text={flag.quote}
        tone={severityOf(flag).tone}
        onRead={() => read(flag)}
      />
      {flag.repeats.length > 0 && <Repeats flag={flag} onRead={read} />}
      <Callout
        icon="chatbubble-ellipses-outline"
        tone="brand"
        title="What to ask for"
        text={flag.suggestedAsk}
      />
      {stateNote && (
        <Callout
          icon="library-outline"
          tone="amber"
          title={scan.state ? `The law in ${STATE_NAMES[scan.state]}` : 'The law'}
          text={stateNote.text}
          source={stateNote.citation}
        />
      )}
      {reminder && <FlagReminder scan={scan} reminder={reminder} onLeave={onLeave} />}
      <Row gap="xs" justify="space-between" wrap style={{ marginHorizontal: -SPACE.lg }}>
        <Button
          label="Share"
          kind="text"
          size="small"
          icon="share-outline"
          onPress={() => sharing.shareText(asText(flag)).catch(showErrorToast)}
        />
        <Button
          label="Ask assistant"
          kind="text"
          size="small"
          icon="sparkles-outline"
          onPress={askAssistant}
        />
      </Row>
    </>
  );
};
