import {
  MAX_PARAGRAPHS,
  PARAGRAPH_LABEL_LENGTH,
  PARAGRAPH_RESPONSES,
  type FieldOption,
  type ParagraphResponse,
} from '@evenhand/api';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Chip,
  Column,
  IconButton,
  Row,
  TextWell,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { TallField } from './OptionQuestions';
import type { QuestionProps } from './questionProps';
import { responsesIn } from './readAnswers';

type ResponseRowProps = {
  row: ParagraphResponse;
  options?: FieldOption[];
  onChange: (row: ParagraphResponse) => void;
  onRemove?: () => void;
};

/** "8" follows "7" or "7(a)", and "BC-2" follows "BC-1". */
const rowAfter = (last?: ParagraphResponse): ParagraphResponse => {
  const [, prefix = '', number = '0'] = /^(\D*)(\d+)/.exec(last?.paragraph ?? '') ?? [];
  return { paragraph: `${prefix}${Number(number) + 1}`, response: null };
};

const ResponseRow = ({ row, options, onChange, onRemove }: ResponseRowProps) => (
  <Card style={styles.card}>
    <Row>
      <AppText variant="rowTitle">Paragraph</AppText>
      <Column fill style={styles.number}>
        <TextWell
          label="Paragraph number"
          value={row.paragraph}
          maxLength={PARAGRAPH_LABEL_LENGTH}
          autoCorrect={false}
          onChange={(paragraph) => onChange({ ...row, paragraph })}
        />
      </Column>
      {onRemove && (
        <IconButton
          icon="close"
          kind="bare"
          label={`Remove paragraph ${row.paragraph}`}
          onPress={onRemove}
        />
      )}
    </Row>
    <Row role="radiogroup" aria-label={`Paragraph ${row.paragraph}`} gap="xs" wrap>
      {PARAGRAPH_RESPONSES.map((response) => (
        <Chip
          key={response}
          label={options?.find(({ value }) => value === response)?.label ?? response}
          selected={response === row.response}
          onPress={() => onChange({ ...row, response })}
        />
      ))}
    </Row>
  </Card>
);

export const ParagraphResponses = (question: QuestionProps) => {
  const { field, answer, onChange } = question;
  const given = responsesIn(answer);
  const rows = given.length > 0 ? given : [rowAfter()];

  return (
    <TallField {...question}>
      <Column gap="xs">
        {field.options?.map(({ label, hint }) => (
          <AppText key={label} variant="caption" color="soft">
            <AppText variant="label">{label}:</AppText> {hint}
          </AppText>
        ))}
      </Column>
      {rows.map((row, index) => (
        <ResponseRow
          key={index}
          row={row}
          options={field.options}
          onChange={(changed) => onChange(rows.map((other) => (other === row ? changed : other)))}
          onRemove={
            rows.length > 1 ? () => onChange(rows.filter((other) => other !== row)) : undefined
          }
        />
      ))}
      <Button
        label="Add a paragraph"
        icon="add"
        kind="tint"
        disabled={rows.length >= MAX_PARAGRAPHS}
        onPress={() => onChange([...rows, rowAfter(rows.at(-1))])}
      />
    </TallField>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md, paddingBottom: SPACE.sm },
  number: { maxWidth: 96, marginRight: 'auto' },
});
