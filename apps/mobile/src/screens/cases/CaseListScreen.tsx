import { DisclaimerNotice, HeroHeader, Screen } from '../../components';

export const CaseListScreen = () => (
  <Screen hero={<HeroHeader title="Cases" />}>
    <DisclaimerNotice />
  </Screen>
);
