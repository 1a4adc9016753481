import {
  AppText,
  Badge,
  Card,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  TitleBlock,
} from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { usePack } from './PackProvider';

export const PackProgress = () => {
  const { done, total } = usePack().pack.progress;
  return (
    <Column gap="sm">
      <ProgressBar
        label="Steps done"
        value={done}
        max={total}
        tone={done === total ? 'green' : 'brand'}
      />
      <AppText variant="label" color="soft">
        {done} of {total} steps done
      </AppText>
    </Column>
  );
};

export const PackCard = () => {
  const navigation = useAppNavigation();
  const { file, pack } = usePack();
  return (
    <Card onPress={() => navigation.navigate('PrepPack', { caseId: file.case.id })}>
      <Row>
        <IconTile icon="list-outline" />
        <TitleBlock variant="cardTitle" title="Prep pack" caption={pack.title} />
        <Icon name="chevron-forward" size={18} color="faint" />
      </Row>
      <PackProgress />
      {pack.checks.map(
        ({ id, tone, title }) =>
          tone === 'warning' && <Badge key={id} label={title} tone="amber" icon="warning" />,
      )}
    </Card>
  );
};
