import { Notice } from '../../components';
import type { DraftPage } from '../../stores/pageDraftStore';
import { namePages } from '../../utils/words';
import { pageNumbersWhere } from './draftActions';

type ReadingNoticeProps = {
  pages: DraftPage[];
  onRetake: (pageId: string) => void;
  onUseServer: () => void;
};

/** Names the pages that the phone could not read. Draws nothing when there are none. */
export const ReadingNotice = ({ pages, onRetake, onUseServer }: ReadingNoticeProps) => {
  const unrecognized = pageNumbersWhere(pages, 'unrecognized');
  if (unrecognized.length > 0) {
    return (
      <Notice
        tone="amber"
        title={`This phone can't read ${unrecognized.length === pages.length ? 'these photos' : namePages(unrecognized).toLowerCase()}`}
        message="Evenhand's server can try instead. We ask before any photo is sent."
        action={{ label: 'Analyze on server', onPress: onUseServer }}
      />
    );
  }

  const first = pages.find(({ reading }) => reading === 'unclear');
  if (!first) return null;
  return (
    <Notice
      tone="amber"
      title={`${namePages(pageNumbersWhere(pages, 'unclear'))} gave almost no text`}
      message="Retake the photo with the page flat, upright and in good light."
      action={{
        label: `Retake page ${pages.indexOf(first) + 1}`,
        onPress: () => onRetake(first.id),
      }}
    />
  );
};
