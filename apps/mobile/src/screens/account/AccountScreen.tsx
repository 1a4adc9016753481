import { DisclaimerNotice, HeroHeader, Screen } from '../../components';

export const AccountScreen = () => (
  <Screen hero={<HeroHeader title="Account" />}>
    <DisclaimerNotice />
  </Screen>
);
