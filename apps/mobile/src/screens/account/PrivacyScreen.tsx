import {
  AppText,
  Card,
  DisclaimerNotice,
  IconTile,
  PlainHeader,
  QueryState,
  Row,
  Screen,
  TitleBlock,
} from '../../components';
import { useServiceInfo } from './useServiceInfo';

const topicsFor = (usesLanguageModel: boolean) =>
  [
    {
      icon: 'cloud-upload-outline',
      title: 'What is sent',
      text: 'Photos are read on your phone and only their text is sent, unless you choose to analyze them on the server. PDF and Word files are sent whole. So are your profile, cases, deadlines, answers and questions.',
    },
    {
      icon: 'sparkles-outline',
      title: 'What reads it',
      text: usesLanguageModel
        ? "Contract text and your questions also go to a language model that Evenhand's server is connected to. Case details go with a question only when you ask it inside that case."
        : "Reviews and answers are made on Evenhand's own server. Your text goes to no outside AI service.",
    },
    {
      icon: 'lock-closed-outline',
      title: 'On the server',
      text: 'Your files, contract text, quoted clauses, form answers, notes and chat are stored encrypted. Your email address is kept so that you can sign in.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'On this phone',
      text: 'Cases, deadlines, prep packs and documents are kept so that they open offline. Contract text is not. Signing out removes them. Reminders on the lock screen name no party or amount.',
    },
    {
      icon: 'trash-outline',
      title: 'When you delete',
      text: 'Deleting a case deletes everything in it. Deleting your account hides all of your data at once and erases it within 30 days.',
    },
  ] as const;

export const PrivacyScreen = () => {
  const info = useServiceInfo();
  return (
    <Screen header={<PlainHeader title="Stored and sent" />}>
      {info.data ? (
        topicsFor(info.data.usesLanguageModel).map(({ icon, title, text }) => (
          <Card key={title}>
            <Row>
              <IconTile icon={icon} />
              <TitleBlock variant="cardTitle" title={title} />
            </Row>
            <AppText color="soft">{text}</AppText>
          </Card>
        ))
      ) : (
        <QueryState query={info} />
      )}
      <DisclaimerNotice />
    </Screen>
  );
};
