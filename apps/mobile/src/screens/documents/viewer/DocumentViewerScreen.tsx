import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { IconButton, PlainHeader, QueryState, ScreenFrame } from '../../../components';
import { usePalette } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { pdfPage } from '../../../services/pdf/pdfPage';
import { useServices } from '../../../services/useServices';
import { showErrorToast } from '../../../stores/toastStore';
import { formatMadeOn } from '../../../utils/dates';
import { fileNameOf } from '../describeDocument';
import { WithDocument, type DocumentInCase } from '../WithDocument';
import { StatusStrip } from './StatusStrip';
import { useDeleteDocument } from './useDeleteDocument';
import { ViewerFooter } from './ViewerFooter';

const Viewer = ({ document, file }: DocumentInCase) => {
  const { pdfs, sharing, WebPage } = useServices();
  const palette = usePalette();
  const deleteDocument = useDeleteDocument(document);

  const pdf = useQuery({
    queryKey: ['pdf', document.pdfRef],
    queryFn: () => pdfs.read(document),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: 0,
  });
  const html = useMemo(() => pdf.data && pdfPage(pdf.data, palette), [pdf.data, palette]);

  const share = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: fileNameOf(document),
        mimeType: 'application/pdf',
        bytes: await pdfs.read(document),
      }),
    onError: showErrorToast,
  });

  return (
    <ScreenFrame
      header={
        <PlainHeader
          title={document.title}
          caption={formatMadeOn(document.createdAt)}
          actions={
            <>
              <IconButton
                icon="share-outline"
                label="Share"
                disabled={!html || share.isPending}
                onPress={() => share.mutate()}
              />
              <IconButton icon="trash-outline" label="Delete document" onPress={deleteDocument} />
            </>
          }
        />
      }
      footer={<ViewerFooter document={document} file={file} onShare={() => share.mutate()} />}
    >
      <StatusStrip document={document} file={file} />
      {html ? (
        <WebPage html={html} label={document.title} />
      ) : (
        <ScrollView tabIndex={0}>
          <QueryState query={pdf} />
        </ScrollView>
      )}
    </ScreenFrame>
  );
};

export const DocumentViewerScreen = ({ route: { params } }: ScreenProps<'DocumentViewer'>) => (
  <WithDocument documentId={params.documentId}>
    {(found) => <Viewer key={params.documentId} {...found} />}
  </WithDocument>
);
