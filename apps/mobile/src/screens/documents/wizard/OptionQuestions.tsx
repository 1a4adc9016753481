import type { ReactNode } from 'react';
import {
  AppText,
  Card,
  Chip,
  Column,
  OptionCard,
  Row,
  TickBox,
  TitleBlock,
} from '../../../components';
import { useSpokenAlert } from '../../../components/useSpokenAlert';
import { labelOf, type QuestionProps } from './questionProps';
import { ticksIn } from './readAnswers';

/** For a control that can be taller than the screen, so its hint and error come first. */
export const TallField = ({ field, error, children }: QuestionProps & { children: ReactNode }) => {
  useSpokenAlert(error && `${field.label}: ${error}`);
  return (
    <Column gap="sm">
      <Row>
        <TitleBlock title={labelOf(field)} caption={field.hint} />
      </Row>
      {error ? (
        <AppText role="alert" variant="label" color="red">
          {error}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
};

export const YesOrNo = (question: QuestionProps) => (
  <TallField {...question}>
    <Row role="radiogroup" aria-label={question.field.label} gap="sm">
      <Chip
        label="Yes"
        selected={question.answer === true}
        onPress={() => question.onChange(true)}
      />
      <Chip
        label="No"
        selected={question.answer === false}
        onPress={() => question.onChange(false)}
      />
    </Row>
  </TallField>
);

export const OneOption = (question: QuestionProps) => {
  const { field, answer, onChange } = question;
  return (
    <TallField {...question}>
      <Column role="radiogroup" aria-label={field.label} gap="sm">
        {field.options?.map(({ value, label, hint }) => (
          <OptionCard
            key={value}
            title={label}
            caption={hint}
            selected={value === answer}
            onPress={() => onChange(field.optional && value === answer ? '' : value)}
          />
        ))}
      </Column>
    </TallField>
  );
};

export const SeveralOptions = (question: QuestionProps) => {
  const { field, answer, onChange } = question;
  const ticks = ticksIn(answer);
  return (
    <TallField {...question}>
      <Card aria-label={field.label}>
        {field.options?.map(({ value, label, hint }) => (
          <TickBox
            key={value}
            label={label}
            caption={hint}
            value={ticks.includes(value)}
            onChange={(ticked) =>
              onChange(ticked ? [...ticks, value] : ticks.filter((tick) => tick !== value))
            }
          />
        ))}
      </Card>
    </TallField>
  );
};
