import { LIMITS } from '@evenhand/api';
import { Card, Icon, IconTile, Notice, Row, Section, TitleBlock } from '../../components';

const BENEFITS = [
  {
    icon: 'scan',
    title: `Up to ${LIMITS.proScansPerMonth} scans a month`,
    caption: 'Check each contract, and each revision of it',
  },
  {
    icon: 'document-text',
    title: 'Every final document',
    caption: 'Answers, small claims filings and letters, with no watermark',
  },
  {
    icon: 'print',
    title: 'Prep packs to print',
    caption: 'Your timeline, checklist and exhibits as a final PDF',
  },
] as const;

export const ProBenefits = () => (
  <Section title="What Pro includes">
    {BENEFITS.map(({ icon, ...text }) => (
      <Card key={icon}>
        <Row>
          <IconTile icon={icon} tone="violet" round />
          <TitleBlock {...text} />
          <Icon name="checkmark-circle" color="green" />
        </Row>
      </Card>
    ))}
    <Notice
      title="Free on every plan"
      message="Cases, deadlines, reminders, prep packs on screen, watermarked drafts and the assistant."
    />
  </Section>
);
