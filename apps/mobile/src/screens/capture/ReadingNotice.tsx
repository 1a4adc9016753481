import { Notice } from '../../components';
import type { DraftPage } from '../../stores/pageDraftStore';
import { pageNumbersWhere } from './draftActions';
import { nameFewPages } from './nameFewPages';

type ReadingNoticeProps = {
  pages: DraftPage[];
  onRetake: (pageId: string) => void;
  serverAction?: { label: string; onPress: () => void };
};

/** Names the pages that the phone could not read. Draws nothing when there are none. */
export const ReadingNotice = ({ pages, onRetake, serverAction }: ReadingNoticeProps) => {
  const unrecognized = pageNumbersWhere(pages, 'unrecognized');
  const firstUnclear = pages.find(({ reading }) => reading === 'unclear');
  return (
    <>
      {unrecognized.length > 0 && (
        <Notice
          tone="amber"
          title={`This phone can't read ${nameFewPages(unrecognized).toLowerCase()}`}
          message="Evenhand's server can try instead. We ask before any photo is sent."
          action={serverAction}
        />
      )}
      {firstUnclear && (
        <Notice
          tone="amber"
          title={`${nameFewPages(pageNumbersWhere(pages, 'unclear'))} gave almost no text`}
          message="Retake the photo with the page flat, upright and in good light."
          action={{
            label: `Retake page ${pages.indexOf(firstUnclear) + 1}`,
            onPress: () => onRetake(firstUnclear.id),
          }}
        />
      )}
    </>
  );
};
