import { DisclaimerNotice, HeroHeader, Screen } from '../../components';

export const AssistantChatScreen = () => (
  <Screen hero={<HeroHeader title="Assistant" />}>
    <DisclaimerNotice />
  </Screen>
);
