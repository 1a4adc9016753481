import type { Ref } from 'react';

type LocalFile = { uri: string; name: string; mimeType: string; size?: number };

/** Text that the phone read, or files for the server to read. */
export type PageSource = { pages: string[] } | { files: LocalFile[] };

/** Edges as fractions of a photo's width and height, once it is turned. */
export type Crop = { left: number; top: number; right: number; bottom: number };

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

export type PhotoEdit = {
  /** Clockwise. */
  quarterTurns: number;
  /** Is given the turned photo's width over its height, which only decoding reveals. */
  cropFor: (aspect: number) => Crop;
};

export type EditedPhoto = {
  uri: string;
  quarterTurns: number;
  crop: Crop;
  uncroppedAspect: number;
};

export type Capture = {
  requestCamera: () => Promise<boolean>;
  hasCamera: () => Promise<boolean>;
  /** Gives no photos, or no file, if the user cancels. */
  pickPhotos: (limit: number) => Promise<string[]>;
  pickFile: (mimeType: string) => Promise<LocalFile | null>;
  /** Saves a turned, cropped and compressed copy. */
  editPhoto: (uri: string, edit: PhotoEdit) => Promise<EditedPhoto>;
  /** Rejects where the device cannot recognize text. */
  recognizeText: (uri: string) => Promise<string>;
  toFormPart: (file: LocalFile) => Promise<Blob>;
  /** Removes the app's own copy of a photo or file, never the user's original. */
  forgetFile: (uri: string) => void;
  /** Removes every other copy, and returns those of these that are still there. */
  keepOnlyFiles: (uris: string[]) => string[];
};

export type Shutter = { takePhoto: () => Promise<string> };

export type ViewfinderProps = {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady: () => void;
  onFailure: () => void;
};
