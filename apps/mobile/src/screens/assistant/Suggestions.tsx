import { LIMITS, type Case } from '@evenhand/api';
import { isDefending } from '@evenhand/law';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Column, IconTile, RowCard } from '../../components';
import { SPACE } from '../../constants/theme';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

const questionsFor = (about?: Case) => {
  if (!about) return SUGGESTED_QUESTIONS.general;
  if (isDefending(about)) return SUGGESTED_QUESTIONS.defending;
  return SUGGESTED_QUESTIONS[about.type === 'contract' ? 'contract' : 'claiming'];
};

type SuggestionsProps = { about?: Case; onAsk: (question: string) => void };

export const Suggestions = ({ about, onAsk }: SuggestionsProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    <Column gap="sm" align="center" style={styles.intro}>
      <IconTile icon="sparkles" size={48} round />
      <AppText role="heading" variant="title" align="center">
        {about ? 'Ask about this case' : 'Ask in your own words'}
      </AppText>
      <AppText color="soft" align="center">
        {about
          ? 'Answers use its state, dates, documents and flags.'
          : 'Contracts, debts, deposits and small claims.'}
      </AppText>
    </Column>
    {questionsFor(about).map((question) => (
      <RowCard key={question} title={question} onPress={() => onAsk(question)} />
    ))}
    <AppText variant="caption" color="faint" align="center">
      You can ask {LIMITS.chatMessagesPerDay} questions a day, of up to{' '}
      {LIMITS.chatCharacters.toLocaleString('en-US')} characters each.
    </AppText>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.gutter },
  intro: { marginBottom: SPACE.sm },
});
