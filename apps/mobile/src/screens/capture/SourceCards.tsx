import { ActionCard, Column, Row } from '../../components';
import type { Sources } from './useSources';

export const SourceCards = ({ sources, takesWord }: { sources: Sources; takesWord: boolean }) => {
  const pdf = (
    <ActionCard
      stacked={takesWord}
      icon="document-outline"
      title="PDF"
      caption="Typed or scanned"
      onPress={() => sources.pick('PDF')}
    />
  );
  return (
    <Column>
      <Row align="stretch">
        <ActionCard
          stacked
          icon="camera-outline"
          title="Camera"
          caption="Page by page"
          onPress={() => sources.openCamera()}
        />
        <ActionCard
          stacked
          icon="images-outline"
          title="Photos"
          caption="Already taken"
          onPress={() => sources.pick('Photos')}
        />
      </Row>
      {takesWord ? (
        <Row align="stretch">
          {pdf}
          <ActionCard
            stacked
            icon="document-text-outline"
            title="Word"
            caption="A .docx file"
            onPress={() => sources.pick('Word')}
          />
        </Row>
      ) : (
        pdf
      )}
    </Column>
  );
};
