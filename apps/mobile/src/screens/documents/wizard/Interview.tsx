import { useEffect, useRef } from 'react';
import { AccessibilityInfo, useWindowDimensions, View, type ScrollView } from 'react-native';
import { Button, IconButton, PlainHeader, Row, Screen, Steps } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { askToDiscard, useIsStarted } from './drafts';
import { GenerateFooter } from './GenerateFooter';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';
import { useWizard, type WizardSubject } from './useWizard';

/** Above this text size the header scrolls away, to leave a field room over the keyboard. */
const LARGE_TEXT = 1.3;

type InterviewProps = WizardSubject & { onChangeTemplate?: () => void };

/** One template's questions, a step at a time, and then Review. */
export const Interview = ({ onChangeTemplate, ...subject }: InterviewProps) => {
  const wizard = useWizard(subject);
  const { step, steps, position, refusals } = wizard;
  const isStarted = useIsStarted();
  const { fontScale } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const firstFault = useRef<View>(null);
  const stepTitle = step?.title ?? 'Review';
  const stepsBefore = onChangeTemplate ? 1 : 0;

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(stepTitle);
  }, [stepTitle]);

  useEffect(() => {
    if (top.current)
      firstFault.current?.measureLayout(top.current, (_, y) => scroll.current?.scrollTo({ y }));
  }, [refusals]);

  const goBack = position > 0 ? wizard.back : onChangeTemplate;
  const backButton = goBack && (
    <Button label="Back" aria-label="Back one step" kind="tint" onPress={goBack} />
  );

  const header = (
    <PlainHeader
      title={subject.template.name}
      caption={subject.file.case.title}
      actions={
        isStarted(wizard.key) && (
          <IconButton
            icon="trash-outline"
            label="Discard what I entered"
            onPress={() => askToDiscard(wizard.key)}
          />
        )
      }
    />
  );

  return (
    <Screen
      scrollRef={scroll}
      {...(fontScale > LARGE_TEXT ? { hero: header } : { header })}
      footer={
        step ? (
          <Row gap="sm" align="stretch">
            {backButton}
            <Button label={wizard.isLastStep ? 'Review' : 'Next'} fill onPress={wizard.next} />
          </Row>
        ) : (
          <GenerateFooter wizard={wizard} backButton={backButton} />
        )
      }
    >
      <View ref={top} collapsable={false} style={{ gap: SPACE.gutter }}>
        <Steps count={stepsBefore + steps.length + 1} current={stepsBefore + position} />
        {step ? (
          <QuestionStep key={step.key} step={step} wizard={wizard} firstFaultRef={firstFault} />
        ) : (
          <ReviewStep wizard={wizard} />
        )}
      </View>
    </Screen>
  );
};
