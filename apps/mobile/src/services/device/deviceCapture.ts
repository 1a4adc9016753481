import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Capture } from '../capture';
import { editPhoto } from './editPhoto';
import { recognizeText } from './recognizeText';

/** Where the camera, the pickers and the editor leave their copies. */
const CACHE_FOLDERS = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator'];

const remove = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

export const deviceCapture: Capture = {
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasCamera: async () => (await Camera.getCameraPermissionsAsync()).granted,
  // The system's picker hands over only what the user chose, so it needs no permission.
  pickPhotos: async (limit) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  pickFile: async (type) => {
    // Android labels some downloads with the generic type. The server goes by their content.
    const { assets } = await getDocumentAsync({
      type: Platform.OS === 'android' ? [type, 'application/octet-stream'] : type,
      base64: false,
    });
    const [file] = assets ?? [];
    return file
      ? { uri: file.uri, name: file.name, size: file.size, mimeType: file.mimeType || type }
      : null;
  },
  editPhoto,
  recognizeText,
  // React Native's FormData streams a file from this description, which the DOM's types don't know.
  toFormPart: ({ uri, name, mimeType }) =>
    Promise.resolve({ uri, name, type: mimeType } as unknown as Blob),
  forgetFile: (uri) => {
    if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
  },
  keepOnlyFiles: (uris) => {
    const kept = uris.filter((uri) => new File(uri).exists);
    const names = new Set(kept.map((uri) => new File(uri).name));
    CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name))
      .flatMap((folder) => (folder.exists ? folder.list() : []))
      .filter(({ name }) => !names.has(name))
      .forEach(remove);
    return kept;
  },
};
