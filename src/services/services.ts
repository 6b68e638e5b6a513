import type { Dialogs } from './dialogs';
import type { FileStore } from './files';
import type { Notifications } from './notifications';
import type { ImageConverter, PhotoPicker } from './photos';
import type { Printer } from './printer';
import type { DocumentPicker, FileViewer, ShareSheet } from './sharing';
import type { SqliteEngine } from './sqlite';
import type { Clock, Cryptography, Links, System } from './system';

/** Everything outside the app's JavaScript. An entry point hands an implementation to `App`. */
export interface Services {
  clock: Clock;
  cryptography: Cryptography;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: FileStore;
  fileViewer: FileViewer;
  imageConverter: ImageConverter;
  links: Links;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  sqlite: SqliteEngine;
  system: System;
}
