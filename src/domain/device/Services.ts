import type { DocumentPicker, ImagePicker } from './FilePickers';
import type { PushGateway } from './PushGateway';
import type { SocketConnector } from './SocketConnector';

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareDialog {
  /** Also resolves when the artist closes the dialog without sharing. */
  shareLink(url: string): Promise<void>;
}

export interface CrashReporter {
  /** Reports the type and stack of `error`, never its message. */
  reportError(error: Error): void;
}

/** The part of React Native's `Linking` that delivers links to the app. */
export interface DeepLinks {
  getInitialURL(): Promise<string | null | undefined>;
  addEventListener(
    type: 'url',
    listener: (event: { url: string }) => void,
  ): { remove(): void };
}

export interface ImageCache {
  /** Stores the image on disk, where `RemoteImage` finds it without a connection. */
  prefetchImage(url: string): Promise<void>;
  clearImages(): Promise<void>;
}

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  appVersion: string;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  deepLinks: DeepLinks;
  documentPicker: DocumentPicker;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  pushGateway: PushGateway;
  shareDialog: ShareDialog;
  socketConnector: SocketConnector;
}
