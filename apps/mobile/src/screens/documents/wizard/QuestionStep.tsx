import type { WizardStep } from '@evenhand/law';
import type { Ref } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { Question } from './Question';
import { StepTitle } from './StepTitle';
import type { Wizard } from './useWizard';
import { Warnings } from './Warnings';

type QuestionStepProps = { step: WizardStep; wizard: Wizard; firstFaultRef: Ref<View> };

const OpeningNotices = ({ wizard: { template, similar } }: { wizard: Wizard }) => {
  const navigation = useAppNavigation();
  return (
    <>
      {similar && (
        <Notice
          title="This case already has one"
          message="Correcting it is free. Go on here only if you need a second one."
          action={{
            label: 'Open it',
            onPress: () => navigation.replace('DocumentViewer', { documentId: similar.id }),
          }}
        />
      )}
      {template.note ? <Notice tone="amber" message={template.note} /> : null}
    </>
  );
};

export const QuestionStep = ({ step, wizard, firstFaultRef }: QuestionStepProps) => {
  const errors = wizard.refusals > 0 ? wizard.errors : {};
  const firstFaulty = step.fields.find(({ key }) => key in errors);

  return (
    <>
      <StepTitle title={step.title} intro={step.intro} />
      {wizard.position === 0 && <OpeningNotices wizard={wizard} />}
      <Warnings warnings={step.warnings} />
      {step.fields.map((field) => (
        <View
          key={field.key}
          ref={field === firstFaulty ? firstFaultRef : undefined}
          collapsable={false}
          style={{ gap: SPACE.sm }}
        >
          <Question
            field={field}
            answer={wizard.typed[field.key]}
            error={errors[field.key]}
            onChange={(answer) => wizard.enter(field.key, answer)}
          />
          <Warnings warnings={field.warnings} />
        </View>
      ))}
    </>
  );
};
