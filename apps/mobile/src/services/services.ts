import type { ComponentType } from 'react';
import type { Download, Http } from './api/http';
import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { Capture, ViewfinderProps } from './capture';
import type { PushGateway } from './pushGateway';

/** Holds one small secret. Reading is synchronous, so the first screen drawn is the right one. */
export type TokenStore = {
  read: () => string | null;
  write: (value: string) => void;
};

export type Ids = {
  /** Names a record. */
  uuid: () => string;
  /** Names a queued edit. */
  nanoid: () => string;
};

export type Bytes = Uint8Array<ArrayBuffer>;

/** A private folder that outlasts a restart and stays out of backups. */
export type FileShelf = {
  list: () => Promise<string[]>;
  read: (name: string) => Promise<Bytes | null>;
  write: (name: string, bytes: Bytes) => Promise<void>;
  remove: (name: string) => Promise<void>;
};

export type WebPageProps = { html: string; label: string };

type SharedFile = { name: string; mimeType: string };

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile & { bytes: Bytes }) => Promise<void>;
  /** For a file that may be too large for the phone's memory. */
  shareDownload: (file: SharedFile & Download) => Promise<void>;
  /** Removes the copies that sharing left on the phone. */
  forgetFiles: () => void;
};

export type Haptics = { tap: () => void; removed: () => void };

/** Reports the current state and each change, until the returned function is called. */
export type WatchConnection = (onChange: (isOnline: boolean) => void) => () => void;

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, with no time zone. */
  value: string | null;
  onChange: (value: string | null) => void;
};

export type SignInAidProps = {
  /** Set on the code screen: where the code went, and how to enter it. */
  sent?: { email: string; enterCode: (code: string) => void };
};

/** Everything that the entry point hands to the app. */
export type Services = {
  apiUrl: string;
  tokenStore: TokenStore;
  ids: Ids;
  sharing: Sharing;
  pdfShelf: FileShelf;
  WebPage: ComponentType<WebPageProps>;
  capture: Capture;
  Viewfinder: ComponentType<ViewfinderProps>;
  haptics: Haptics;
  calendar: Calendar;
  push: PushGateway;
  /** Opens the place where a refused permission can be granted. */
  openSettings: () => Promise<void>;
  watchConnection: WatchConnection;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  createBilling: (http: Http) => Billing;
  /** Drawn under the sign-in forms. */
  SignInAid?: ComponentType<SignInAidProps>;
};
