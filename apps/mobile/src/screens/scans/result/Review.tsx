import { CATEGORIES, CATEGORY_LABELS, type Category, type Scan } from '@evenhand/api';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Card,
  Chip,
  ChipStrip,
  DisclaimerNotice,
  ListScreen,
  Row,
  Section,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { CheckRevisionCard } from '../changes/CheckRevisionCard';
import { RevisionLink } from '../changes/RevisionLink';
import { FlagDetails } from '../flags/FlagDetails';
import { AtAGlance } from './AtAGlance';
import { ScoreCard } from './ScoreCard';
import { TopFlags } from './TopFlags';

const REVIEWERS = {
  built_in: "Reviewed by Evenhand's built-in reviewer.",
  language_model: "Reviewed by Evenhand's built-in reviewer and an AI language model.",
};

export const Review = ({ scan, header }: { scan: Scan; header: ReactNode }) => {
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState<Category | null>(null);
  const { id: scanId, flags } = scan;

  const flagsIn = (category: Category) => flags.filter((flag) => flag.category === category);
  const categories = CATEGORIES.filter((category) => flagsIn(category).length > 0);
  // A review from the other side may have no flags in the chosen category.
  const filter = categories.find((category) => category === chosen);
  const read = () => navigation.navigate('ContractReader', { scanId });

  return (
    <ListScreen
      header={header}
      footer={
        flags.length === 0 ? (
          <Button label="Read the contract" icon="reader-outline" onPress={read} />
        ) : (
          <Row gap="sm">
            <Button
              label="Read"
              aria-label="Read the contract"
              kind="tint"
              icon="reader-outline"
              onPress={read}
            />
            <Button
              fill
              label="Ask for changes"
              onPress={() => navigation.navigate('AskForChanges', { scanId })}
            />
          </Row>
        )
      }
      items={filter ? flagsIn(filter) : flags}
      renderItem={(flag) => (
        <Card aria-label={flag.title} style={{ paddingBottom: SPACE.sm }}>
          <AppText role="heading" variant="cardTitle">
            {flag.title}
          </AppText>
          <FlagDetails scan={scan} flag={flag} />
        </Card>
      )}
      after={
        <>
          {flags.length > 0 && <CheckRevisionCard scan={scan} />}
          <AppText variant="caption" color="faint" align="center">
            {REVIEWERS[scan.reviewer ?? 'built_in']} It can miss things, so read the whole contract
            before you sign.
          </AppText>
          <DisclaimerNotice />
        </>
      }
    >
      {scan.revisionOf ? <RevisionLink scanId={scanId} /> : null}
      <ScoreCard scan={scan} />
      <TopFlags scan={scan} />
      <AtAGlance scan={scan} />
      {flags.length > 0 && (
        <Section title="All flags">
          {categories.length > 1 && (
            <ChipStrip label="Kind of flag">
              <Chip
                label="All"
                count={flags.length}
                selected={!filter}
                onPress={() => setChosen(null)}
              />
              {categories.map((category) => (
                <Chip
                  key={category}
                  label={CATEGORY_LABELS[category]}
                  count={flagsIn(category).length}
                  selected={category === filter}
                  onPress={() => setChosen(category)}
                />
              ))}
            </ChipStrip>
          )}
        </Section>
      )}
    </ListScreen>
  );
};
