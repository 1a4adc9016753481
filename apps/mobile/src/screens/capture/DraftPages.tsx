import { LIMITS } from '@evenhand/api';
import { AppText, Button, ErrorNotice, Notice, Row, Section } from '../../components';
import { askToConfirm } from '../../stores/dialogStore';
import { useIsOnline } from '../../utils/useIsOnline';
import { countOf } from '../../utils/words';
import { PageGrid } from './PageGrid';
import { ReadingNotice } from './ReadingNotice';
import type { Draft } from './useDraft';
import type { Sources } from './useSources';

export type DraftProps = {
  draft: Draft;
  /** Nothing can be changed while the draft is being sent. */
  locked: boolean;
  onUseServer: () => void;
};

export const DraftPages = ({
  draft,
  locked,
  onUseServer,
  sources,
}: DraftProps & { sources: Sources }) => {
  const { pages } = draft;
  const serverAction = useIsOnline()
    ? { label: 'Analyze on server', onPress: onUseServer }
    : undefined;

  const startOver = async () => {
    const agreed = await askToConfirm({
      title: 'Start over?',
      message: `This removes the ${countOf(pages.length, 'page')} that you added.`,
      confirmLabel: 'Remove all',
      destructive: true,
    });
    if (agreed) draft.clear();
  };
  const cannotAdd = locked || pages.length >= LIMITS.scanPages;

  return (
    <Section
      title={countOf(pages.length, 'page')}
      action={
        <Button label="Start over" kind="text" size="small" disabled={locked} onPress={startOver} />
      }
    >
      {!locked && (
        <ReadingNotice pages={pages} onRetake={sources.openCamera} serverAction={serverAction} />
      )}
      <PageGrid draft={draft} locked={locked} />
      <AppText variant="caption" color="faint">
        Tap a page to crop or turn it. Hold and drag to reorder. Up to {LIMITS.scanPages} pages.
      </AppText>
      <ErrorNotice error={sources.error} />
      <Row>
        <Button
          fill
          kind="tint"
          icon="camera-outline"
          label="Camera"
          aria-label="Add pages with the camera"
          disabled={cannotAdd}
          onPress={() => sources.openCamera()}
        />
        <Button
          fill
          kind="tint"
          icon="images-outline"
          label="Photos"
          aria-label="Add pages from photos"
          disabled={cannotAdd}
          onPress={() => sources.pick('Photos')}
        />
      </Row>
      {pages.every(({ reading }) => reading !== 'unrecognized') && !locked && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          title="Your photos are read on this phone"
          message="Only their text is sent, unless you choose to have the server read them."
          action={serverAction}
        />
      )}
    </Section>
  );
};
