import { AppError, LIMITS } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { showFailureToast } from '../../stores/toastStore';
import { countOf } from '../../utils/words';
import type { Draft } from './useDraft';

const MIME_TYPES = {
  PDF: 'application/pdf',
  Word: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

type FileKind = keyof typeof MIME_TYPES;

const formatSize = (bytes: number) =>
  bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;

/** The ways to fill a draft. */
export const useSources = (draft: Draft) => {
  const { capture } = useServices();
  const navigation = useAppNavigation();

  const addPhotos = async () => {
    const extra = draft.add(await capture.pickPhotos(LIMITS.scanPages - draft.pages.length));
    if (extra > 0) {
      // A toast, since a notice above or below a full grid may be screens away.
      showFailureToast(
        `${LIMITS.scanPages} pages is the most that fits, which leaves out ${countOf(extra, 'photo')}. Send the rest separately.`,
      );
    }
  };

  const attachFile = async (kind: FileKind) => {
    const file = await capture.pickFile(MIME_TYPES[kind]);
    if (!file) return;
    if (file.size && file.size > LIMITS.fileBytes) {
      capture.forgetFile(file.uri);
      throw new AppError('file_too_large');
    }
    draft.attach({
      name: file.name,
      caption: file.size ? formatSize(file.size) : kind,
      source: { files: [file] },
    });
  };

  const {
    mutate: pick,
    error,
    reset,
  } = useMutation({
    mutationFn: (kind: FileKind | 'Photos') => (kind === 'Photos' ? addPhotos() : attachFile(kind)),
  });

  const openCamera = (retakeId?: string) => {
    reset();
    navigation.navigate('PageCamera', { draftId: draft.id, retakeId });
  };

  return { pick, openCamera, error };
};

export type Sources = ReturnType<typeof useSources>;
