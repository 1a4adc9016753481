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
import { DRAFT_DAYS } from '../capture/keepDrafts';
import { useServiceInfo } from './useServiceInfo';

const topicsFor = (usesLanguageModel: boolean) =>
  [
    {
      icon: 'cloud-upload-outline',
      title: 'What is sent',
      text: 'Photos are read on your phone and only their text is sent, unless you choose to analyze them on the server. PDF and Word files are sent whole. So are your profile, cases, deadlines, prep packs, form answers and questions. Papers sent through the free check are read once and not stored.',
    },
    {
      icon: 'sparkles-outline',
      title: 'What reads it',
      text: usesLanguageModel
        ? "Contract text and your questions also go to a language model that Evenhand's server is connected to. A question takes the last few messages and any clause you ask about. It takes case details only when you ask inside that case."
        : "Reviews and answers are made on Evenhand's own server. Your text goes to no outside AI service.",
    },
    {
      icon: 'lock-closed-outline',
      title: 'On the server',
      text: 'Your name, files, contract text, reviews, cases, deadlines, form answers and chat are stored encrypted. Your email address, state, purchases, risk scores and reminder times are not, nor are the kind and date of each scan and document.',
    },
    {
      icon: 'people-outline',
      title: 'Who else is involved',
      text: 'A mail service gets your email address, to send your code. A push service may carry your reminders, which name no party or amount. Checkout gets your account number. A deadline that you add to your calendar shows its title there.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'On this phone',
      text: `Cases, deadlines, prep packs, documents and their answers are kept so that they open offline. Contract text and chat are not. Photos of pages stay until all are reviewed, or until you open Evenhand after ${DRAFT_DAYS} days. None of this is in the phone's backups, and signing out removes it.`,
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
