import { LIMITS } from '@evenhand/api';
import {
  AppText,
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Row,
  RowCard,
  Section,
} from '../../components';
import { askToConfirm } from '../../stores/dialogStore';
import { countOf } from '../../utils/words';
import { PageGrid } from './PageGrid';
import { ReadingNotice } from './ReadingNotice';
import { SourceCards } from './SourceCards';
import type { Draft } from './useDraft';
import { useSources } from './useSources';

type DraftEditorProps = {
  draft: Draft;
  /** Nothing can be changed while the draft is being sent. */
  locked: boolean;
  takesWord?: boolean;
  onUseServer: () => void;
};

/** The sources to choose from, and then the file or the pages that came from them. */
export const DraftEditor = ({
  draft,
  locked,
  takesWord = false,
  onUseServer,
}: DraftEditorProps) => {
  const sources = useSources(draft);
  const { pages, attachment } = draft;

  if (attachment) {
    return (
      <RowCard
        icon="document-text"
        title={attachment.name}
        caption={attachment.caption}
        actions={
          <IconButton
            icon="close"
            label="Remove this file"
            disabled={locked}
            onPress={draft.clear}
          />
        }
      />
    );
  }

  if (draft.isEmpty) {
    return (
      <>
        <ErrorNotice error={sources.error} />
        <SourceCards sources={sources} takesWord={takesWord} />
      </>
    );
  }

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
      <ErrorNotice error={sources.error} />
      {!locked && (
        <ReadingNotice pages={pages} onRetake={sources.openCamera} onUseServer={onUseServer} />
      )}
      <PageGrid draft={draft} locked={locked} />
      <AppText variant="caption" color="faint">
        Tap a page to crop or turn it. Hold and drag to reorder. Up to {LIMITS.scanPages} pages.
      </AppText>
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
          title="Your photos stay on this phone"
          message="Only their text is sent. If the phone struggles to read them, the server can try."
          action={{ label: 'Analyze on server', onPress: onUseServer }}
        />
      )}
    </Section>
  );
};
