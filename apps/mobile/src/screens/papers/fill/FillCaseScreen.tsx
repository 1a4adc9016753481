import type { Paper } from '@evenhand/api';
import {
  AppText,
  Button,
  Card,
  Notice,
  PlainHeader,
  Screen,
  Section,
  TickBox,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { WithCase } from '../../cases/WithCase';
import { isAboutAnotherSuit } from './matchCase';
import { mayBeAnotherSuit } from './mayBeAnotherSuit';
import { isSuing } from './paperDetails';
import { useFillCase } from './useFillCase';

const TITLE = 'Fill in your case';

const EFFECT_LOOKS = {
  added: { tone: 'brand', icon: 'add-circle-outline' },
  moved: { tone: 'amber' },
  removed: { tone: 'amber' },
  kept: { tone: 'neutral', icon: 'calendar-outline' },
} as const;

const doubtAbout = (paper: Paper, file: CaseFile) => {
  if (isAboutAnotherSuit(paper, file.case)) return 'These papers have another case number';
  if (isSuing(file.case)) return 'In this case you are the one suing';
  return mayBeAnotherSuit(paper, file) && 'These papers may not belong to this case';
};

const FillCase = ({ file, paper }: { file: CaseFile; paper: Paper }) => {
  const { details, effects, hasChanges, needsServiceDay, tick, save } = useFillCase(file, paper);
  const doubt = doubtAbout(paper, file);

  return (
    <Screen
      header={<PlainHeader title={TITLE} caption={file.case.title} />}
      footer={
        <Button label={hasChanges ? 'Save to case' : 'Continue without changes'} onPress={save} />
      }
    >
      {doubt && (
        <Notice
          tone="amber"
          title={doubt}
          message="If this is a new lawsuit against you, go back and start a new case, so that it gets its own deadline."
        />
      )}
      {details.length === 0 ? (
        <Notice
          title="Nothing new to fill in"
          message="We read nothing that this case lacks. Check the papers for dates yourself, since we leave out anything unclear."
        />
      ) : (
        <Section title="From your papers">
          <AppText color="soft">
            Check each line against your papers. Only ticked lines are saved.
          </AppText>
          <Card style={{ gap: 0 }}>
            {details.map(({ label, value, replaces, isTicked }) => (
              <TickBox
                key={label}
                label={`${label}: ${value}`}
                caption={replaces && `${isTicked ? 'Replaces' : 'Your case keeps'} “${replaces}”`}
                value={isTicked}
                onChange={(ticked) => tick(label, ticked)}
              />
            ))}
          </Card>
        </Section>
      )}
      {(effects.length > 0 || needsServiceDay) && (
        <Section title="Your deadlines">
          {needsServiceDay && (
            <Notice
              icon="calculator-outline"
              message="Next we ask when you were served. Your deadline may be only days away."
            />
          )}
          {effects.map(({ title, outcome, text }, index) => (
            <Notice key={index} title={title} message={text} {...EFFECT_LOOKS[outcome]} />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export const FillCaseScreen = ({ route: { params } }: ScreenProps<'FillCase'>) => (
  <WithCase caseId={params.caseId} title={TITLE}>
    {(file) => <FillCase file={file} paper={params.paper} />}
  </WithCase>
);
