import type { Scan } from '@evenhand/api';
import { AppText, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useIsDraftKept } from '../../../stores/pageDraftStore';
import { countOf, namePages } from '../../../utils/words';

const numbered = (pageIndexes: number[]) => namePages(pageIndexes.map((index) => index + 1));

export const ProofOfReading = ({ scan }: { scan: Scan }) => {
  const { pageCount, clauseCount, unreadPages, missingPages, duplicatePages } = scan;
  const navigation = useAppNavigation();
  const remedy = useIsDraftKept(scan.id)
    ? { label: 'Back to your pages', onPress: () => navigation.goBack() }
    : undefined;

  return (
    <>
      <AppText variant="caption" color="soft" align="center">
        {pageCount - unreadPages.length} of {countOf(pageCount, 'page')} read,{' '}
        {countOf(clauseCount, 'clause')} checked
      </AppText>
      {unreadPages.length > 0 && (
        <Notice
          tone="amber"
          title={`${numbered(unreadPages)} could not be read`}
          message="Nothing there was checked, so the real risk may be higher. Read that part yourself, or scan a clearer copy."
          action={remedy}
        />
      )}
      {missingPages.length > 0 && (
        <Notice
          tone="amber"
          title={`${namePages(missingPages)} may be missing`}
          message="The printed page numbers skip. Make sure you have the whole contract before you sign."
          action={remedy}
        />
      )}
      {duplicatePages.length > 0 && (
        <Notice
          tone="neutral"
          icon="copy-outline"
          title={`${numbered(duplicatePages)} repeated an earlier page`}
          message="A page sent twice counts only once."
        />
      )}
    </>
  );
};
