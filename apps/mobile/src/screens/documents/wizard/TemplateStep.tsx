import type { Template } from '@evenhand/api';
import {
  AppText,
  Badge,
  Button,
  Column,
  DisclaimerNotice,
  OptionCard,
  PlainHeader,
  Screen,
} from '../../../components';
import { DOCUMENT_KINDS } from '../../../constants/documents';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { draftKeyOf, useIsStarted } from './drafts';
import { StepTitle } from './StepTitle';

type TemplateStepProps = {
  file: CaseFile;
  templates: Template[];
  chosen?: Template;
  onChoose: (template: Template) => void;
  onNext: () => void;
};

export const TemplateStep = ({ file, templates, chosen, onChoose, onNext }: TemplateStepProps) => {
  const isStarted = useIsStarted();
  return (
    <Screen
      header={<PlainHeader title="New document" caption={file.case.title} />}
      footer={<Button label="Next" disabled={!chosen} onPress={onNext} />}
    >
      <StepTitle title="What do you need?" intro="You can read a free draft before you pay." />
      <Column role="radiogroup" aria-label="Template">
        {templates.map((template) => (
          <OptionCard
            key={template.code}
            icon={DOCUMENT_KINDS[template.kind].icon}
            title={template.name}
            caption={template.summary}
            selected={template === chosen}
            disabled={!template.available}
            onPress={() => onChoose(template)}
          >
            {template.note && (template === chosen || !template.available) ? (
              <AppText variant="caption" color="amber">
                {template.note}
              </AppText>
            ) : null}
            {isStarted(draftKeyOf(file.case.id, template)) && <Badge label="In progress" />}
          </OptionCard>
        ))}
      </Column>
      <DisclaimerNotice />
    </Screen>
  );
};
