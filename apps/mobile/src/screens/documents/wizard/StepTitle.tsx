import { AppText, Column } from '../../../components';

export const StepTitle = ({ title, intro }: { title: string; intro?: string }) => (
  <Column gap="xs">
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    {intro ? <AppText color="soft">{intro}</AppText> : null}
  </Column>
);
