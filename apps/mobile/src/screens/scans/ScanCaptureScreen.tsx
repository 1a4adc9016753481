import { DisclaimerNotice, HeroHeader, Screen } from '../../components';

export const ScanCaptureScreen = () => (
  <Screen hero={<HeroHeader title="Scan" />}>
    <DisclaimerNotice />
  </Screen>
);
