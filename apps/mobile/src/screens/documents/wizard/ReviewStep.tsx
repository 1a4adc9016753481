import type { Answer, TemplateField } from '@evenhand/api';
import { describeAnswer } from '@evenhand/law';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DisclaimerNotice,
  FactRow,
  Notice,
  Row,
  TitleBlock,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { StepTitle } from './StepTitle';
import type { Wizard } from './useWizard';

const inWords = (field: TemplateField, answer?: Answer) => {
  if (answer !== undefined) return describeAnswer(field, answer);
  return field.kind === 'choices' ? 'None chosen' : 'Left blank';
};

export const ReviewStep = ({ wizard: { steps, answers, errors, edit } }: { wizard: Wizard }) => (
  <>
    <StepTitle title="Review" intro="Check each answer. The document is written from them." />
    {steps.map((step) => (
      <Card key={step.key} aria-label={step.title} style={styles.card}>
        <Row>
          <TitleBlock title={step.title} variant="cardTitle" />
          <Button
            label="Edit"
            aria-label={`Edit ${step.title}`}
            icon="create-outline"
            kind="text"
            size="small"
            style={styles.edit}
            onPress={() => edit(step)}
          />
        </Row>
        {step.fields.map((field) =>
          field.key in errors ? (
            <View key={field.key} style={styles.fault}>
              <Notice tone="red" title={field.label} message={errors[field.key]} />
            </View>
          ) : (
            <FactRow
              key={field.key}
              label={field.label}
              value={inWords(field, answers[field.key])}
              last={field === step.fields.at(-1)}
            />
          ),
        )}
      </Card>
    ))}
    <DisclaimerNotice />
  </>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
  edit: { marginRight: -SPACE.lg },
  fault: { paddingVertical: SPACE.sm },
});
