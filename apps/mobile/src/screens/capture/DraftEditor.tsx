import { ErrorNotice, IconButton, RowCard } from '../../components';
import { DraftPages, type DraftProps } from './DraftPages';
import { SourceCards } from './SourceCards';
import { useSources } from './useSources';

type DraftEditorProps = DraftProps & { takesWord?: boolean };

/** The sources to choose from, and then the file or the pages that came from them. */
export const DraftEditor = ({ takesWord = false, ...props }: DraftEditorProps) => {
  const { draft, locked } = props;
  const sources = useSources(draft);
  if (draft.pages.length > 0) return <DraftPages sources={sources} {...props} />;

  return draft.attachment ? (
    <RowCard
      icon="document-text"
      title={draft.attachment.name}
      caption={draft.attachment.caption}
      actions={
        <IconButton icon="close" label="Remove this file" disabled={locked} onPress={draft.clear} />
      }
    />
  ) : (
    <>
      <ErrorNotice error={sources.error} />
      <SourceCards sources={sources} takesWord={takesWord} />
    </>
  );
};
