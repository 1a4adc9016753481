import { AppText, Card, ProgressBar, Section } from '../../components';
import { countOf } from '../../utils/words';
import { usePack } from './PackProvider';
import { ProofPointGroup } from './ProofPointGroup';

const BURDEN_TITLES = { you: 'What you need to show', other_side: 'What they must prove' };

const OTHER_EXHIBITS = {
  id: 'other-exhibits',
  text: 'Other exhibits',
  examples: 'You added these before the case changed. They keep their numbers.',
  gap: false,
};

export const EvidenceView = () => {
  const { points, exhibits } = usePack().pack;
  const exhibitsFor = (id: string | null) => exhibits.filter(({ pointId }) => pointId === id);
  const burdens = [...new Set(points.map(({ burden }) => burden))];
  const yours = points.filter(({ burden }) => burden === 'you').length;
  const gaps = points.filter(({ gap }) => gap).length;

  return (
    <>
      <Card>
        <AppText variant="cardTitle">
          {countOf(exhibits.length, 'exhibit')} ·{' '}
          {gaps > 0 ? `${countOf(gaps, 'gap')} to fill` : 'no gaps'}
        </AppText>
        <ProgressBar
          label="Points with an exhibit"
          value={yours - gaps}
          max={yours}
          tone={gaps > 0 ? 'brand' : 'green'}
        />
        <AppText color="soft">
          An exhibit is a paper or photo that you show the judge. List each one here, and write its
          number on your copies.
        </AppText>
      </Card>
      {burdens.map((burden) => (
        <Section key={burden} title={BURDEN_TITLES[burden]}>
          {points
            .filter((point) => point.burden === burden)
            .map((point) => (
              <ProofPointGroup key={point.id} point={point} exhibits={exhibitsFor(point.id)} />
            ))}
        </Section>
      ))}
      {exhibitsFor(null).length > 0 && (
        <ProofPointGroup point={OTHER_EXHIBITS} exhibits={exhibitsFor(null)} />
      )}
    </>
  );
};
