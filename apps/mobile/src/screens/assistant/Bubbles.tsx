import { NOT_ADVICE_NOTE, SOURCE_LABEL, type ChatLink, type ChatMessage } from '@evenhand/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, IconTile, Row } from '../../components';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../../constants/theme';

const TAIL_RADIUS = 4;

const LEAD_IN = /^[A-Z][a-z ]{3,24}:(?=\s)/;

const isSmallPrint = (paragraph: string) =>
  paragraph.startsWith(SOURCE_LABEL) || paragraph === NOT_ADVICE_NOTE;

type AnswerBubbleProps = { message: ChatMessage; onLink: (link: ChatLink) => void };

export const QuestionBubble = ({ text }: { text: string }) => {
  const styles = useStyles();
  return (
    <View role="article" aria-label="You asked" style={[styles.bubble, styles.question]}>
      <AppText color="onFill" selectable>
        {text}
      </AppText>
    </View>
  );
};

const AssistantBubble = ({ label, children }: { label: string; children: ReactNode }) => {
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-end">
      <IconTile icon="sparkles" size={28} round />
      <View role="article" aria-label={label} style={[styles.bubble, styles.answer]}>
        {children}
      </View>
    </Row>
  );
};

export const WaitingBubble = () => {
  const styles = useStyles();
  return (
    <AssistantBubble label="Waiting">
      <AppText color="faint" style={styles.waiting}>
        Looking that up…
      </AppText>
    </AssistantBubble>
  );
};

const Paragraph = ({ text }: { text: string }) => {
  if (isSmallPrint(text)) {
    return (
      <AppText variant="caption" color="faint" selectable>
        {text}
      </AppText>
    );
  }
  const leadIn = LEAD_IN.exec(text)?.[0] ?? '';
  return (
    <AppText selectable>
      {leadIn ? <AppText style={{ fontWeight: '700' }}>{leadIn}</AppText> : null}
      {text.slice(leadIn.length)}
    </AppText>
  );
};

export const AnswerBubble = ({ message, onLink }: AnswerBubbleProps) => (
  <AssistantBubble label="Answer">
    {message.content.split('\n\n').map((paragraph, index) => (
      <Paragraph key={index} text={paragraph} />
    ))}
    {message.links.map((link) => (
      <Button
        key={link.label}
        label={link.label}
        kind="tint"
        size="small"
        icon={link.type === 'link' ? 'open-outline' : 'arrow-forward'}
        onPress={() => onLink(link)}
      />
    ))}
  </AssistantBubble>
);

const useStyles = makeStyles((palette) => ({
  bubble: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: palette.brandFill,
  },
  answer: {
    flexShrink: 1,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: palette.card,
    boxShadow: SHADOW.low,
  },
  waiting: { fontStyle: 'italic' },
}));
