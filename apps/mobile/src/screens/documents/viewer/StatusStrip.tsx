import { templateOf } from '@evenhand/law';
import { useMemo, useState } from 'react';
import {
  AppText,
  Badge,
  Button,
  Column,
  DisclaimerNotice,
  Notice,
  Row,
  Sheet,
} from '../../../components';
import { documentStatusOf } from '../../../constants/documents';
import { makeStyles, SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import type { DocumentInCase } from '../WithDocument';

export const StatusStrip = ({ document, file }: DocumentInCase) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [showsSteps, setShowsSteps] = useState(false);
  const nextSteps = useMemo(() => templateOf(document)?.nextSteps, [document]);
  const link = { kind: 'text', size: 'small', style: styles.link } as const;

  return (
    <Row gap="xs" justify="space-between" wrap style={styles.strip}>
      <Badge {...documentStatusOf(document)} />
      <Row gap="xs" wrap style={styles.links}>
        {document.status !== 'filed' && (
          <Button
            {...link}
            label="Edit"
            aria-label="Edit answers"
            icon="create-outline"
            onPress={() =>
              navigation.navigate('DocumentWizard', {
                caseId: file.case.id,
                documentId: document.id,
              })
            }
          />
        )}
        {nextSteps && (
          <Button
            {...link}
            label="Next steps"
            icon="list-outline"
            onPress={() => setShowsSteps(true)}
          />
        )}
      </Row>
      {showsSteps && (
        <Sheet visible title="What to do next" onClose={() => setShowsSteps(false)}>
          {document.status === 'draft' && (
            <Notice
              tone="amber"
              message="This is a draft. Make it final first, which takes off the watermark."
            />
          )}
          {nextSteps?.map((step, index) => (
            <Row key={step} align="flex-start">
              <Badge label={String(index + 1)} tone="brand" />
              <Column fill>
                <AppText selectable>{step}</AppText>
              </Column>
            </Row>
          ))}
          <DisclaimerNotice />
        </Sheet>
      )}
    </Row>
  );
};

const useStyles = makeStyles((palette) => ({
  strip: {
    minHeight: SPACE.huge,
    alignContent: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.card,
  },
  links: { flexShrink: 1 },
  link: { paddingHorizontal: SPACE.sm },
}));
