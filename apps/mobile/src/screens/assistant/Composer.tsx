import { ERRORS, LIMITS } from '@evenhand/api';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Notice, Row, TextWell } from '../../components';
import { SPACE } from '../../constants/theme';
import { describeError, isTransient } from '../../utils/errors';
import type { Composing } from './useComposer';

const COUNT_SHOWN_FROM = 0.75 * LIMITS.chatCharacters;

export const Composer = ({ draft, setDraft, sendDraft, isOnline, pending, error }: Composing) => {
  const { length } = draft.trim();
  const isTooLong = length > LIMITS.chatCharacters;
  const count = `${length.toLocaleString('en-US')} of ${LIMITS.chatCharacters.toLocaleString('en-US')} characters`;

  return (
    <>
      {error && (
        <Notice
          tone="red"
          message={isTransient(error) ? ERRORS.chat_failed[1] : describeError(error)}
        />
      )}
      {!isOnline && (
        <Row gap="xs" aria-live="polite" wrap>
          <Icon name="cloud-offline" size={16} color="amber" />
          <AppText variant="label" color="amber">
            Offline
          </AppText>
          <AppText variant="caption" color="soft">
            · Needs connection
          </AppText>
        </Row>
      )}
      <Row gap="sm">
        <View style={styles.field}>
          {/* No maxLength, which would cut pasted text without a word. */}
          <TextWell
            label="Your question"
            placeholder="Ask a question"
            value={draft}
            onChange={setDraft}
            invalid={isTooLong}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          kind="brand"
          size={42}
          disabled={!isOnline || length === 0 || isTooLong || pending !== null}
          onPress={sendDraft}
        />
      </Row>
      {length >= COUNT_SHOWN_FROM && (
        <AppText variant="caption" color={isTooLong ? 'red' : 'faint'} align="right">
          {isTooLong ? `${count}. Shorten it to send.` : count}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    minHeight: 0,
    maxHeight: 100,
    marginVertical: SPACE.xs,
    paddingVertical: SPACE.md,
    textAlignVertical: 'center',
  },
});
